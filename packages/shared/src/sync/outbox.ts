import type { Envelope } from '../api/commands'
import { Refusal, type Problem } from '../commands/refusal'
import { isCommandName } from '../commands/registry'
import { Backlog } from './backlog'
import { writeMakingRoom } from './cache'
import type { Storage } from './ports'
import { createQueue, outboxShelf, type Shelf } from './shelf'

export const OUTBOX_FORMAT = 1

/** A stored format: every later release must read it. */
export interface OutboxEntry extends Envelope {
  format: typeof OUTBOX_FORMAT
  order: number
  /** The unsent commands that it builds on. If one is refused, so is this. */
  after: string[]
  /** Set once it is in the "Not saved" list. */
  refusal?: Problem
}

/** What a newer release wrote is left where it is, for that release to send. */
const isReadable = (entry: OutboxEntry | undefined): entry is OutboxEntry =>
  entry?.format === OUTBOX_FORMAT && isCommandName(entry.name)

/**
 * One user's commands that the server has not yet been seen to hold. Each has
 * a key of its own, so a tap writes one small record and two browser tabs
 * cannot overwrite each other.
 */
export class Outbox {
  readonly backlog = new Backlog()
  private readonly shelf: Shelf
  private readonly inTurn = createQueue()
  /** Ids whose memory is ahead of storage, with how many writes are under way. */
  private readonly ahead = new Map<string, number>()

  constructor(
    private readonly storage: Storage,
    owner: string,
  ) {
    this.shelf = outboxShelf(storage, owner)
  }

  /** Takes in what earlier runs and other tabs stored or removed. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      const stored = await this.shelf.read<OutboxEntry>(
        ...(await this.shelf.keys()),
      )
      this.backlog.replaceAll([
        ...stored.filter(isReadable).filter(({ id }) => !this.ahead.has(id)),
        ...this.backlog.all.filter(({ id }) => this.ahead.has(id)),
      ])
    })
  }

  /** A place after every entry, however the phone's clock has jumped. */
  nextOrder(now: number): number {
    return Math.max(now, (this.backlog.all.at(-1)?.order ?? 0) + 1)
  }

  /** Adds or replaces entries at once in memory; resolves when they are stored. */
  put(...entries: OutboxEntry[]): Promise<void> {
    const ids = entries.map(({ id }) => id)
    for (const entry of entries) this.backlog.put(entry)
    const write = (): Promise<void> =>
      this.shelf.write(
        ...entries.map((entry): [string, string] => [
          entry.id,
          JSON.stringify(entry),
        ]),
      )
    return this.store(ids, () =>
      writeMakingRoom(this.storage, write).catch(() =>
        Promise.reject(new Refusal('storage_full')),
      ),
    )
  }

  remove(ids: string[]): Promise<void> {
    for (const id of ids) this.backlog.delete(id)
    return this.store(ids, () => this.shelf.remove(ids))
  }

  private store(ids: string[], task: () => Promise<void>): Promise<void> {
    const count = (step: number): void => {
      for (const id of ids) {
        const writes = (this.ahead.get(id) ?? 0) + step
        if (writes) this.ahead.set(id, writes)
        else this.ahead.delete(id)
      }
    }
    count(1)
    return this.inTurn(() => task().finally(() => count(-1)))
  }
}

/** The entries that build on `root`, directly or through another, in order. */
export const dependantsOf = (
  entries: readonly OutboxEntry[],
  root: OutboxEntry,
): OutboxEntry[] => {
  const ids = new Set([root.id])
  return entries.filter(
    ({ id, after }) => after.some((cause) => ids.has(cause)) && ids.add(id),
  )
}
