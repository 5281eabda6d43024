import type Sqlite from 'better-sqlite3'
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely'
import { LRUCache } from 'lru-cache'
import type { Db, Schema } from '../schema'

const STATEMENTS_KEPT = 300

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

/** Kysely over an open file, with each statement prepared once. */
export const connect = (database: Sqlite.Database): Db => {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: STATEMENTS_KEPT,
    memoMethod: (sql) => database.prepare(sql),
  })
  return new Kysely<Schema>({
    dialect: new TransactionalDialect({
      database: {
        prepare: (sql) => statements.memo(sql),
        close: () => database.close(),
        get inTransaction() {
          return database.inTransaction
        },
      },
    }),
  })
}
