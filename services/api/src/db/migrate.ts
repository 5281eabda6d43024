import { Migrator, type Migration } from 'kysely'
import { first } from './migrations/001-first'
import { accounts } from './migrations/002-accounts'
import type { Db } from './schema'

const MIGRATIONS: Record<string, Migration> = {
  '001-first': first,
  '002-accounts': accounts,
}

export const migrate = async (db: Db): Promise<void> => {
  const provider = { getMigrations: async () => MIGRATIONS }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (error) throw error
}
