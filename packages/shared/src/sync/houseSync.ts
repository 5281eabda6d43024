import { isTransient, type Client } from '../api/client'
import { sendCommand } from '../api/commands'
import type { Change, Head } from '../api/protocol'
import { Refusal, problem, type Problem } from '../commands/refusal'
import type { Books } from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import { Awaited } from './awaited'
import { Cache } from './cache'
import { findDropped, type Dropped } from './dropped'
import { dependantsOf, type Outbox, type OutboxEntry } from './outbox'
import type { Ports } from './ports'
import { Progress, type Answer } from './progress'
import { isAddedAlready, replay } from './replay'
import { Replica } from './replica'
import { Backoff, Timer, singleFlight } from './timers'

/** The cache follows this long after a change, so that a tap never waits for it. */
const SAVE_DELAY_MS = 1000
/** A large house takes longer to store, so it is stored less often. */
const SAVE_DELAY_PER_MEMBER_MS = 80
const LONGEST_SAVE_DELAY_MS = 10_000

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
  /** Resolves once the loss is stored. */
  onDropped(houseId: string, dropped: Dropped): Promise<void>
}

export const problemOf = (error: unknown): Problem => {
  if (error instanceof Refusal) return error.problem
  throw error
}

/**
 * Brings one house's outbox and the server together. An entry is replayed until
 * it is confirmed, and stays stored until the stored cache holds it too.
 */
export class HouseSync {
  /** What the screens show: confirmed books with the outbox replayed. */
  view: Books | null = null
  status: HouseStatus = 'loading'
  readonly awaited = new Awaited()
  private isStopped = false
  /** Entries that the view does not show, since they no longer fit. */
  private skipped: ReadonlySet<string> = new Set()
  private readonly progress: Progress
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
    this.progress = new Progress(around.outbox.backlog)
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

  /** Whether the view shows an entry on top of the confirmed books. */
  isReplayed({ id, houseId, refusal }: OutboxEntry): boolean {
    return (
      houseId === this.houseId && !refusal && !this.progress.isConfirmed(id)
    )
  }

  private get replayed(): OutboxEntry[] {
    return this.around.outbox.backlog.all.filter((e) => this.isReplayed(e))
  }

  private get firstUnsent(): OutboxEntry | undefined {
    const { pending } = this.around.outbox.backlog
    return pending.find(({ houseId }) => houseId === this.houseId)
  }

  rebuildView(): void {
    const { books } = this.replica
    const shown = books && replay(books, this.around.userId, this.replayed)
    this.view = shown?.books ?? null
    this.skipped = shown?.skipped ?? new Set()
    if (books) this.status = 'ready'
    this.around.onUpdate()
  }

  /** While a long outbox empties, replaying the rest after each entry would be quadratic. */
  private showStep(isShownAlready: boolean): void {
    if (isShownAlready && this.firstUnsent) this.around.onUpdate()
    else this.rebuildView()
  }

  private async loadCache(): Promise<void> {
    const cached = await this.cache.load().catch(() => null)
    if (!cached) return
    this.replica.books = cached.books
    const { backlog } = this.around.outbox
    const stillStored = cached.applied.filter((id) => backlog.get(id))
    for (const id of stillStored) this.progress.confirm(id)
    this.rebuildView()
    if (stillStored.length) this.scheduleSave()
  }

  /** Sends what is unsent, in order. Resolves to whether nothing is left. */
  readonly send = singleFlight(async (): Promise<boolean> => {
    await this.loaded
    this.resend.clear()
    while (!this.isStopped) {
      const entry = this.firstUnsent
      if (!entry) return true
      if (this.around.held.has(entry.id)) return false
      const knownSeq = this.replica.books?.seq ?? 0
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
      else this.accept(entry, result.change, knownSeq)
    }
    return false
  })

  /** Sends, unless a failure is still being waited out. */
  sendWhenDue(): void {
    if (!this.resend.isSet) void this.send()
  }

  private accept({ id }: OutboxEntry, change: Change, knownSeq: number): void {
    if (this.progress.isConfirmed(id)) return
    this.progress.answer(id, { wasKnown: change.seq <= knownSeq })
    this.replica.offer([change])
    if (this.progress.isConfirmed(id)) return
    this.around.onUpdate()
    void this.catchUp()
  }

  private async refuse({ id }: OutboxEntry, refusal: Problem): Promise<void> {
    const { outbox } = this.around
    const entry = outbox.backlog.get(id)
    if (!entry || !this.isReplayed(entry)) return
    const dependants = dependantsOf(this.replayed, entry).map((dependant) => ({
      ...dependant,
      refusal: problem('depends_on_refused'),
    }))
    const refused = [...dependants, { ...entry, refusal }]
    // Dependants first: cut short, their cause is only sent and refused again.
    const stored = outbox.put(...refused)
    this.showStep(refused.every((one) => this.skipped.has(one.id)))
    await stored.catch(() => {})
    void this.catchUp()
  }

  /** The reply to an online command. It resolves once the cache holds it, if it can. */
  async receiveOwn(change: Change): Promise<void> {
    this.awaited.answer(change)
    this.replica.offer([change])
    if (this.awaited.has(change.commandId)) await this.catchUp()
    await this.save().catch(() => {})
  }

  /** A change from the socket. */
  receive(change: Change): Promise<void> {
    return this.catchUpUnless(() => this.replica.offer([change]))
  }

  checkHead({ seq, mark }: Head): Promise<void> {
    return this.catchUpUnless(() => {
      const { books } = this.replica
      return books?.seq === seq && books.mark === mark
    })
  }

  /** A catch-up that is under way may close the gap, which saves a request. */
  private async catchUpUnless(isInStep: () => boolean): Promise<void> {
    await this.loaded
    if (isInStep()) return
    await this.catchUp.landed()
    if (!isInStep()) await this.catchUp()
  }

  readonly catchUp = singleFlight(async (): Promise<void> => {
    await this.loaded
    if (this.isStopped) return
    this.refetch.clear()
    const answeredBefore = this.progress.answered
    const awaitedBefore = this.awaited.answered
    const failure = await this.replica.catchUp().catch(problemOf)
    if (this.isStopped) return
    if (failure?.code === 'house_not_found') return this.leave()
    if (failure) {
      if (this.status === 'loading') this.status = 'unreachable'
      this.refetch.fail()
    } else {
      this.refetch.reset()
      this.settle(answeredBefore)
      const dropped = this.view && this.awaited.giveUp(awaitedBefore, this.view)
      if (dropped) this.around.onDropped(this.houseId, dropped).catch(() => {})
    }
    this.around.onReachable(!failure)
    this.around.onUpdate()
  })

  /**
   * Answered entries that a whole catch-up did not bring were either in the
   * books already, or may be lost with a restored backup and must go again.
   */
  private settle(answeredBefore: [string, Answer][]): void {
    const unseen = answeredBefore.filter(
      ([id, answer]) => this.progress.answerTo(id) === answer,
    )
    if (!unseen.length) return
    for (const [id, { wasKnown }] of unseen) {
      if (wasKnown) this.progress.confirm(id)
      else this.progress.forget([id])
    }
    this.rebuildView()
    this.scheduleSave()
    this.sendWhenDue()
  }

  private confirm(changes: Change[]): void {
    const { backlog } = this.around.outbox
    let isShownAlready = true
    for (const { commandId: id } of changes) {
      isShownAlready &&=
        backlog.all.find((entry) => this.isReplayed(entry))?.id === id &&
        !this.skipped.has(id)
      if (backlog.get(id)) this.progress.confirm(id)
      this.awaited.arrived(id)
    }
    this.scheduleSave()
    this.showStep(isShownAlready)
  }

  private startOver(lost: Books | null): void {
    this.progress.forget(this.progress.takenIds)
    this.confirmLateArrivals()
    this.rebuildView()
    if (lost && this.view) {
      const dropped = findDropped(lost, this.view)
      // Until the loss is stored, the old cache is all that remembers it.
      const stored = this.around.onDropped(this.houseId, dropped)
      this.cache.clear(stored).catch(() => {})
    }
    this.saveSoon.set(0)
    this.sendWhenDue()
  }

  /** A late copy of a refused request can get through, and fresh books name no commands. */
  private confirmLateArrivals(): void {
    const { books } = this.replica
    const { outbox, userId } = this.around
    for (const entry of outbox.backlog.all) {
      const isRefusedHere = entry.refusal && entry.houseId === this.houseId
      if (isRefusedHere && books && isAddedAlready(books, userId, entry))
        this.progress.confirm(entry.id)
    }
  }

  /** The user is no longer in the house, so nothing of it stays on the phone. */
  private async leave(): Promise<void> {
    this.replica.books = null
    this.status = 'gone'
    this.awaited.clear()
    this.saveSoon.clear()
    const retired = this.retire(this.progress.takenIds)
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
    if (this.saveSoon.isSet || this.isStopped) return
    const members = Object.keys(this.replica.books?.members ?? {}).length
    const delay = Math.max(SAVE_DELAY_MS, members * SAVE_DELAY_PER_MEMBER_MS)
    this.saveSoon.set(Math.min(delay, LONGEST_SAVE_DELAY_MS))
  }

  /** Stores the confirmed books, then lets go of the entries that they hold. */
  async save(): Promise<void> {
    this.saveSoon.clear()
    const { books } = this.replica
    if (!books || this.isStopped) return
    const applied = this.progress.confirmedIds
    await this.cache.save(books, applied)
    await this.retire(applied.filter((id) => this.progress.isConfirmed(id)))
  }

  private retire(ids: string[]): Promise<void> {
    const removed = this.around.outbox.remove(ids)
    this.progress.forget(ids)
    return removed
  }

  /** Resolves once no write to the cache is under way. */
  async stop({ forget }: { forget: boolean }): Promise<void> {
    this.isStopped = true
    for (const timer of [this.resend, this.refetch, this.saveSoon])
      timer.clear()
    if (!forget) return
    await this.retire(this.progress.confirmedIds)
    await this.cache.clear()
  }
}
