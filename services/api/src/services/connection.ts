import type { WebSocket } from '@fastify/websocket'
import * as z from 'zod'
import {
  HEARTBEAT_MS,
  type ClientMessage,
  type ServerMessage,
} from '@mess/shared/api/protocol'
import {
  Refusal,
  problem,
  refusalOfZod,
  type Problem,
} from '@mess/shared/commands/refusal'
import { anyHouseId, booksFor } from './membership'
import type { Listener } from './room'
import type { Services } from './services'
import { authenticate } from './sessions'

const POLICY_VIOLATION = 1008
/** A phone this far behind is cut off; it catches up when it reconnects. */
const MAX_UNSENT_BYTES = 16 * 1_048_576

const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('join'), houseId: anyHouseId }),
])

const parse = (text: string): ClientMessage => {
  try {
    return clientMessage.parse(JSON.parse(text))
  } catch (error) {
    if (error instanceof z.ZodError) throw refusalOfZod(error)
    throw new Refusal('invalid_input', { field: 'message', cause: 'Not JSON' })
  }
}

/** One phone's socket, from its greeting to its close. */
export class Connection {
  private signedIn?: { listener: Listener; token: string }
  private queue: Promise<void> = Promise.resolve()
  private isAnswering = true
  private readonly heartbeat = setInterval(
    () => this.enqueue(() => this.beat()),
    HEARTBEAT_MS,
  )

  constructor(
    private readonly services: Services,
    private readonly socket: WebSocket,
    private readonly onFault: (error: unknown) => void,
  ) {}

  listen(): void {
    this.socket.on('message', (data) =>
      this.enqueue(() => this.receive(parse(String(data)))),
    )
    this.socket.on('pong', () => {
      this.isAnswering = true
    })
    this.socket.on('close', () => this.release())
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN
  }

  /** One step at a time, since a phone sends `join` without waiting on `auth`. */
  private enqueue(step: () => Promise<void>): void {
    this.queue = this.queue
      .then(() => (this.isOpen ? step() : undefined))
      .catch((error: unknown) => {
        if (error instanceof Refusal) return this.dismiss(error.problem)
        if (this.isOpen) this.onFault(error)
        this.dismiss(problem('server_error'))
      })
  }

  private async receive(message: ClientMessage): Promise<void> {
    if (message.type === 'auth') return this.signIn(message.token)
    if (!this.signedIn) throw new Refusal('unauthenticated')
    await this.announce('joined', this.signedIn.listener, message.houseId)
  }

  private async signIn(token: string): Promise<void> {
    const { db, rooms } = this.services
    const { user, tokenHash } = await authenticate(db, token)
    if (!this.isOpen) return
    if (this.signedIn) rooms.disconnect(this.signedIn.listener)
    const listener: Listener = {
      userId: user.id,
      tokenHash,
      send: (text) => this.sendText(text),
      dismiss: (code) => this.dismiss(problem(code)),
      recheck: () => this.enqueue(() => this.recheck()),
    }
    rooms.connect(listener)
    this.signedIn = { listener, token }
    // A sign-out just before it was connected would have passed it by.
    await this.recheck()
  }

  private async announce(
    type: 'joined' | 'head',
    listener: Listener,
    houseId: string,
  ): Promise<void> {
    const { userId } = listener
    const { seq, mark } = await booksFor(this.services, { userId, houseId })
    this.send({ type, houseId, seq, mark })
    this.services.rooms.join(listener, houseId, seq)
  }

  private async beat(): Promise<void> {
    if (!this.isAnswering) return this.socket.terminate()
    this.isAnswering = false
    this.socket.ping()
    await this.recheck()
  }

  private async recheck(): Promise<void> {
    if (!this.signedIn) throw new Refusal('unauthenticated')
    const { listener, token } = this.signedIn
    await authenticate(this.services.db, token)
    for (const houseId of this.services.rooms.housesOf(listener)) {
      await this.announce('head', listener, houseId)
    }
  }

  private send(message: ServerMessage): void {
    this.sendText(JSON.stringify(message))
  }

  private sendText(text: string): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate()
    else if (this.isOpen) this.socket.send(text)
  }

  private dismiss({ code, detail }: Problem): void {
    this.send({ type: 'error', code, detail })
    this.socket.close(POLICY_VIOLATION, code)
    this.release()
  }

  private release(): void {
    clearInterval(this.heartbeat)
    if (this.signedIn) this.services.rooms.disconnect(this.signedIn.listener)
  }
}
