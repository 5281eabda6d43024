import type { Instant } from '@mess/shared/ledger/dates'

import type { Db, SessionRecord, UserRecord } from './schema'
import { overList } from './statements'

/** False if the login is taken. */
export const insertUser = async (
  db: Db,
  user: UserRecord,
): Promise<boolean> => {
  const inserted = await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('login').doNothing())
    .returning('id')
    .executeTakeFirst()
  return inserted !== undefined
}

/** Adds the user or, if the login is known, brings its email up to date. */
export const upsertUser = (db: Db, user: UserRecord): Promise<UserRecord> =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict.column('login').doUpdateSet({ email: user.email }),
    )
    .returningAll()
    .executeTakeFirstOrThrow()

/** False if the password has changed since `user` was read. It locks the row. */
export const replacePassword = async (
  db: Db,
  { id, password_hash: known }: UserRecord,
  passwordHash: string | null,
): Promise<boolean> => {
  const replaced = await db
    .updateTable('users')
    .set({ password_hash: passwordHash })
    .where('id', '=', id)
    .where('password_hash', known === null ? 'is' : '=', known)
    .returning('id')
    .executeTakeFirst()
  return replaced !== undefined
}

export const userByLogin = (
  db: Db,
  login: string,
): Promise<UserRecord | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('login', '=', login)
    .executeTakeFirst()

export const insertSession = async (
  db: Db,
  session: SessionRecord,
): Promise<void> => {
  await db.insertInto('sessions').values(session).execute()
}

export const usersOfSessions = overList((db, sessions: [tokenHash: string][]) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select([
      'id',
      'email',
      'display_name',
      'auth_provider',
      'created_at',
      'token_hash',
      'expires_at',
    ])
    .where('token_hash', 'in', sessions.flat()),
)

export const extendSession = async (
  db: Db,
  tokenHash: string,
  until: Instant,
): Promise<void> => {
  await db
    .updateTable('sessions')
    .set({ expires_at: until })
    .where('token_hash', '=', tokenHash)
    .execute()
}

export const deleteSession = async (
  db: Db,
  tokenHash: string,
): Promise<void> => {
  await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute()
}

/** The token hashes of the sessions that it ended. */
export const deleteSessionsOf = async (
  db: Db,
  userId: string,
): Promise<string[]> => {
  const ended = await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .returning('token_hash')
    .execute()
  return ended.map((session) => session.token_hash)
}

export const deleteExpiredSessions = async (
  db: Db,
  userId: string,
  now: Instant,
): Promise<void> => {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('expires_at', '<=', now)
    .execute()
}
