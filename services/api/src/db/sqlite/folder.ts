import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { StartupError, codeOf, messageOf } from '../../startupError'

export const databaseFile = (dataDir: string): string =>
  join(dataDir, 'mess.sqlite')

export const folderError = (dataDir: string, error: unknown): StartupError =>
  error instanceof StartupError
    ? error
    : new StartupError(
        `Cannot use the data folder ${dataDir} (DATA_DIR): ${messageOf(error)}`,
        { cause: error },
      )

/**
 * Keeps other processes out until the result is called. The system drops this
 * lock with the process, so a crash leaves none behind.
 */
export const lockFolder = (dataDir: string): (() => void) => {
  let lock: Sqlite.Database | undefined
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 500 })
    lock.exec('begin exclusive')
    return () => void lock?.close()
  } catch (error) {
    lock?.close()
    if (codeOf(error) !== 'SQLITE_BUSY') throw folderError(dataDir, error)
    throw new StartupError(
      `Another server is already using ${dataDir}. Stop it, or set another DATA_DIR.`,
    )
  }
}
