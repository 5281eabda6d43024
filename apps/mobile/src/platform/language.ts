// Hermes has no Intl.PluralRules, which i18next's plurals need.
import 'intl-pluralrules'
import { bangla } from '@mess/shared/locales/bangla'
import { getLocales } from 'expo-localization'
import * as SecureStore from 'expo-secure-store'
import type { ReadCallback } from 'i18next'

const KEY = 'language'

export const deviceLanguages = (): readonly string[] =>
  getLocales().map(({ languageTag }) => languageTag)

/** Unlike AsyncStorage, this store answers at once, before the first screen. */
export const readLanguage = (): string | null => SecureStore.getItem(KEY)

export const keepLanguage = (choice: string): void =>
  SecureStore.setItem(KEY, choice)

/** A phone's bundle is one file, so there is nothing to wait for. */
export const loadBangla = (done: ReadCallback): void => done(null, bangla)

/** Only a web page declares its language; a phone's text needs no mark. */
export const markLanguage = (_language: string): void => {}
