const formats = new Map<string, Intl.NumberFormat>()

/** A language's digits and grouping. Slow to make on a phone, so made once. */
export const numbersIn = (language: string): Intl.NumberFormat => {
  const format = formats.get(language) ?? new Intl.NumberFormat(language)
  formats.set(language, format)
  return format
}
