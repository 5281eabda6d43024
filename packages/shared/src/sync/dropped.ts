import {
  cellsOf,
  entriesIn,
  ledgerOf,
  type Books,
  type ById,
} from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import { cellAt, cellId } from '../ledger/meals'
import {
  ENTRY_TABLES,
  type Entry,
  type EntryTable,
  type EntryTables,
  type House,
  type MealCell,
  type Member,
  type Month,
} from '../ledger/rows'
import { saysTheSame } from '../ledger/versions'

type DroppedEntry = {
  [Name in EntryTable]: { table: Name; row: EntryTables[Name] }
}[EntryTable]

/** What this phone had seen that a server restored from a backup no longer has. */
export interface Dropped {
  entries: DroppedEntry[]
  cells: Pick<MealCell, 'memberId' | 'date' | 'slot' | 'count'>[]
  /** Names by id of the people whom the server has forgotten. */
  members: Record<string, string>
  reopenedMonths: MonthId[]
  /** People whose name, rights, usual meals or place in the house went back. */
  revertedIds: string[]
  isRateReverted: boolean
  /** Its settings or its invite. */
  isHouseReverted: boolean
}

const isLost = (seen: Entry, kept: Entry | undefined): boolean => {
  // Closing the month again makes these again; entering them would double them.
  if ('kind' in seen && seen.kind === 'carryForward') return false
  if (!kept) return !seen.deleted
  // Beyond the first, a later version need not come from the one that was seen.
  if (seen.version === 1 && kept.version > 1) return false
  return !saysTheSame(kept, seen)
}

const standingOf = (member: Member): string =>
  JSON.stringify([
    member.displayName,
    member.role,
    member.active,
    member.userId,
    member.permissions,
    member.sharesUtilities,
    member.usual,
    member.away,
  ])

const settingsOf = (house: House): string =>
  JSON.stringify([
    house.code,
    house.name,
    house.currency,
    house.timeZone,
    house.noManager,
    house.selfPlanning,
    house.usual,
  ])

const pricingOf = ({ pricingMode, fixedRate }: Month): string =>
  `${pricingMode} ${fixedRate}`

const differing = <Row extends { id: string }>(
  seen: ById<Row>,
  now: ById<Row>,
  aspectOf: (row: Row) => string,
): string[] =>
  Object.values(seen)
    .filter((row) => aspectOf(row) !== aspectOf(now[row.id] ?? row))
    .map(({ id }) => id)

export const findDropped = (seen: Books, now: Books): Dropped => {
  const comparable = Object.entries(seen.ledgers).filter(
    ([id]) => now.ledgers[id] || !now.months[id],
  )
  return {
    entries: comparable.flatMap(([monthId, ledger]) =>
      ENTRY_TABLES.flatMap((table) =>
        Object.values(entriesIn(ledger, table))
          .filter((row) => isLost(row, ledgerOf(now, monthId)[table][row.id]))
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
    revertedIds: differing(seen.members, now.members, standingOf),
    isRateReverted: differing(seen.months, now.months, pricingOf).includes(
      now.house.currentMonthId,
    ),
    isHouseReverted: settingsOf(seen.house) !== settingsOf(now.house),
    reopenedMonths: Object.values(seen.months)
      .filter(
        ({ id, status }) =>
          status === 'closed' && now.months[id]?.status !== status,
      )
      .map(({ id }) => id),
  }
}

const lastOfEach = <Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Item[] => [...new Map(items.map((item) => [keyOf(item), item])).values()]

/** Two losses as one, when the second comes before the first was read. */
export const joinDropped = (
  ...losses: (Partial<Dropped> | null)[]
): Dropped => {
  const all = <Item>(
    part: (loss: Partial<Dropped>) => Item[] | undefined,
  ): Item[] => losses.flatMap((loss) => (loss && part(loss)) ?? [])
  return {
    entries: lastOfEach(
      all((loss) => loss.entries),
      ({ row }) => row.id,
    ),
    cells: lastOfEach(
      all((loss) => loss.cells),
      cellId,
    ),
    members: Object.assign({}, ...losses.map((loss) => loss?.members)),
    reopenedMonths: [...new Set(all((loss) => loss.reopenedMonths))],
    revertedIds: [...new Set(all((loss) => loss.revertedIds))],
    isRateReverted: losses.some((loss) => loss?.isRateReverted),
    isHouseReverted: losses.some((loss) => loss?.isHouseReverted),
  }
}
