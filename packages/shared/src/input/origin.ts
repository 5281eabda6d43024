/** A typed server address as an origin, or null. One with no scheme is HTTPS. */
export const originOf = (typed: string): string | null => {
  const match = /^(https?:\/\/)?([\w.:[\]-]+)\/*$/.exec(
    typed.trim().toLowerCase(),
  )
  return match && `${match[1] ?? 'https://'}${match[2]}`
}
