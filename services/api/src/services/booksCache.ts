import { LRUCache } from 'lru-cache'
import type { Head } from '@mess/shared/api/protocol'
import {
  applyRows,
  mergeRows,
  withLedger,
  type Books,
} from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import { loadHouse, loadLedger } from '../db/books'
import { changesAfter } from '../db/log'
import type { Db } from '../db/schema'

/** About 5,000 people's months, at up to a hundred rows each. */
const MAX_WEIGHT = 5000

const weightOf = ({ members, ledgers }: Books): number =>
  Math.min(
    MAX_WEIGHT,
    1 + Object.keys(members).length * Math.max(1, Object.keys(ledgers).length),
  )

/**
 * Recently used houses. Only the log moves them forward, so they hold nothing
 * uncommitted. Use it inside a transaction, before that has written anything.
 */
export class BooksCache {
  private readonly houses = new LRUCache<string, Books>({
    maxSize: MAX_WEIGHT,
    sizeCalculation: weightOf,
  })

  /** The house as of `head`, with whichever months happen to be loaded. */
  async at(db: Db, houseId: string, head: Head): Promise<Books> {
    const known = this.houses.get(houseId)
    if (known?.mark === head.mark) return known
    const advanced = known && (await this.advance(db, known, head))
    const books = advanced ?? (await loadHouse(db, houseId, head))
    this.houses.set(houseId, books)
    return books
  }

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

  /** Undefined when one page of the log does not lead from `books` to `head`. */
  private async advance(
    db: Db,
    books: Books,
    head: Head,
  ): Promise<Books | undefined> {
    const { changes } = await changesAfter(db, books.house.id, books.seq)
    const connects =
      changes[0]?.previous === books.mark && changes.at(-1)?.mark === head.mark
    if (!connects) return undefined
    return {
      ...applyRows(books, mergeRows(...changes.map(({ rows }) => rows))),
      ...head,
    }
  }
}
