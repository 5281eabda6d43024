import { cellsOf, entriesIn, ledgerOf, type Books } from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import { cellAt } from '../ledger/meals'
import {
  ENTRY_TABLES,
  type EntryTable,
  type EntryTables,
  type MealCell,
} from '../ledger/rows'

export type DroppedEntry = {
  [Name in EntryTable]: { table: Name; row: EntryTables[Name] }
}[EntryTable]

/** What this phone had seen that a server restored from a backup no longer has. */
export interface Dropped {
  entries: DroppedEntry[]
  cells: Pick<MealCell, 'memberId' | 'date' | 'slot' | 'count'>[]
  /** Names by id of the people whom the server has forgotten. */
  members: Record<string, string>
  reopenedMonths: MonthId[]
}

export const findDropped = (seen: Books, now: Books): Dropped => {
  const comparable = Object.entries(seen.ledgers).filter(
    ([id]) => now.ledgers[id] || !now.months[id],
  )
  return {
    entries: comparable.flatMap(([monthId, ledger]) =>
      ENTRY_TABLES.flatMap((table) =>
        Object.values(entriesIn(ledger, table))
          .filter((row) => {
            const kept = ledgerOf(now, monthId)[table][row.id]
            return kept ? kept.version < row.version : !row.deleted
          })
          .map((row) => ({ table, row }) as DroppedEntry),
      ),
    ),
    cells: comparable
      .flatMap(([, ledger]) => cellsOf(ledger))
      .filter((cell) => {
        const kept = cellAt(now, cell)
        const differs = (kept?.count ?? null) !== cell.count
        return differs && (!kept || kept.updatedAt < cell.updatedAt)
      })
      .map(({ memberId, date, slot, count }) => ({
        memberId,
        date,
        slot,
        count,
      })),
    members: Object.fromEntries(
      Object.values(seen.members)
        .filter(({ id }) => !now.members[id])
        .map(({ id, displayName }) => [id, displayName]),
    ),
    reopenedMonths: Object.values(seen.months)
      .filter(
        ({ id, status }) =>
          status === 'closed' && now.months[id]?.status !== status,
      )
      .map(({ id }) => id),
  }
}

/** Two losses as one, when the second comes before the first was read. */
export const joinDropped = (
  earlier: Dropped | null,
  later: Dropped,
): Dropped => ({
  entries: [...(earlier?.entries ?? []), ...later.entries],
  cells: [...(earlier?.cells ?? []), ...later.cells],
  members: { ...earlier?.members, ...later.members },
  reopenedMonths: [
    ...new Set([...(earlier?.reopenedMonths ?? []), ...later.reopenedMonths]),
  ],
})
