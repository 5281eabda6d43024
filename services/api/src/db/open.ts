import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely'
import { StartupError, codeOf, messageOf } from '../startupError'
import { migrate } from './migrate'
import type { Db, Schema } from './schema'

export interface Store {
  db: Db
  close(): Promise<void>
}

/** SQLite can roll back a failed migration, though Kysely assumes it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter()
  }
}

/** The system drops this lock with the process, so a crash leaves none behind. */
const lockFolder = (dataDir: string): Sqlite.Database => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 500 })
  try {
    return lock.exec('begin exclusive')
  } catch (error) {
    lock.close()
    if (codeOf(error) !== 'SQLITE_BUSY') throw error
    throw new StartupError(
      `Another server is already using ${dataDir}. Stop it, or set another DATA_DIR.`,
    )
  }
}

/** Opens and migrates the database in `dataDir`, or with null one in memory. */
export const openStore = async (dataDir: string | null): Promise<Store> => {
  let lock: Sqlite.Database | undefined
  let database: Sqlite.Database | undefined
  try {
    if (dataDir !== null) lock = lockFolder(dataDir)
    database = new Sqlite(
      dataDir === null ? ':memory:' : join(dataDir, 'mess.sqlite'),
    )
    database.pragma('journal_mode = WAL')
    database.pragma('synchronous = FULL')
    database.pragma('foreign_keys = ON')
    const db = new Kysely<Schema>({
      dialect: new TransactionalDialect({ database }),
    })
    await migrate(db)
    return {
      db,
      close: async () => {
        await db.destroy()
        lock?.close()
      },
    }
  } catch (error) {
    database?.close()
    lock?.close()
    if (error instanceof StartupError) throw error
    throw new StartupError(
      `Cannot use the data folder ${dataDir} (DATA_DIR): ${messageOf(error)}`,
      { cause: error },
    )
  }
}
