import type { PostgresPool, PostgresPoolClient } from 'kysely'
import pg from 'pg'
import { Outage } from '../outage'

const CONNECTIONS = 10
/** Shorter than a phone's 15 s, so that it is told what went wrong. */
const PATIENCE_MS = 10_000
const PREPARED_KEPT = 500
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

const names = new Map<string, string>()

/** A named statement is parsed and planned once on each connection. */
const nameOf = (text: string): string | undefined => {
  const hasRoom =
    names.size < PREPARED_KEPT && text.length <= PREPARED_CHARACTERS
  if (hasRoom && !names.has(text)) names.set(text, `s${names.size}`)
  return names.get(text)
}

/** Anything but the database's answer to this one statement. */
const isConnectionFault = (error: unknown): boolean =>
  !(error instanceof pg.DatabaseError) || error.severity !== 'ERROR'

const guarded = (client: pg.PoolClient): PostgresPoolClient => {
  let outage: Outage | undefined
  const query = async (text: string, values: unknown[]): Promise<unknown> => {
    if (outage) throw outage
    try {
      return await client.query({ name: nameOf(text), text, values })
    } catch (error) {
      if (!isConnectionFault(error)) throw error
      throw (outage = new Outage(error))
    }
  }
  return {
    query: query as PostgresPoolClient['query'],
    release: (discard?: boolean) => client.release(outage ?? discard),
  }
}

/** A pool that prepares statements, and never reuses a connection that failed. */
export const createPool = (config: pg.ClientConfig): PostgresPool => {
  const pool = new pg.Pool({ ...config, max: CONNECTIONS })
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
