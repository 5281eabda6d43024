import type { Change } from '@mess/shared/api/protocol'
import type { News, Store } from '../db/store'
import { Room, type Listener } from './room'

/** Who is connected to this process, and which houses each of them hears. */
export class Rooms {
  private readonly listeners = new Map<Listener, Set<string>>()
  private readonly rooms = new Map<string, Room>()

  constructor(private readonly store: Pick<Store, 'db' | 'peers'>) {
    store.peers?.listen({
      onNews: (news) => this.hear(news),
      onResume: () => {
        for (const listener of this.listeners.keys()) listener.recheck()
      },
    })
  }

  connect(listener: Listener): void {
    this.listeners.set(listener, new Set())
  }

  /** Seats a listener who was a member at `seq`, to hear all that follows. */
  join(listener: Listener, houseId: string, seq: number): void {
    if (!this.listeners.get(listener)?.add(houseId)) return
    const room = this.rooms.get(houseId) ?? new Room(this.store.db, houseId)
    this.rooms.set(houseId, room)
    if (room.seats.has(listener)) return room.reach(seq)
    room.seats.set(listener, seq)
    room.catchUp()
  }

  housesOf(listener: Listener): string[] {
    return [...(this.listeners.get(listener) ?? [])]
  }

  disconnect(listener: Listener): void {
    for (const houseId of this.housesOf(listener)) {
      const seats = this.rooms.get(houseId)?.seats
      seats?.delete(listener)
      if (!seats?.size) this.rooms.delete(houseId)
    }
    this.listeners.delete(listener)
  }

  /** Tells each house of its committed changes, here and on other processes. */
  publish(changes: Map<string, Change[]>): void {
    const heads = [...changes].map(([houseId, own]): [string, number] => {
      const { seq } = own.at(-1) as Change
      this.rooms.get(houseId)?.reach(seq, own)
      return [houseId, seq]
    })
    if (heads.length) this.store.peers?.tell({ type: 'changed', heads })
  }

  endSession(tokenHash: string): void {
    const news: News = { type: 'signedOut', tokenHash }
    this.hear(news)
    this.store.peers?.tell(news)
  }

  private hear(news: News): void {
    if (news.type === 'changed') {
      for (const [id, seq] of news.heads) this.rooms.get(id)?.reach(seq)
      return
    }
    for (const listener of this.listeners.keys()) {
      if (listener.tokenHash === news.tokenHash)
        listener.dismiss('unauthenticated')
    }
  }
}
