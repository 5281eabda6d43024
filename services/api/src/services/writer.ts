import { setImmediate } from 'node:timers/promises'
import type { Reply } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { outageOf } from '../db/outage'
import type { Db } from '../db/schema'
import type { BooksCache } from './booksCache'
import { commit } from './commit'
import type { Rooms } from './rooms'
import type { Write } from './write'

const GROUP_SIZE = 32

interface Waiting {
  write: Write
  resolve(reply: Reply): void
  reject(error: unknown): void
}

/**
 * Commits writes in order of arrival. Those that gather while one transaction
 * waits for the disk share the next, and each is answered once it is on disk.
 */
export class Writer {
  private readonly queue: Waiting[] = []
  private working: Promise<void> | null = null

  constructor(
    private readonly db: Db,
    private readonly cache: BooksCache,
    private readonly rooms: Rooms,
  ) {}

  make(write: Write): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.queue.push({ write, resolve, reject })
      this.working ??= this.work()
    })
  }

  /** Resolves once every write so far has been answered. */
  async settled(): Promise<void> {
    await this.working
  }

  private async work(): Promise<void> {
    do {
      await setImmediate()
      await this.attempt(this.nextGroup())
    } while (this.queue.length)
    this.working = null
  }

  private nextGroup(): Waiting[] {
    const end = this.queue.findIndex(
      ({ write }, i) => i === GROUP_SIZE || !write.isShareable,
    )
    return this.queue.splice(0, end < 0 ? GROUP_SIZE : Math.max(end, 1))
  }

  /**
   * After a fault each write gets one more try, alone. One bad write then fails
   * no other, and one that raced another process for its key finds the reply.
   */
  private async attempt(group: Waiting[], isRetry = false): Promise<void> {
    try {
      await this.commit(group)
    } catch (error) {
      for (const waiting of group) {
        if (isRetry || outageOf(error)) waiting.reject(error)
        else await this.attempt([waiting], true)
      }
    }
  }

  private async commit(group: Waiting[]): Promise<void> {
    const writes = group.map(({ write }) => write)
    const { answers, changes } = await commit(this.db, this.cache, writes)
    for (const [i, answer] of answers.entries()) {
      if (answer instanceof Refusal) group[i]?.reject(answer)
      else group[i]?.resolve(answer)
    }
    for (const [houseId, own] of changes) this.cache.follow(houseId, own)
    this.rooms.publish(changes)
  }
}
