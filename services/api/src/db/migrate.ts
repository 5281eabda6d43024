import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely'
import { StartupError, codeOf } from '../startupError'
import { first } from './migrations/001-first'
import { accounts } from './migrations/002-accounts'
import type { Db } from './schema'

const MIGRATIONS: Record<string, Migration> = {
  '001-first': first,
  '002-accounts': accounts,
}

/** As SQLite and PostgreSQL each say it. */
const NO_SUCH_TABLE = ['SQLITE_ERROR', '42P01']

/** How a database stands to this release. One from a newer release is refused. */
export const migrationState = async (
  db: Db,
): Promise<'empty' | 'older' | 'current'> => {
  const { rows } = await sql<{
    name: string
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`
    .execute(db)
    .catch((error: unknown) => {
      if (NO_SUCH_TABLE.includes(codeOf(error) ?? '')) return { rows: [] }
      throw error
    })
  if (rows.some(({ name }) => !(name in MIGRATIONS))) {
    throw new StartupError(
      'The database was written by a newer Meal Manager, and has been left as it is. Upgrade to open it.',
    )
  }
  if (!rows.length) return 'empty'
  return rows.length < Object.keys(MIGRATIONS).length ? 'older' : 'current'
}

export const migrate = async (db: Db): Promise<void> => {
  if ((await migrationState(db)) === 'current') return
  const provider = { getMigrations: async () => MIGRATIONS }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw error
}
