const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()

/** Finds names that hold every word typed, in any order, case or accent. */
export const nameMatcher = (query: string): ((name?: string) => boolean) => {
  const words = folded(query).split(/\s+/).filter(Boolean)
  return (name = '') => words.every((word) => folded(name).includes(word))
}
