import { existsSync } from 'node:fs'
import { copyFile, rename, rm } from 'node:fs/promises'
import Sqlite from 'better-sqlite3'
import { StartupError, messageOf } from '../../startupError'
import { migrationState } from '../migrate'
import { backupPath, copyDatabase } from './backups'
import { connect } from './connect'
import { databaseFile, lockFolder } from './folder'

// The `backup` and `restore` commands.

const reading = async (
  file: string,
  failure: string,
  use: (database: Sqlite.Database) => Promise<void>,
): Promise<void> => {
  if (!existsSync(file)) throw new StartupError(`There is no file ${file}.`)
  let database: Sqlite.Database | undefined
  try {
    database = new Sqlite(file, { readonly: true })
    await use(database)
  } catch (error) {
    throw new StartupError(`${failure}: ${messageOf(error)}`, { cause: error })
  } finally {
    database?.close()
  }
}

/** Safe beside a running server. Resolves to the file that it wrote. */
export const backUp = async (
  dataDir: string,
  target?: string,
): Promise<string> => {
  if (target && existsSync(target))
    throw new StartupError(`${target} exists already. Choose another name.`)
  let file = target
  await reading(databaseFile(dataDir), 'No backup was made', async (live) => {
    file ??= await backupPath(dataDir, 'manual')
    await copyDatabase(live, file)
  })
  return file as string
}

const checkBackup = async (database: Sqlite.Database): Promise<void> => {
  if (database.pragma('integrity_check', { simple: true }) !== 'ok')
    throw new Error('the file is damaged.')
  if ((await migrationState(connect(database))) === 'empty')
    throw new Error('the file is not a Meal Manager backup.')
}

/** What is too damaged to open is kept as its raw files. */
const setAside = async (dataDir: string): Promise<string | null> => {
  const live = databaseFile(dataDir)
  if (!existsSync(live)) return null
  const kept = await backupPath(dataDir, 'before-restore')
  await backUp(dataDir, kept).catch(async () => {
    await copyFile(live, kept)
    if (existsSync(`${live}-wal`)) await copyFile(`${live}-wal`, `${kept}-wal`)
  })
  return kept
}

/** Replaces the database. Resolves to where the replaced one was kept. */
export const restore = async (
  dataDir: string,
  file: string,
): Promise<string | null> => {
  const unlock = lockFolder(dataDir)
  const live = databaseFile(dataDir)
  const incoming = `${live}.incoming`
  try {
    await reading(file, 'Nothing was restored', async (backup) => {
      await checkBackup(backup)
      await copyDatabase(backup, incoming)
    })
    const kept = await setAside(dataDir)
    for (const suffix of ['-wal', '-shm'])
      await rm(live + suffix, { force: true })
    await rename(incoming, live)
    return kept
  } finally {
    await rm(incoming, { force: true })
    unlock()
  }
}
