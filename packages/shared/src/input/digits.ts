const DIGIT = /\p{Nd}/u

/** Unicode gives each script's digits ten code points in a row, from zero. */
const valueOf = (digit: string): string => {
  const code = digit.codePointAt(0) ?? 0
  let zero = code
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1
  return String((code - zero) % 10)
}

/** Typed or pasted text with ASCII digits, plain spaces and no hidden marks. */
export const plainText = (text: string): string =>
  text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\p{Nd}/gu, valueOf)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/[\u2012-\u2014\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
