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
} from '@mess/shared/ledger/rows'
import { rowsById, rowsOfHouse, rowsOfMonth } from './rows'
import type { Db } from './schema'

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

/** `books` holding the month rows that a command asks for, and no others. */
export const loadReads = async (
  db: Db,
  books: Books,
  reads: readonly Read[],
): Promise<Books> => {
  const houseId = books.house.id
  let next = withLedger(
    { ...books, ledgers: {} },
    books.house.currentMonthId,
    EMPTY_LEDGER,
  )
  for (const read of reads) {
    if ('monthId' in read) {
      next = withLedger(
        next,
        read.monthId,
        await loadLedger(db, houseId, read.monthId),
      )
      continue
    }
    const rows = await rowsById(db, houseId, read.table, read.ids)
    for (const [monthId, own] of groupBy<MonthRow>(
      rows,
      (row) => row.monthId,
    )) {
      next = withLedger(
        next,
        monthId,
        putInLedger(ledgerOf(next, monthId), read.table, own),
      )
    }
  }
  return next
}
