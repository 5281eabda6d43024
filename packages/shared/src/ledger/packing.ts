import {
  EMPTY_LEDGER,
  applyRows,
  emptyBooks,
  memoised,
  putInLedger,
  type Books,
  type Ledger,
} from './books'
import { daysOf, type Day, type Instant, type MonthId } from './dates'
import { cellId, placeOf } from './meals'
import {
  HOUSE_TABLES,
  MONTH_TABLES,
  SLOTS,
  type House,
  type HouseTable,
  type MealCell,
  type MonthTable,
  type Rows,
  type Slot,
} from './rows'

type Stamp = [at: Instant, by: string, commandId: string, untouched: boolean]

/** Its place in the month, its count, its stamp's index, and any lowering. */
type PackedCell = [number, number | null, number, number?]

/**
 * A month as it travels and is cached. Cells are nearly all of a month, and
 * one command sets many, so what they share is written once.
 */
export type PackedLedger = Pick<Rows, Exclude<MonthTable, 'meals'>> & {
  stamps: Stamp[]
  meals: Record<string, PackedCell[]>
}

/** A house without its months' rows. */
export type PackedHouse = Pick<Rows, HouseTable> & {
  house: House
  seq: number
  mark: string
}

export interface Snapshot extends PackedHouse {
  ledgers: Record<MonthId, PackedLedger>
}

const FLAT_TABLES = MONTH_TABLES.filter((table) => table !== 'meals')

export const packLedger = memoised((ledger: Ledger): PackedLedger => {
  const stamps: Stamp[] = []
  const indexes = new Map<string, number>()
  const pack = (cell: MealCell): PackedCell => {
    const key = `${cell.commandId}${cell.updatedAt}${cell.updatedBy}${cell.untouched}`
    let index = indexes.get(key)
    if (index === undefined) {
      index = stamps.length
      indexes.set(key, index)
      stamps.push([
        cell.updatedAt,
        cell.updatedBy,
        cell.commandId,
        cell.untouched,
      ])
    }
    const place = placeOf(cell)
    return cell.loweredFrom === null
      ? [place, cell.count, index]
      : [place, cell.count, index, cell.loweredFrom]
  }
  const meals = Object.entries(ledger.meals).map(([memberId, cells]) => [
    memberId,
    Object.values(cells).map(pack),
  ])
  const flat = FLAT_TABLES.map((table) => [table, Object.values(ledger[table])])
  return {
    ...Object.fromEntries(flat),
    stamps,
    meals: Object.fromEntries(meals),
  }
})

export const unpackLedger = (
  monthId: MonthId,
  packed: PackedLedger,
): Ledger => {
  const days = daysOf(monthId)
  const cells = Object.entries(packed.meals).flatMap(([memberId, own]) =>
    own.map(([place, count, index, loweredFrom]): MealCell => {
      const date = days[Math.floor(place / SLOTS.length)] as Day
      const slot = SLOTS[place % SLOTS.length] as Slot
      const stamp = packed.stamps[index] as Stamp
      return {
        id: cellId({ memberId, date, slot }),
        monthId,
        memberId,
        date,
        slot,
        count,
        untouched: stamp[3],
        loweredFrom: loweredFrom ?? null,
        updatedBy: stamp[1],
        updatedAt: stamp[0],
        commandId: stamp[2],
      }
    }),
  )
  return FLAT_TABLES.reduce(
    (ledger, table) => putInLedger(ledger, table, packed[table] ?? []),
    putInLedger(EMPTY_LEDGER, 'meals', cells),
  )
}

export const packHouse = (books: Books): PackedHouse => ({
  ...Object.fromEntries(
    HOUSE_TABLES.map((table) => [table, Object.values(books[table])]),
  ),
  house: books.house,
  seq: books.seq,
  mark: books.mark,
})

export const unpackBooks = (snapshot: Snapshot): Books => {
  const { house, seq, mark, ledgers, ...rows } = snapshot
  return {
    ...applyRows(emptyBooks(house), rows),
    seq,
    mark,
    ledgers: Object.fromEntries(
      Object.entries(ledgers).map(([id, packed]) => [
        id,
        unpackLedger(id, packed),
      ]),
    ),
  }
}
