import { Kysely, PostgresDialect } from 'kysely'
import type pg from 'pg'
import { StartupError, messageOf } from '../../startupError'
import { migrate } from '../migrate'
import type { Db, Schema } from '../schema'
import type { Store } from '../store'
import { PostgresPeers } from './peers'
import { clientConfig, createPool, impatient } from './pool'

const connect = (config: pg.ClientConfig): Db =>
  new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: createPool(config) }),
  })

export const openPostgres = async (url: string): Promise<Store> => {
  // With no time limit: a migration may be long, or wait for another process's.
  const migrating = connect(clientConfig(url))
  try {
    await migrate(migrating)
  } catch (error) {
    if (error instanceof StartupError) throw error
    throw new StartupError(
      `Cannot use PostgreSQL (DATABASE_URL): ${messageOf(error)}`,
      { cause: error },
    )
  } finally {
    await migrating.destroy()
  }

  const config = impatient(clientConfig(url))
  const db = connect(config)
  const peers = new PostgresPeers(db, config)
  await peers.connect()
  return {
    db,
    peers,
    close: async () => {
      await peers.close()
      await db.destroy()
    },
  }
}
