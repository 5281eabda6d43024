import { sendCommand, type Envelope } from '../api/commands'
import { isTransient } from '../api/client'
import type { Call } from '../commands/define'
import { Refusal } from '../commands/refusal'
import { checkedCall, commandOf } from '../commands/registry'
import type { Books } from '../ledger/books'
import type { Instant } from '../ledger/dates'
import { idsOf } from './backlog'
import { problemOf, type HouseSync, type Surroundings } from './houseSync'
import { OUTBOX_FORMAT, type OutboxEntry } from './outbox'
import { foresee } from './replay'
import { Timer } from './timers'

/** How long a tap waits for the next tap on the same cell before it is sent. */
export const BURST_MS = 900

/** After this long, the same online command is a new wish and not a second try. */
const SECOND_TRY_MS = 120_000

/** A write that was made. `undo` is null where it cannot be taken back. */
export interface Made {
  undo: (() => Promise<void>) | null
}

interface Burst {
  id: string
  key: string
  before: Books
}

/** Makes the user's commands in one house. */
export class Author {
  private burst: Burst | null = null
  private readonly burstEnd: Timer
  /** The last online command if it had no answer, so a second try repeats its key. */
  private unanswered: { text: string; id: string; at: number } | null = null
  /** Writes to storage that are under way. */
  private storing: Promise<unknown> = Promise.resolve()

  constructor(
    private readonly around: Surroundings,
    private readonly house: HouseSync,
    private readonly now: () => Instant,
  ) {
    this.burstEnd = new Timer(around.ports.clock, () => this.endBurst())
  }

  /** Resolves once every call is safe: stored here, or taken by the server. */
  async make(calls: readonly Call[]): Promise<Made> {
    const checked = calls.map(checkedCall)
    const undos = checked.every(({ name }) => commandOf(name).offline)
      ? await this.enqueue(checked)
      : await this.perform(checked)
    const canUndo =
      checked.length > 0 && checked.every(({ name }) => commandOf(name).undo)
    const undo = async (): Promise<void> => {
      await this.make(undos.flatMap((callsToUndo) => callsToUndo()).reverse())
    }
    return { undo: canUndo ? undo : null }
  }

  private get books(): Books {
    if (!this.house.view) throw new Refusal('unreachable')
    return this.house.view
  }

  private envelope(call: Call, id = this.around.ports.newId()): Envelope {
    return { ...call, id, houseId: this.house.houseId, madeAt: this.now() }
  }

  private undoOf({ id, name, input }: Envelope, before: Books): () => Call[] {
    return () =>
      commandOf(name).undo?.(input, before, {
        books: this.books,
        now: this.now(),
        commandId: id,
      }) ?? []
  }

  private entryFor(
    call: Call,
    order: number,
    madeWith: OutboxEntry[],
  ): OutboxEntry {
    const used = idsOf(call, 'uses')
    const after = [
      ...this.around.outbox.backlog
        .writersOf(used)
        .filter((other) => this.house.isReplayed(other)),
      ...madeWith.filter((other) =>
        idsOf(other, 'writes').some((id) => used.includes(id)),
      ),
    ].map(({ id }) => id)
    return { ...this.envelope(call), format: OUTBOX_FORMAT, order, after }
  }

  /** Checks all of the calls before it keeps any, and shows them at once. */
  private async enqueue(calls: Call[]): Promise<(() => Call[])[]> {
    const { outbox, held, userId, ports } = this.around
    const [first, ...others] = calls
    if (!first) return []
    const key = others.length
      ? undefined
      : commandOf(first.name).burstKey?.(first.input)
    const absorbed =
      key !== undefined && this.burst?.key === key ? this.burst : null
    const firstBefore = absorbed?.before ?? this.books

    const order = outbox.nextOrder(ports.clock.now())
    const entries: OutboxEntry[] = []
    const undos: (() => Call[])[] = []
    let { books } = this
    for (const [i, call] of calls.entries()) {
      const entry = this.entryFor(call, order + i, entries)
      undos.push(this.undoOf(entry, i ? books : firstBefore))
      books = foresee(books, userId, entry)
      entries.push(entry)
    }

    const ids = entries.map(({ id }) => id)
    if (!absorbed) this.endBurst()
    for (const id of ids) held.add(id)
    if (key !== undefined) {
      this.burst = { id: ids[0] as string, key, before: firstBefore }
      this.burstEnd.set(BURST_MS)
    }
    const stored = outbox.put(...entries)
    this.house.view = books
    this.around.onUpdate()
    const settled = this.afterStoring(
      stored,
      ids,
      absorbed?.id,
      key !== undefined,
    )
    this.storing = settled.catch(() => {})
    await settled
    return undos
  }

  private async afterStoring(
    stored: Promise<void>,
    ids: string[],
    absorbedId: string | undefined,
    isBurst: boolean,
  ): Promise<void> {
    const { outbox } = this.around
    try {
      await stored
      if (absorbedId) outbox.remove([absorbedId]).catch(() => {})
    } catch (error) {
      outbox.remove(ids).catch(() => {})
      this.house.rebuildView()
      throw error
    } finally {
      this.release([
        ...(isBurst ? [] : ids),
        ...(absorbedId ? [absorbedId] : []),
      ])
    }
  }

  private release(ids: string[]): void {
    for (const id of ids) this.around.held.delete(id)
    if (!ids.length) return
    this.around.onUpdate()
    this.house.sendWhenDue()
  }

  /** Lets the last tap go, once it is stored. */
  endBurst(): void {
    const id = this.burst?.id
    this.burst = null
    this.burstEnd.clear()
    if (id) this.storing = this.storing.then(() => this.release([id]))
  }

  /** Online commands go straight to the server, after everything made before them. */
  private async perform(calls: Call[]): Promise<(() => Call[])[]> {
    this.endBurst()
    await this.storing
    if (!(await this.house.send())) throw new Refusal('unreachable')
    const undos: (() => Call[])[] = []
    for (const call of calls) {
      const text = JSON.stringify(call)
      const at = this.around.ports.clock.now()
      const last = this.unanswered
      const isSecondTry = last?.text === text && at - last.at < SECOND_TRY_MS
      const envelope = this.envelope(call, isSecondTry ? last.id : undefined)
      undos.push(this.undoOf(envelope, this.books))
      this.unanswered = { text, id: envelope.id, at }
      if (!isSecondTry) this.house.awaited.sent(envelope.id)
      const result = await sendCommand(this.around.client, envelope).catch(
        problemOf,
      )
      const isAnswered = !('status' in result && isTransient(result))
      if (isAnswered) this.unanswered = null
      this.around.onReachable(isAnswered)
      if ('status' in result) {
        void this.house.catchUp()
        throw new Refusal(result)
      }
      await this.house.receiveOwn(result.change)
    }
    return undos
  }

  stop(): void {
    this.burstEnd.clear()
  }
}
