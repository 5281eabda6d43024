import type { Client } from '../api/client'
import type { ServerMessage, Session } from '../api/protocol'
import type { Call } from '../commands/define'
import { Refusal } from '../commands/refusal'
import type { Instant, MonthId } from '../ledger/dates'
import { Author, type Made } from './author'
import { cacheShelf } from './cache'
import type { Dropped } from './dropped'
import { HouseSync, type Surroundings } from './houseSync'
import { Live } from './live'
import { Losses } from './losses'
import { Outbox, dependantsOf, type OutboxEntry } from './outbox'
import type { Ports } from './ports'
import { ServerClock } from './serverClock'
import { ownerPrefix } from './shelf'
import { IDLE_STATE, type SyncState } from './state'

export interface SyncOptions {
  server: string
  session: Session
  client: Client
  ports: Ports
  onState(state: SyncState): void
}

const sameItems = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.length === b.length && a.every((item, i) => item === b[i])

/** Everything that one signed-in user's phone does to stay in step with one server. */
export class SyncEngine {
  state = IDLE_STATE

  private readonly around: Surroundings
  private readonly clock: ServerClock
  private readonly losses: Losses
  private readonly houses = new Map<string, HouseSync>()
  private current: { house: HouseSync; author: Author; live: Live } | null =
    null
  private isStopped = false
  /** Resolves once the stored outbox has been read. */
  readonly started: Promise<void>

  constructor(private readonly options: SyncOptions) {
    const { server, session, client, ports } = options
    const owner = ownerPrefix(server, session.user.id)
    this.around = {
      ports,
      client,
      owner,
      userId: session.user.id,
      outbox: new Outbox(ports.storage, owner),
      held: new Set(),
      onUpdate: () => this.publish(),
      onReachable: (online) => this.setOnline(online),
      onDropped: (houseId, dropped) => this.keepDropped(houseId, dropped),
    }
    this.losses = new Losses(ports.storage, owner)
    this.clock = new ServerClock(ports, server)
    client.onServerTime((time) => this.clock.observe(time))
    this.started = this.clock.load().then(() => this.resume())
  }

  /** The server's time, as near as this phone knows it. */
  now(): Instant {
    return this.clock.now()
  }

  /** Shows a house and follows it live; null shows none. Unsent entries go on regardless. */
  async open(houseId: string | null): Promise<void> {
    await this.started
    if (this.isStopped || houseId === (this.current?.house.houseId ?? null))
      return
    this.current?.author.endBurst()
    this.current?.live.close()
    this.current = houseId ? this.follow(this.house(houseId)) : null
    this.publish()
    if (!houseId) return
    await this.losses.load(houseId)
    this.publish()
  }

  private follow(house: HouseSync): NonNullable<SyncEngine['current']> {
    const { session, ports } = this.options
    const live = new Live(
      ports,
      [
        { type: 'auth', token: session.token },
        { type: 'join', houseId: house.houseId },
      ],
      {
        onMessage: (message) => this.hear(house, message),
        onDrop: () => void house.catchUp(),
      },
    )
    if (house.status === 'gone') house.status = 'loading'
    live.connect()
    void house.catchUp()
    return {
      house,
      live,
      author: new Author(this.around, house, () => this.now()),
    }
  }

  private hear(house: HouseSync, message: ServerMessage): void {
    if (message.type === 'error') return
    if (message.type === 'change') return void house.receive(message)
    void house.checkHead(message)
    if (message.type === 'joined') this.sendAll()
    this.setOnline(true)
  }

  /**
   * Makes commands in the open house. It rejects with a `Refusal` if the rules
   * refuse one, storage is full, or one that needs the server cannot reach it.
   */
  async make(...calls: Call[]): Promise<Made> {
    if (!this.current) throw new Refusal('house_not_found')
    return this.current.author.make(calls)
  }

  /** Brings a closed month into the open house's books. */
  async loadMonth(monthId: MonthId): Promise<void> {
    await this.current?.house.loadMonth(monthId)
  }

  /** For when the network returns, the app comes forward or another tab has written. */
  async wake(): Promise<void> {
    await this.started
    await this.resume()
    if (this.isStopped) return
    this.current?.live.connect()
    await this.current?.house.catchUp()
  }

  /** For when the app goes to the background, where timers may never fire. */
  async rest(): Promise<void> {
    this.current?.author.endBurst()
    await this.current?.house.save()
  }

  setOnline(online: boolean): void {
    if (online !== this.state.online) this.publish(online)
  }

  /** Sends a "Not saved" entry again, with those that were refused because of it. */
  async retry(id: string): Promise<void> {
    const { outbox, ports } = this.around
    const order = outbox.nextOrder(ports.clock.now())
    const again = this.refusedWith(id).map((entry, i) => ({
      ...entry,
      order: order + i,
      refusal: undefined,
    }))
    if (again.length)
      await outbox.put(...again).finally(() => this.refreshAll())
  }

  /** Drops a "Not saved" entry, and those that were refused because of it. */
  async discard(id: string): Promise<void> {
    const removed = this.around.outbox.remove(
      this.refusedWith(id).map((e) => e.id),
    )
    this.publish()
    await removed
  }

  async dismissDropped(): Promise<void> {
    const { houseId } = this.state
    if (!houseId) return
    const removed = this.losses.dismiss(houseId)
    this.publish()
    await removed
  }

  /** Stops for good. `forget` also clears the caches; the outbox is always kept. */
  async stop({ forget = false } = {}): Promise<void> {
    this.isStopped = true
    this.current?.author.stop()
    this.current?.live.close()
    await Promise.all(
      [...this.houses.values()].map((house) => house.stop({ forget })),
    )
    if (!forget) return
    await cacheShelf(this.options.ports.storage, this.around.owner).clear()
  }

  private refusedWith(id: string): OutboxEntry[] {
    const { notSaved } = this.state
    const root = notSaved.find((entry) => entry.id === id)
    return root ? [root, ...dependantsOf(notSaved, root)] : []
  }

  private house(houseId: string): HouseSync {
    const house =
      this.houses.get(houseId) ?? new HouseSync(this.around, houseId)
    this.houses.set(houseId, house)
    return house
  }

  private async resume(): Promise<void> {
    await this.around.outbox.reload()
    if (!this.isStopped) this.refreshAll()
  }

  private refreshAll(): void {
    for (const { houseId } of this.around.outbox.backlog.pending)
      this.house(houseId)
    for (const house of this.houses.values()) house.rebuildView()
    this.publish()
    this.sendAll()
  }

  private sendAll(): void {
    for (const house of this.houses.values()) void house.send()
  }

  private keepDropped(houseId: string, dropped: Dropped): Promise<void> {
    const stored = this.losses.add(houseId, dropped)
    this.publish()
    return stored.finally(() => this.publish())
  }

  private publish(online = this.state.online): void {
    if (this.isStopped) return
    const house = this.current?.house
    const { pending, notSaved } = this.around.outbox.backlog
    const next: SyncState = {
      houseId: house?.houseId ?? null,
      status: house?.status ?? 'loading',
      books: house?.view ?? null,
      online,
      pending,
      notSaved,
      dropped: house ? this.losses.of(house.houseId) : null,
    }
    if (sameItems(Object.values(this.state), Object.values(next))) return
    this.state = next
    this.options.onState(next)
  }
}
