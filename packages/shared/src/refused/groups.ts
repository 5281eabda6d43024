import { groupBy } from '../ledger/books'
import { dependantsOf, type OutboxEntry } from '../sync/outbox'

/** Refused entries that are explained, sent again and discarded together. */
export interface RefusedGroup {
  /** One entry, or all of a month's meal entries that share a reason. */
  causes: [OutboxEntry, ...OutboxEntry[]]
  /** What was refused only because it builds on those. */
  dependants: OutboxEntry[]
}

const keyOf = ({ id, name, houseId, input, refusal }: OutboxEntry): string =>
  name === 'meals.set'
    ? [houseId, input.monthId, refusal?.code, refusal?.permission].join()
    : id

export const groupRefused = (
  entries: readonly OutboxEntry[],
): RefusedGroup[] => {
  const ids = new Set(entries.map(({ id }) => id))
  const roots = entries.filter(({ after }) => !after.some((id) => ids.has(id)))
  return [...groupBy(roots, keyOf).values()].map((causes) => ({
    causes: causes as RefusedGroup['causes'],
    dependants: causes.flatMap((cause) => dependantsOf(entries, cause)),
  }))
}
