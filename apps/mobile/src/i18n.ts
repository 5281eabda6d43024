// Hermes has no Intl.PluralRules, which i18next's plurals need.
import 'intl-pluralrules'
import { english } from '@mess/shared/locales/english'
import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english }
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
})
