import { LRUCache } from 'lru-cache'
import type { Change, Head } from '@mess/shared/api/protocol'
import { withLedger, type Books } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import { loadHouse, loadLedger } from '../db/books'
import { changesAfter, readHead } from '../db/log'
import type { Db } from '../db/schema'
import { CachedHouse } from './cachedHouse'

const MAX_ROWS = 150_000

/**
 * Recently used houses, with whichever of their months were asked for. Only
 * committed changes move them, and each use checks them against the database.
 */
export class BooksCache {
  private readonly houses = new LRUCache<string, CachedHouse>({
    maxSize: MAX_ROWS,
    sizeCalculation: ({ size }) => Math.min(size, MAX_ROWS),
  })

  /** The house as it stands, if the cache holds just that. One query. */
  async ifFresh(db: Db, houseId: string): Promise<CachedHouse | undefined> {
    const before = this.houses.get(houseId)
    const head = before && (await readHead(db, houseId))
    return [this.houses.peek(houseId), before].find(
      (house) => house?.outline.mark === head?.mark,
    )
  }

  /** The house in a snapshot that has read nothing yet. */
  async inSnapshot(db: Db, houseId: string): Promise<Books | undefined> {
    // Taken first, so that it is never newer than the snapshot.
    const known = this.houses.get(houseId)
    const head = await readHead(db, houseId)
    return head && (await this.reach(db, houseId, known, head)).books
  }

  /** The outline of a house that the transaction has locked and not written to. */
  async locked(db: Db, houseId: string, head: Head): Promise<Books> {
    const known = this.houses.get(houseId)
    return (await this.reach(db, houseId, known, head)).outline
  }

  /** For books from `inSnapshot`, within that snapshot. */
  async withMonths(
    db: Db,
    books: Books,
    monthIds: readonly MonthId[],
  ): Promise<Books> {
    const houseId = books.house.id
    let next = books
    for (const id of monthIds)
      next = withLedger(next, id, await loadLedger(db, houseId, id))
    if (next !== books) this.houses.set(houseId, CachedHouse.of(next))
    return next
  }

  follow(houseId: string, changes: Change[]): void {
    const next = this.houses.peek(houseId)?.after(changes)
    if (next) this.houses.set(houseId, next)
  }

  private async reach(
    db: Db,
    houseId: string,
    known: CachedHouse | undefined,
    head: Head,
  ): Promise<CachedHouse> {
    if (known?.outline.mark === head.mark) return known
    const advanced = known?.after(
      (await changesAfter(db, houseId, known.outline.seq, head.seq)).changes,
    )
    const house =
      advanced?.outline.mark === head.mark
        ? advanced
        : CachedHouse.of(await loadHouse(db, houseId, head))
    this.houses.set(houseId, house)
    return house
  }
}
