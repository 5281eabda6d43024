import { toInstant, type Instant } from '../ledger/dates'
import type { Ports } from './ports'
import { Shelf } from './shelf'

interface Reading {
  offset: number
  serverTime: number
}

/** A reading is stored again when it has moved by more than these. */
const OFFSET_DRIFT_MS = 2000
const READING_AGE_MS = 600_000

/** The phone's clock, corrected by the server's. */
export class ServerClock {
  private reading: Reading = { offset: 0, serverTime: 0 }
  private stored = this.reading
  private readonly shelf: Shelf

  constructor(
    private readonly ports: Ports,
    server: string,
  ) {
    this.shelf = new Shelf(ports.storage, `clock|${server}|`)
  }

  async load(): Promise<void> {
    const [stored] = await this.shelf.read<Reading>('reading')
    if (stored && !this.reading.serverTime) this.reading = this.stored = stored
  }

  observe(serverTime: number): void {
    this.reading = { offset: serverTime - this.ports.clock.now(), serverTime }
    const hasMoved =
      Math.abs(this.reading.offset - this.stored.offset) > OFFSET_DRIFT_MS ||
      Math.abs(serverTime - this.stored.serverTime) > READING_AGE_MS
    if (!hasMoved) return
    this.stored = this.reading
    this.shelf.write(['reading', JSON.stringify(this.reading)]).catch(() => {})
  }

  /** Never before the server's last word, as a clock reset by a flat battery would be. */
  now(): Instant {
    const { offset, serverTime } = this.reading
    return toInstant(Math.max(this.ports.clock.now() + offset, serverTime))
  }
}
