// Sets up the loader of split scripts, which Bangla needs before the first screen.
import 'expo'
import type { ReadCallback } from 'i18next'

const KEY = 'language'

export const deviceLanguages = (): readonly string[] => navigator.languages

export const readLanguage = (): string | null => localStorage.getItem(KEY)

export const keepLanguage = (choice: string): void =>
  localStorage.setItem(KEY, choice)

export const loadBangla = (done: ReadCallback): void =>
  void import('@mess/shared/locales/bangla').then(
    ({ bangla }) => done(null, bangla),
    (error: Error) => done(error, false),
  )

export const markLanguage = (language: string): void => {
  document.documentElement.lang = language
}
