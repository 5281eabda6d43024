const LINE_BREAK = /[\n\r\u2028\u2029]/
/** Not the joiners, U+200C and U+200D, which Bengali spelling needs. */
const HIDDEN_MARKS =
  /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g
const BULLET = /^[-*+>#•◦‣⁃∙·▪●○■□–—]+ ?/
/** "1.", "2)", "(3)", "4 -", "৫।", or a spreadsheet's bare "6 ". */
const NUMBERING = /^\(?\p{Nd}{1,3}(?: ?[.):।\-–—]+ ?| |$)/u
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u

const nameOn = (line: string): string =>
  line
    .replace(HIDDEN_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(BULLET, '')
    .replace(NUMBERING, '')
    .replace(/ ?[,;]$/, '')

/** The names in a pasted list, one a line. Repeats stay: people share names. */
export const parseNames = (text: string): string[] =>
  text
    .split(LINE_BREAK)
    .map(nameOn)
    .filter((name) => LETTER_OR_DIGIT.test(name))
