import { english } from '@mess/shared/locales/english'
import {
  isLanguage,
  preferredLanguage,
  type Language,
} from '@mess/shared/locales/languages'
import { numbersIn } from '@mess/shared/locales/numbers'
import i18next, { type BackendModule, type FormatterModule } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { AppState } from 'react-native'
import {
  deviceLanguages,
  keepLanguage,
  loadBangla,
  markLanguage,
  readLanguage,
} from './platform/language'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

export type LanguageChoice = Language | 'system'

const storedChoice = (): LanguageChoice => {
  try {
    const stored = readLanguage()
    return isLanguage(stored) ? stored : 'system'
  } catch {
    return 'system'
  }
}

let choice = storedChoice()

export const languageChoice = (): LanguageChoice => choice

const languageOf = (chosen: LanguageChoice): Language =>
  chosen === 'system' ? preferredLanguage(deviceLanguages()) : chosen

const isLoaded = (language: string): boolean =>
  i18next.hasResourceBundle(language, 'translation')

/** Says whether it could: a browser may have to fetch the words first. */
export const chooseLanguage = async (
  next: LanguageChoice,
): Promise<boolean> => {
  const previous = choice
  const language = languageOf((choice = next))
  if (!isLoaded(language)) await i18next.reloadResources(language)
  // A later tap has overtaken this one.
  if (choice !== next) return true
  if (!isLoaded(language)) {
    choice = previous
    return false
  }
  await i18next.changeLanguage(language)
  try {
    keepLanguage(next)
  } catch {
    // With full storage the choice holds until the app is closed.
  }
  return true
}

/** English is always here. Screens suspend until Bangla is, so none flashes. */
const backend: BackendModule = {
  type: 'backend',
  init: () => {},
  read: (_language, _namespace, done) => loadBangla(done),
}

/** Writes every number inside a sentence in the language's own digits. */
const formatter: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: (value, _format, language = 'en') =>
    typeof value === 'number' ? numbersIn(language).format(value) : value,
}

i18next.on('languageChanged', markLanguage)

void i18next
  .use(backend)
  .use(formatter)
  .use(initReactI18next)
  .init(
    {
      lng: languageOf(choice),
      fallbackLng: 'en',
      resources: { en: { translation: english } },
      partialBundledLanguages: true,
      initAsync: false,
      // React draws text as text, so nothing needs escaping.
      interpolation: { escapeValue: false, alwaysFormat: true },
    },
    (error) => {
      if (error) void i18next.changeLanguage('en')
    },
  )

// Android keeps the app running when the device's language changes.
AppState.addEventListener('change', (state) => {
  if (state === 'active' && languageOf(choice) !== i18next.language) {
    void chooseLanguage(choice)
  }
})
