import { compareText } from './books'
import type { Entry } from './rows'

/** What an entry says, whatever the order of its fields and whenever it arrived. */
const contentOf = (entry: Entry): string =>
  JSON.stringify(
    { ...entry, createdAt: null, version: null },
    (_key, value: unknown) =>
      value && typeof value === 'object' && !Array.isArray(value)
        ? Object.entries(value)
            .filter(([, field]) => field !== null)
            .sort(([a], [b]) => compareText(a, b))
        : value,
  )

export const saysTheSame = (a: Entry, b: Entry): boolean =>
  contentOf(a) === contentOf(b)

/**
 * The `baseVersion` for an edit of `seen`. An unsent edit's version can go to
 * someone else's edit, which must not then pass for the one that was seen.
 */
export const baseVersionOf = (seen: Entry, now: Entry | undefined): number =>
  now?.version === seen.version && seen.version > 1 && !saysTheSame(seen, now)
    ? seen.version - 1
    : seen.version
