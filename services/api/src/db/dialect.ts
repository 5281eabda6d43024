import { PostgresAdapter } from 'kysely'
import type { Db } from './schema'

export const isPostgres = (db: Db): boolean =>
  db.getExecutor().adapter instanceof PostgresAdapter

/** Runs reads that all see one moment, as any SQLite transaction does. */
export const inSnapshot = <Result>(
  db: Db,
  read: (snapshot: Db) => Promise<Result>,
): Promise<Result> =>
  db.transaction().setIsolationLevel('repeatable read').execute(read)
