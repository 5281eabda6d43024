import { randomUUID } from 'node:crypto'
import { CompiledQuery } from 'kysely'
import pg from 'pg'
import type { Db } from '../schema'
import { run } from '../statements'
import type { News, PeerListener, Peers } from '../store'

const CHANNEL = 'meal_manager'
const RETRY_MS = 500
/** A line can die without closing, and only a query finds that out. */
const PROBE_MS = 15_000

/**
 * LISTEN and NOTIFY. News only says where to look, so one that is lost delays
 * a change until the next, or until a socket's heartbeat.
 */
export class PostgresPeers implements Peers {
  private readonly self = randomUUID()
  private client: pg.Client | null = null
  private listener?: PeerListener
  private timer?: NodeJS.Timeout

  constructor(
    private readonly db: Db,
    private readonly config: pg.ClientConfig,
  ) {}

  listen(listener: PeerListener): void {
    this.listener = listener
  }

  tell(news: News): void {
    const payload = this.self + JSON.stringify(news)
    const notify = CompiledQuery.raw('select pg_notify($1, $2)', [
      CHANNEL,
      payload,
    ])
    run(this.db, [notify]).catch(() => {})
  }

  async connect(): Promise<void> {
    const client = new pg.Client(this.config)
    const drop = (): void => this.drop(client)
    this.client = client
    client.on('error', drop)
    client.on('notification', ({ payload = '' }) => this.hear(payload))
    try {
      await client.connect()
      await client.query(`listen ${CHANNEL}`)
    } catch {
      return drop()
    }
    if (this.client !== client) return
    this.timer = setInterval(() => client.query('select').catch(drop), PROBE_MS)
    this.listener?.onResume()
  }

  async close(): Promise<void> {
    const { client } = this
    this.client = null
    clearTimeout(this.timer)
    await client?.end()
  }

  private hear(payload: string): void {
    if (payload.startsWith(this.self)) return
    this.listener?.onNews(JSON.parse(payload.slice(this.self.length)) as News)
  }

  private drop(client: pg.Client): void {
    if (this.client !== client) return
    this.close().catch(() => {})
    this.timer = setTimeout(() => void this.connect(), RETRY_MS)
  }
}
