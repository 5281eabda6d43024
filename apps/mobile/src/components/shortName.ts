/** Two lines on a small phone. Cutting a longer name would lose what tells it apart. */
const LONGEST = 26
const ROOM = 15

/** Long names often start alike, so their first words shrink to initials. */
export const shortName = (name: string): string => {
  if (name.length <= LONGEST) return name
  const words = name.split(/ (?!\(\d+\)$)/)
  for (const [i, word] of words.slice(0, -1).entries()) {
    if (words.join(' ').length > ROOM)
      words[i] = `${/^.\p{M}*/u.exec(word)?.[0]}.`
  }
  return words.join(' ').replace(/\. (?=\S\p{M}*\.)/gu, '.')
}
