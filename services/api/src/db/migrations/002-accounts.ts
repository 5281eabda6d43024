import { sql, type Kysely, type Migration } from 'kysely'

// SQL that SQLite and PostgreSQL both take. Once released it never changes.

const STATEMENTS: string[] = [
  // The unique column is renamed, as SQLite cannot drop a constraint in place.
  'alter table users rename column email to login',
  "alter table users add column email text not null default ''",
  'update users set email = login',
  `create table password_resets (
    token_hash text not null primary key,
    user_id text not null references users (id),
    expires_at text not null
  )`,
  'create index password_resets_by_user on password_resets (user_id)',
  `create table tries (
    id text not null primary key,
    total integer not null,
    expires_at text not null
  )`,
  'create index tries_by_expiry on tries (expires_at)',
]

export const accounts: Migration = {
  up: async (db: Kysely<unknown>): Promise<void> => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db)
  },
}
