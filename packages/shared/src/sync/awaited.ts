import type { Change } from '../api/protocol'
import { applyRows, mergeRows, type Books } from '../ledger/books'
import { findDropped, type Dropped } from './dropped'

/**
 * Online commands that have not yet come back in the house's changes. They are
 * in no outbox, so if a restored backup takes one, only this can tell of it.
 */
export class Awaited {
  /** By command id; null until the server has answered. */
  private readonly answers = new Map<string, Change | null>()

  sent(commandId: string): void {
    this.answers.set(commandId, null)
  }

  answer(change: Change): void {
    if (this.has(change.commandId)) this.answers.set(change.commandId, change)
  }

  arrived(commandId: string): void {
    this.answers.delete(commandId)
  }

  clear(): void {
    this.answers.clear()
  }

  has(commandId: string): boolean {
    return this.answers.has(commandId)
  }

  get answered(): Change[] {
    return [...this.answers.values()].filter((change) => change !== null)
  }

  /** What `books` lack of those answers that a whole catch-up did not bring. */
  giveUp(answered: Change[], books: Books): Dropped | null {
    const lost = answered.filter((one) => this.answers.delete(one.commandId))
    if (!lost.length) return null
    const rows = mergeRows(...lost.map((change) => change.rows))
    return findDropped(applyRows(books, rows), books)
  }
}
