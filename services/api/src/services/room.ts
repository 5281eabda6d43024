import type { Change, ServerMessage } from '@mess/shared/api/protocol'
import type { ErrorCode } from '@mess/shared/commands/refusal'
import { singleFlight } from '@mess/shared/sync/timers'
import { changesAfter } from '../db/log'
import type { Db } from '../db/schema'

export interface Listener {
  userId: string
  tokenHash: string
  send(text: string): void
  /** Says why, and closes the connection. */
  dismiss(code: ErrorCode): void
  /** Checks its session and its houses against the database. */
  recheck(): void
}

/**
 * The sockets in one house. Each hears changes strictly in order, whichever
 * process made them, so nobody hears one that follows their own removal.
 */
export class Room {
  /** The last `seq` that each has heard. */
  readonly seats = new Map<Listener, number>()

  constructor(
    private readonly db: Db,
    private readonly houseId: string,
  ) {}

  /** Passes on `changes`, and reads the log for anyone who is short of `seq`. */
  reach(seq: number, changes: Change[] = []): void {
    for (const change of changes) this.deliver(change)
    if (this.earliest < seq) this.catchUp()
  }

  /** After a failure, the next change or heartbeat tries again. */
  catchUp(): void {
    this.readLog().catch(() => {})
  }

  private get earliest(): number {
    let earliest = Infinity
    for (const seq of this.seats.values()) earliest = Math.min(earliest, seq)
    return earliest
  }

  private readonly readLog = singleFlight(async (): Promise<void> => {
    let hasMore = true
    while (hasMore && this.seats.size) {
      const page = await changesAfter(this.db, this.houseId, this.earliest)
      for (const change of page.changes) this.deliver(change)
      hasMore = page.more
    }
  })

  private deliver(change: Change): void {
    const { houseId, seats } = this
    const gone = new Set(
      change.rows.members
        ?.filter(({ active }) => !active)
        .map(({ userId }) => userId),
    )
    const message: ServerMessage = { type: 'change', houseId, ...change }
    const text = JSON.stringify(message)
    for (const [listener, seq] of seats) {
      if (seq !== change.seq - 1) continue
      seats.set(listener, change.seq)
      if (gone.has(listener.userId)) listener.dismiss('house_not_found')
      else listener.send(text)
    }
  }
}
