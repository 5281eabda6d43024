export const LANGUAGES = ['en', 'bn'] as const

export type Language = (typeof LANGUAGES)[number]

/** Each in its own words, so that its readers find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  bn: 'বাংলা',
}

export const isLanguage = (code: unknown): code is Language =>
  LANGUAGES.some((language) => language === code)

/** The first of a device's languages, such as `bn-BD`, that the app speaks. */
export const preferredLanguage = (tags: readonly string[]): Language =>
  tags.map((tag) => tag.toLowerCase().split('-')[0]).find(isLanguage) ?? 'en'
