import type { Client } from '../api/client'
import { readChanges, readMonth, readSnapshot } from '../api/houses'
import type { Change } from '../api/protocol'
import { applyRows, withLedger, type Books } from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import { unpackBooks, unpackLedger } from '../ledger/packing'
import type { Cache } from './cache'

export interface ReplicaListener {
  /** These changes, in order, are now part of the confirmed books. */
  onChanges(changes: Change[]): void
  /** The books were loaded afresh. `lost` is a history that the server no longer has. */
  onReload(lost: Books | null): void
}

/** A house as the server has confirmed it, moved only by its next change. */
export class Replica {
  books: Books | null = null

  constructor(
    private readonly client: Client,
    private readonly cache: Cache,
    private readonly houseId: string,
    private readonly listener: ReplicaListener,
  ) {}

  /** Applies those of `changes` that follow on. False if any lay beyond a gap. */
  offer(changes: Change[]): boolean {
    const applied: Change[] = []
    for (const change of changes) {
      const { seq, mark, previous, rows } = change
      if (this.books?.seq !== seq - 1 || this.books.mark !== previous) continue
      this.books = { ...applyRows(this.books, rows), seq, mark }
      applied.push(change)
    }
    if (applied.length) this.listener.onChanges(applied)
    return changes.every(({ seq }) => seq <= (this.books?.seq ?? 0))
  }

  /** Asks for everything that it lacks. */
  async catchUp(): Promise<void> {
    while (this.books) {
      const page = await readChanges(this.client, this.houseId, this.books)
      if (page.diverged) break
      if (this.offer(page.changes) && !page.more) return
    }
    await this.recallClosedMonths()
    const fresh = await this.readAfresh()
    const lost = this.books
    this.books = fresh
    this.listener.onReload(lost)
  }

  private async recallClosedMonths(): Promise<void> {
    for (const month of Object.values(this.books?.months ?? {})) {
      if (month.status !== 'closed' || this.books?.ledgers[month.id]) continue
      const ledger = await this.cache.loadClosed(month).catch(() => null)
      if (ledger && this.books)
        this.books = withLedger(this.books, month.id, ledger)
    }
  }

  /** With the months that have closed unseen, or what they lost would go untold. */
  private async readAfresh(): Promise<Books> {
    let books = unpackBooks(await readSnapshot(this.client, this.houseId))
    for (const id of Object.keys(this.books?.ledgers ?? {})) {
      const closedAt = books.months[id]?.closedAt
      if (!closedAt || closedAt === this.books?.months[id]?.closedAt) continue
      const { ledger } = await readMonth(this.client, this.houseId, id)
      books = withLedger(books, id, unpackLedger(id, ledger))
    }
    return books
  }

  /** A closed month never changes, so it can join books of any `seq`. */
  async loadClosed(monthId: MonthId): Promise<void> {
    const month = this.books?.months[monthId]
    if (month?.status !== 'closed' || this.books?.ledgers[monthId]) return
    let ledger = await this.cache.loadClosed(month)
    if (!ledger) {
      const reply = await readMonth(this.client, this.houseId, monthId)
      if (reply.month.closedAt !== month.closedAt) return
      ledger = unpackLedger(monthId, reply.ledger)
    }
    if (this.books?.months[monthId]?.closedAt !== month.closedAt) return
    this.books = withLedger(this.books, monthId, ledger)
    this.cache
      .saveClosed(month, ledger, this.books.house.currentMonthId)
      .catch(() => {})
  }
}
