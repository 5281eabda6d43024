import { groupBy, memoised } from './books'
import { amountOf, type MoneyEntry, type MoneyFields } from './moneyEntries'

const partyOf = (entry: MoneyFields): string => {
  if ('shopperId' in entry) return entry.shopperId
  if ('memberId' in entry) return `${entry.memberId} ${entry.kind}`
  return ('label' in entry ? entry.label : entry.name).toLowerCase()
}

/** Equal for two entries that may be one payment, recorded twice. */
const likenessOf = memoised(
  (entry: MoneyFields): string =>
    `${entry.date} ${amountOf(entry)} ${partyOf(entry)}`,
)

/** The entry of `entries` that a new one would seem to repeat. */
export const twinOf = (
  fields: MoneyFields,
  entries: readonly MoneyEntry[],
): MoneyEntry | undefined => {
  const likeness = likenessOf(fields)
  return entries.find((entry) => likenessOf(entry) === likeness)
}

const STEM = 8
const stemOf = (id: string): string => id.slice(0, STEM)

/**
 * The id of an entry that knowingly repeats `twin`: it starts as the twin's
 * does. Every phone can then tell a confirmed pair from two strangers, and the
 * answer travels in rows and outboxes as they are already stored.
 */
export const repeatId = (twin: MoneyEntry, freshId: string): string =>
  stemOf(twin.id) + freshId.slice(STEM)

/** The ids of the entries that look like one whose author never saw them. */
export const lookalikeIds = (entries: readonly MoneyEntry[]): Set<string> =>
  new Set(
    [...groupBy(entries, likenessOf).values()]
      .filter((group) => group.length > 1)
      .map((group) => group.map(({ id }) => id))
      .filter((ids) => new Set(ids.map(stemOf)).size > 1)
      .flat(),
  )
