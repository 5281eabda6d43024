import {
  HEARTBEAT_MS,
  type ClientMessage,
  type ServerMessage,
} from '../api/protocol'
import type { Ports, Socket } from './ports'
import { Backoff, Timer } from './timers'

const SILENCE_MS = HEARTBEAT_MS * 2.5

export interface LiveListener {
  onMessage(message: ServerMessage): void
  /** The socket closed or would not open, so changes may be going by unseen. */
  onDrop(): void
}

const parse = (text: string): ServerMessage | null => {
  try {
    return JSON.parse(text) as ServerMessage
  } catch {
    return null
  }
}

/** Keeps a socket in one house's room. It is a hint: nothing relies on it alone. */
export class Live {
  private socket: Socket | null = null
  private readonly backoff: Backoff
  private readonly silence: Timer

  constructor(
    private readonly ports: Ports,
    private readonly greeting: ClientMessage[],
    private readonly listener: LiveListener,
  ) {
    this.backoff = new Backoff(ports, () => this.connect())
    this.silence = new Timer(ports.clock, () => this.drop())
  }

  connect(): void {
    if (this.socket) return
    this.backoff.clear()
    this.silence.set(SILENCE_MS)
    const whileCurrent =
      <Args extends unknown[]>(handle: (...args: Args) => void) =>
      (...args: Args): void => {
        if (this.socket === socket) handle(...args)
      }
    const socket = this.ports.openSocket({
      onOpen: whileCurrent(() => {
        for (const message of this.greeting)
          socket.send(JSON.stringify(message))
      }),
      onMessage: whileCurrent((text) => this.receive(parse(text))),
      onClose: whileCurrent(() => this.drop()),
    })
    this.socket = socket
  }

  close(): void {
    const { socket } = this
    this.socket = null
    socket?.close()
    this.silence.clear()
    this.backoff.clear()
  }

  private receive(message: ServerMessage | null): void {
    if (!message) return this.drop()
    this.silence.set(SILENCE_MS)
    if (message.type === 'joined') this.backoff.reset()
    this.listener.onMessage(message)
  }

  private drop(): void {
    this.close()
    this.backoff.fail()
    this.listener.onDrop()
  }
}
