import Sqlite from 'better-sqlite3'
import { migrate, migrationState } from '../migrate'
import type { Store } from '../store'
import { keepCopy, keepDailyCopies } from './backups'
import { connect } from './connect'
import { databaseFile, folderError, lockFolder } from './folder'

const configure = (database: Sqlite.Database): void => {
  database.pragma('journal_mode = WAL')
  // In WAL mode the default would answer before a commit is on disk.
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
}

export const openInMemory = async (): Promise<Store> => {
  const database = new Sqlite(':memory:')
  configure(database)
  const db = connect(database)
  await migrate(db)
  return { db, close: () => db.destroy() }
}

export const openFolder = async (dataDir: string): Promise<Store> => {
  const unlock = lockFolder(dataDir)
  let database: Sqlite.Database | undefined
  try {
    database = new Sqlite(databaseFile(dataDir))
    const db = connect(database)
    const state = await migrationState(db)
    if (state === 'older') await keepCopy(database, dataDir, 'before-upgrade')
    configure(database)
    await migrate(db)
    const stopCopying = keepDailyCopies(database, dataDir)
    return {
      db,
      close: async () => {
        await stopCopying()
        await db.destroy()
        unlock()
      },
    }
  } catch (error) {
    database?.close()
    unlock()
    throw folderError(dataDir, error)
  }
}
