import { resolve } from 'node:path'
import type { StoreOptions } from './db/open'
import { backUp, restore } from './db/sqlite/recovery'
import { StartupError } from './startupError'

/** Runs `backup` or `restore`, and resolves to what to tell the person. */
export const maintain = async (
  [command, name, ...extra]: string[],
  { dataDir, databaseUrl }: StoreOptions,
): Promise<string> => {
  if ((command !== 'backup' && command !== 'restore') || extra.length) {
    const words = [command, name, ...extra].join(' ').trim()
    throw new StartupError(`There is no command "${words}". See --help.`)
  }
  if (databaseUrl) {
    throw new StartupError(
      'DATABASE_URL is set: back PostgreSQL up with pg_dump, and restore it with pg_restore.',
    )
  }
  if (dataDir === null) throw new StartupError('The demo keeps no data.')

  // `npm start` runs in the checkout, and notes where it was typed.
  const file = name && resolve(process.env.INIT_CWD ?? '', name)
  if (command === 'backup') return `Backed up to ${await backUp(dataDir, file)}`
  if (!file) throw new StartupError('Name the backup to restore. See --help.')
  const kept = await restore(dataDir, file)
  return `Restored ${file}${kept ? `\nWhat it replaced is kept in ${kept}` : ''}`
}
