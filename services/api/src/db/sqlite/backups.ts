import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { messageOf } from '../../startupError'

const DAILY_KEPT = 7
const CHECK_EVERY_MS = 3_600_000

type Occasion = 'daily' | 'manual' | 'before-upgrade' | 'before-restore'

const backupFolder = (dataDir: string): string => join(dataDir, 'backups')

/** A new file's place among the backups. Names of one occasion sort by age. */
export const backupPath = async (
  dataDir: string,
  occasion: Occasion,
): Promise<string> => {
  const folder = backupFolder(dataDir)
  await mkdir(folder, { recursive: true, mode: 0o700 })
  const stamp = new Date().toISOString().replace(/[:.]/g, '')
  return join(folder, `${occasion}-${stamp}.sqlite`)
}

/** SQLite's online backup. A file by the final name is always a whole one. */
export const copyDatabase = async (
  database: Sqlite.Database,
  file: string,
): Promise<void> => {
  const draft = `${file}.part`
  try {
    await writeFile(draft, '', { mode: 0o600 })
    await database.backup(draft)
    // Out of WAL mode, so that reading the copy leaves no files beside it.
    new Sqlite(draft).exec('pragma journal_mode = DELETE').close()
    const written = await open(draft, 'r+')
    await written.sync().finally(() => written.close())
    await rename(draft, file)
  } finally {
    await rm(draft, { force: true })
  }
}

export const keepCopy = async (
  database: Sqlite.Database,
  dataDir: string,
  occasion: Occasion,
): Promise<void> => copyDatabase(database, await backupPath(dataDir, occasion))

const copyOncePerDay = async (
  database: Sqlite.Database,
  dataDir: string,
): Promise<void> => {
  const folder = backupFolder(dataDir)
  const file = await backupPath(dataDir, 'daily')
  const earlier = (await readdir(folder))
    .filter((name) => name.startsWith('daily-'))
    .sort()
  const whole = earlier.filter((name) => name.endsWith('.sqlite'))
  const today = `daily-${new Date().toISOString().slice(0, 10)}`
  if (whole.some((name) => name.startsWith(today))) return

  await copyDatabase(database, file)
  const kept = whole.slice(1 - DAILY_KEPT)
  for (const name of earlier) {
    if (!kept.includes(name)) await rm(join(folder, name))
  }
}

/** Copies the database on each day that it is open. The result stops that. */
export const keepDailyCopies = (
  database: Sqlite.Database,
  dataDir: string,
): (() => Promise<void>) => {
  let copying = Promise.resolve()
  const check = (): void => {
    copying = copying
      .then(() => copyOncePerDay(database, dataDir))
      .catch((error: unknown) =>
        console.error(`The daily backup failed: ${messageOf(error)}`),
      )
  }
  check()
  const timer = setInterval(check, CHECK_EVERY_MS).unref()
  return () => {
    clearInterval(timer)
    return copying
  }
}
