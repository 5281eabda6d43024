import { isTransient, type Client } from '../api/client'
import { sendCommand } from '../api/commands'
import type { Change, Head } from '../api/protocol'
import { Refusal, problem, type Problem } from '../commands/refusal'
import type { Books } from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import { Cache } from './cache'
import { findDropped, type Dropped } from './dropped'
import { dependantsOf, type Outbox, type OutboxEntry } from './outbox'
import type { Ports } from './ports'
import { replay } from './replay'
import { Replica } from './replica'
import { Backoff, Timer, singleFlight } from './timers'

/** The cache follows this long after a change, so that a tap never waits for it. */
const SAVE_DELAY_MS = 1000

export type HouseStatus = 'loading' | 'ready' | 'unreachable' | 'gone'

export interface Surroundings {
  ports: Ports
  client: Client
  owner: string
  userId: string
  outbox: Outbox
  /** Entries that must not be sent yet, nor anything after them. */
  held: Set<string>
  onUpdate(): void
  onReachable(isReachable: boolean): void
  onDropped(houseId: string, dropped: Dropped): void
}

export const problemOf = (error: unknown): Problem => {
  if (error instanceof Refusal) return error.problem
  throw error
}

/**
 * Brings one house's outbox and the server together. An entry is unsent, then
 * answered, then confirmed (seen in the house's changes); it is replayed until
 * confirmed, and stays stored until the stored cache holds it too.
 */
export class HouseSync {
  /** What the screens show: confirmed books with the outbox replayed. */
  view: Books | null = null
  status: HouseStatus = 'loading'
  private isStopped = false
  /** The `seq` that the server answered an entry with. */
  private readonly answered = new Map<string, number>()
  private readonly confirmed = new Set<string>()
  private readonly cache: Cache
  private readonly replica: Replica
  private readonly resend: Backoff
  private readonly refetch: Backoff
  private readonly saveSoon: Timer
  private readonly loaded: Promise<void>

  constructor(
    private readonly around: Surroundings,
    readonly houseId: string,
  ) {
    const { ports, client, owner } = around
    this.cache = new Cache(ports.storage, owner, houseId)
    this.replica = new Replica(client, this.cache, houseId, {
      onChanges: (changes) => this.confirm(changes),
      onReload: (lost) => this.startOver(lost),
    })
    this.resend = new Backoff(ports, () => void this.send())
    this.refetch = new Backoff(ports, () => void this.catchUp())
    this.saveSoon = new Timer(
      ports.clock,
      () => void this.save().catch(() => {}),
    )
    this.loaded = this.loadCache()
  }

  /** Whether the server is known to have taken an entry. */
  isTaken({ id }: OutboxEntry): boolean {
    return this.answered.has(id) || this.confirmed.has(id)
  }

  private get entries(): OutboxEntry[] {
    return this.around.outbox.entries.filter(
      (entry) => entry.houseId === this.houseId,
    )
  }

  /** The entries that the view shows on top of the confirmed books. */
  get replayed(): OutboxEntry[] {
    return this.entries.filter(
      ({ id, refusal }) => !refusal && !this.confirmed.has(id),
    )
  }

  rebuildView(): void {
    const { books } = this.replica
    this.view = books && replay(books, this.around.userId, this.replayed)
    if (books) this.status = 'ready'
    this.around.onUpdate()
  }

  private async loadCache(): Promise<void> {
    const cached = await this.cache.load().catch(() => null)
    if (!cached) return
    this.replica.books = cached.books
    const stillStored = this.entries.filter(({ id }) =>
      cached.applied.includes(id),
    )
    for (const { id } of stillStored) this.confirmed.add(id)
    this.rebuildView()
    if (stillStored.length) this.scheduleSave()
  }

  /** Sends what is unsent, in order. Resolves to whether nothing is left. */
  readonly send = singleFlight(async (): Promise<boolean> => {
    await this.loaded
    this.resend.clear()
    while (!this.isStopped) {
      const entry = this.replayed.find(({ id }) => !this.answered.has(id))
      if (!entry) return true
      if (this.around.held.has(entry.id)) return false
      const result = await sendCommand(this.around.client, entry).catch(
        problemOf,
      )
      if (this.isStopped) break
      if ('status' in result && isTransient(result)) {
        this.around.onReachable(false)
        this.resend.fail()
        break
      }
      this.resend.reset()
      this.around.onReachable(true)
      if ('status' in result) await this.refuse(entry, result)
      else this.accept(entry, result.change)
    }
    return false
  })

  /** Sends, unless a failure is still being waited out. */
  sendWhenDue(): void {
    if (!this.resend.isSet) void this.send()
  }

  private accept({ id }: OutboxEntry, change: Change): void {
    if (this.confirmed.has(id)) return
    this.answered.set(id, change.seq)
    this.replica.offer([change])
    if (this.confirmed.has(id)) return
    this.around.onUpdate()
    void this.catchUp()
  }

  private async refuse(entry: OutboxEntry, refusal: Problem): Promise<void> {
    const { outbox } = this.around
    if (this.isTaken(entry) || !this.replayed.some(({ id }) => id === entry.id))
      return
    const dependants = dependantsOf(this.replayed, entry).map((dependant) => ({
      ...dependant,
      refusal: problem('depends_on_refused'),
    }))
    // Dependants first: cut short, their cause is only sent and refused again.
    const stored = outbox.put(...dependants, { ...entry, refusal })
    this.rebuildView()
    await stored.catch(() => {})
    void this.catchUp()
  }

  /** A change from the socket, or from the reply to an online command. */
  async receive(change: Change): Promise<void> {
    await this.loaded
    if (!this.replica.offer([change])) await this.catchUp()
  }

  async checkHead({ seq, mark }: Head): Promise<void> {
    await this.loaded
    const { books } = this.replica
    if (books?.seq !== seq || books.mark !== mark) await this.catchUp()
  }

  readonly catchUp = singleFlight(async (): Promise<void> => {
    await this.loaded
    if (this.isStopped) return
    this.refetch.clear()
    const answeredBefore = [...this.answered]
    const seqBefore = this.replica.books?.seq ?? 0
    const failure = await this.replica.catchUp().catch(problemOf)
    if (this.isStopped) return
    if (failure?.code === 'house_not_found') return this.leave()
    if (failure) {
      if (this.status === 'loading') this.status = 'unreachable'
      this.refetch.fail()
    } else {
      this.refetch.reset()
      this.settle(answeredBefore, seqBefore)
    }
    this.around.onReachable(!failure)
    this.around.onUpdate()
  })

  /**
   * Answered entries that a whole catch-up did not bring were either in the
   * books already, or were lost with a restored backup and must go again.
   */
  private settle(answeredBefore: [string, number][], seqBefore: number): void {
    const unseen = answeredBefore.filter(
      ([id, seq]) => this.answered.get(id) === seq,
    )
    if (!unseen.length) return
    for (const [id, seq] of unseen) {
      this.answered.delete(id)
      if (seq <= seqBefore) this.confirmed.add(id)
    }
    this.rebuildView()
    this.scheduleSave()
    this.sendWhenDue()
  }

  private confirm(changes: Change[]): void {
    const { replayed } = this
    const arrived = new Set(changes.map(({ commandId }) => commandId))
    for (const { id } of this.entries) {
      if (!arrived.has(id)) continue
      this.answered.delete(id)
      this.confirmed.add(id)
    }
    this.scheduleSave()
    // While a long outbox empties in order, the view already shows each result.
    const isOwnHead =
      replayed.length > changes.length &&
      changes.every(({ commandId }, i) => replayed[i]?.id === commandId)
    if (isOwnHead) this.around.onUpdate()
    else this.rebuildView()
  }

  private startOver(lost: Books | null): void {
    this.answered.clear()
    this.confirmed.clear()
    this.rebuildView()
    if (lost && this.view)
      this.around.onDropped(this.houseId, findDropped(lost, this.view))
    this.saveSoon.set(0)
    this.sendWhenDue()
  }

  /** The user is no longer in the house, so nothing of it stays on the phone. */
  private async leave(): Promise<void> {
    this.replica.books = null
    this.status = 'gone'
    this.saveSoon.clear()
    const taken = this.entries.filter((entry) => this.isTaken(entry))
    const retired = this.retire(taken.map(({ id }) => id))
    this.rebuildView()
    this.around.onReachable(true)
    await Promise.allSettled([retired, this.cache.clear()])
  }

  async loadMonth(monthId: MonthId): Promise<void> {
    await this.loaded
    await this.replica.loadClosed(monthId)
    this.rebuildView()
  }

  private scheduleSave(): void {
    if (!this.saveSoon.isSet && !this.isStopped)
      this.saveSoon.set(SAVE_DELAY_MS)
  }

  /** Stores the confirmed books, then lets go of the entries that they hold. */
  async save(): Promise<void> {
    this.saveSoon.clear()
    const { books } = this.replica
    if (!books || this.isStopped) return
    const applied = [...this.confirmed]
    await this.cache.save(books, applied)
    await this.retire(applied.filter((id) => this.confirmed.has(id)))
  }

  private retire(ids: string[]): Promise<void> {
    for (const id of ids) {
      this.answered.delete(id)
      this.confirmed.delete(id)
    }
    return this.around.outbox.remove(ids)
  }

  /** Resolves once no write to the cache is under way. */
  async stop({ forget }: { forget: boolean }): Promise<void> {
    this.isStopped = true
    for (const timer of [this.resend, this.refetch, this.saveSoon])
      timer.clear()
    if (!forget) return
    await this.retire([...this.confirmed])
    await this.cache.clear()
  }
}
