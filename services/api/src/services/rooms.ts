import type { Change, ServerMessage } from '@mess/shared/api/protocol'
import type { ErrorCode } from '@mess/shared/commands/refusal'

export interface Listener {
  userId: string
  tokenHash: string
  send(text: string): void
  /** Says why, and closes the connection. */
  dismiss(code: ErrorCode): void
}

/** Who is connected, and which houses' changes each of them hears. */
export class Rooms {
  private readonly listeners = new Map<Listener, Set<string>>()
  private readonly rooms = new Map<string, Set<Listener>>()

  connect(listener: Listener): void {
    this.listeners.set(listener, new Set())
  }

  join(listener: Listener, houseId: string): void {
    if (!this.listeners.get(listener)?.add(houseId)) return
    this.rooms.set(
      houseId,
      (this.rooms.get(houseId) ?? new Set()).add(listener),
    )
  }

  housesOf(listener: Listener): string[] {
    return [...(this.listeners.get(listener) ?? [])]
  }

  disconnect(listener: Listener): void {
    for (const houseId of this.housesOf(listener)) {
      const room = this.rooms.get(houseId)
      room?.delete(listener)
      if (!room?.size) this.rooms.delete(houseId)
    }
    this.listeners.delete(listener)
  }

  /** Tells a house of a committed change, and shuts out anyone it removed. */
  publish(houseId: string, change: Change): void {
    const room = this.rooms.get(houseId)
    if (!room) return
    const gone = new Set(
      change.rows.members
        ?.filter(({ active }) => !active)
        .map(({ userId }) => userId),
    )
    const message: ServerMessage = { type: 'change', houseId, ...change }
    const text = JSON.stringify(message)
    for (const listener of room) {
      if (gone.has(listener.userId)) listener.dismiss('house_not_found')
      else listener.send(text)
    }
  }

  endSession(tokenHash: string): void {
    for (const listener of this.listeners.keys()) {
      if (listener.tokenHash === tokenHash) listener.dismiss('unauthenticated')
    }
  }
}
