import { LRUCache } from 'lru-cache'
import type { Change, Head } from '@mess/shared/api/protocol'
import {
  applyRows,
  mergeRows,
  withLedger,
  type Books,
} from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import { loadHouse, loadLedger } from '../db/books'
import { changesAfter, readHead } from '../db/log'
import type { Db } from '../db/schema'

const MAX_ROWS = 150_000
const ROWS_IN_A_PERSONS_MONTH = 100

const rowsIn = ({ members, months, ledgers }: Books): number =>
  Math.min(
    MAX_ROWS,
    Object.keys(months).length +
      Object.keys(members).length *
        (1 + ROWS_IN_A_PERSONS_MONTH * Object.keys(ledgers).length),
  )

/** `books` moved on by `changes`, if those are the next ones. */
const followed = (books: Books, changes: Change[]): Books | undefined => {
  const last = changes.at(-1)
  if (!last || changes[0]?.previous !== books.mark) return undefined
  const rows = mergeRows(...changes.map((change) => change.rows))
  return { ...applyRows(books, rows), seq: last.seq, mark: last.mark }
}

/**
 * Recently used houses, with whichever of their months were asked for. Only
 * committed changes move them, and each use checks them against the database.
 */
export class BooksCache {
  private readonly houses = new LRUCache<string, Books>({
    maxSize: MAX_ROWS,
    sizeCalculation: rowsIn,
  })

  /** The house as it stands, if the cache holds just that. One query. */
  async ifFresh(db: Db, houseId: string): Promise<Books | undefined> {
    const before = this.houses.get(houseId)
    const head = before && (await readHead(db, houseId))
    return [this.houses.peek(houseId), before].find(
      (books) => books?.mark === head?.mark,
    )
  }

  /** The house in a snapshot that has read nothing yet. */
  async inSnapshot(db: Db, houseId: string): Promise<Books | undefined> {
    // Taken first, so that it is never newer than the snapshot.
    const known = this.houses.get(houseId)
    const head = await readHead(db, houseId)
    return head && this.reach(db, houseId, known, head)
  }

  /** A house that the transaction has locked, and has not yet written to. */
  locked(db: Db, houseId: string, head: Head): Promise<Books> {
    return this.reach(db, houseId, this.houses.get(houseId), head)
  }

  /** For books from `inSnapshot`, within that snapshot. */
  async withMonths(
    db: Db,
    books: Books,
    monthIds: readonly MonthId[],
  ): Promise<Books> {
    const houseId = books.house.id
    let next = books
    for (const id of monthIds) {
      if (!next.ledgers[id])
        next = withLedger(next, id, await loadLedger(db, houseId, id))
    }
    if (next !== books) this.houses.set(houseId, next)
    return next
  }

  follow(houseId: string, changes: Change[]): void {
    const known = this.houses.peek(houseId)
    const next = known && followed(known, changes)
    if (next) this.houses.set(houseId, next)
  }

  private async reach(
    db: Db,
    houseId: string,
    known: Books | undefined,
    head: Head,
  ): Promise<Books> {
    if (known?.mark === head.mark) return known
    const page = known && (await changesAfter(db, houseId, known.seq, head.seq))
    const advanced = known && page && followed(known, page.changes)
    const books =
      advanced?.mark === head.mark
        ? advanced
        : await loadHouse(db, houseId, head)
    this.houses.set(houseId, books)
    return books
  }
}
