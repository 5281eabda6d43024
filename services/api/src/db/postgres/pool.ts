import type { PostgresPool, PostgresPoolClient } from 'kysely'
import pg from 'pg'
import { memoised } from '@mess/shared/ledger/books'
import { Outage } from '../outage'

const CONNECTIONS = 10
/** Shorter than a phone's 15 s, so that it is told what went wrong. */
const PATIENCE_MS = 10_000
const PREPARED_KEPT = 300
const PREPARED_CHARACTERS = 8000

export const clientConfig = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  application_name: 'meal-manager',
  connectionTimeoutMillis: PATIENCE_MS,
  keepAlive: true,
})

export const impatient = (config: pg.ClientConfig): pg.ClientConfig => ({
  ...config,
  query_timeout: PATIENCE_MS,
  // A process that hangs must not hold a house against the others.
  idle_in_transaction_session_timeout: 2 * PATIENCE_MS,
})

/** A connection's statements by their text. Each is parsed and planned once. */
const namesOn = memoised((_client: pg.PoolClient) => new Map<string, string>())

/** What a prepared statement answers once another process has migrated. */
const STALE_PLAN = '0A000'

/** Anything but the database's answer to this one statement. */
const isConnectionFault = (error: unknown): boolean =>
  !(error instanceof pg.DatabaseError) ||
  error.severity !== 'ERROR' ||
  error.code === STALE_PLAN

/** Statements that are sent in one turn leave in one packet. */
const gatherWrites = ({ connection: { stream } }: pg.PoolClient): void => {
  stream.cork()
  queueMicrotask(() => stream.uncork())
}

const guarded = (client: pg.PoolClient): PostgresPoolClient => {
  const names = namesOn(client)
  let outage: Outage | undefined
  const query = async (text: string, values: unknown[]): Promise<unknown> => {
    if (outage) throw outage
    if (text.length <= PREPARED_CHARACTERS && !names.has(text))
      names.set(text, `s${names.size}`)
    gatherWrites(client)
    try {
      return await client.query({ name: names.get(text), text, values })
    } catch (error) {
      if (!isConnectionFault(error)) throw error
      throw (outage = new Outage(error))
    }
  }
  return {
    query: query as PostgresPoolClient['query'],
    // Closing a connection is what frees its statements in the database.
    release: (discard?: boolean) =>
      client.release(outage ?? (discard || names.size > PREPARED_KEPT)),
  }
}

/** A pool that prepares statements, and never reuses a connection that failed. */
export const createPool = (config: pg.ClientConfig): PostgresPool => {
  const pool = new pg.Pool({ ...config, max: CONNECTIONS, pipeline: true })
  // A lost connection fails its next query; unheard, it would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  return {
    connect: () =>
      pool
        .connect()
        .then(guarded, (error) => Promise.reject(new Outage(error))),
    end: () => pool.end(),
  }
}
