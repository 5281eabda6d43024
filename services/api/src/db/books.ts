import type { Head } from '@mess/shared/api/protocol'
import type { Read } from '@mess/shared/commands/define'
import {
  EMPTY_LEDGER,
  applyRows,
  emptyBooks,
  groupBy,
  ledgerOf,
  putInLedger,
  withLedger,
  type Books,
  type Ledger,
} from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import {
  HOUSE_TABLES,
  MONTH_TABLES,
  type MonthRow,
  type MonthTable,
} from '@mess/shared/ledger/rows'
import { rowsById, rowsOfHouse, rowsOfMonth, type Housed } from './rows'
import type { Db } from './schema'
import { liveMonthIds } from '@mess/shared/ledger/months'
import { codecOf } from './codec'
import { run } from './statements'

/** A house's own tables, with no month loaded. */
export const loadHouse = async (
  db: Db,
  houseId: string,
  head: Head,
): Promise<Books> => {
  const [house] = await rowsOfHouse(db, houseId, 'house')
  if (!house) throw new Error(`House ${houseId} has a log but no row`)
  let books = emptyBooks(house)
  for (const table of HOUSE_TABLES) {
    books = applyRows(books, { [table]: await rowsOfHouse(db, houseId, table) })
  }
  return { ...books, ...head, ledgers: {} }
}

export const loadLedger = async (
  db: Db,
  houseId: string,
  monthId: MonthId,
): Promise<Ledger> => {
  let ledger = EMPTY_LEDGER
  for (const table of MONTH_TABLES) {
    ledger = putInLedger(
      ledger,
      table,
      await rowsOfMonth(db, houseId, table, monthId),
    )
  }
  return ledger
}

export interface Wish {
  books: Books
  reads: readonly Read[]
}

/** Ready for the rows of any month that can change, and holding none yet. */
const withEmptyMonths = (books: Books): Books => ({
  ...books,
  ledgers: Object.fromEntries(
    liveMonthIds(Object.values(books.months)).map((id) => [id, EMPTY_LEDGER]),
  ),
})

/** Each house's books by its id, with the month rows asked for and no others. */
export const loadReads = async (
  db: Db,
  wishes: readonly Wish[],
): Promise<Map<string, Books>> => {
  const houses = new Map(
    wishes.map(({ books }) => [books.house.id, withEmptyMonths(books)]),
  )
  const update = (
    houseId: string,
    monthId: MonthId,
    change: (ledger: Ledger) => Ledger,
  ): void => {
    const books = houses.get(houseId) as Books
    const ledger = change(ledgerOf(books, monthId))
    houses.set(houseId, withLedger(books, monthId, ledger))
  }

  const wanted = new Map<MonthTable, Housed<string>[]>()
  for (const { books, reads } of wishes) {
    const houseId = books.house.id
    for (const read of reads) {
      if ('monthId' in read) {
        const whole = await loadLedger(db, houseId, read.monthId)
        update(houseId, read.monthId, () => whole)
        continue
      }
      const ids = wanted.get(read.table) ?? []
      for (const id of read.ids) ids.push([houseId, id])
      wanted.set(read.table, ids)
    }
  }

  const found = await run(
    db,
    ...[...wanted].map(([table, ids]) => rowsById(db, table, ids)),
  )
  for (const [i, table] of [...wanted.keys()].entries()) {
    const byHouse = groupBy(found[i] ?? [], (row) => String(row.house_id))
    for (const [houseId, stored] of byHouse) {
      const rows = stored.map<MonthRow>(codecOf(table).decode)
      for (const [monthId, own] of groupBy(rows, (row) => row.monthId))
        update(houseId, monthId, (ledger) => putInLedger(ledger, table, own))
    }
  }
  return houses
}
