import type { Instant } from '@mess/shared/ledger/dates'
import type { Db, SessionRecord, UserRecord } from './schema'

/** False if the email is taken. */
export const insertUser = async (
  db: Db,
  user: UserRecord,
): Promise<boolean> => {
  const inserted = await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()
  return inserted !== undefined
}

export const userByEmail = (
  db: Db,
  email: string,
): Promise<UserRecord | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst()

export const insertSession = async (
  db: Db,
  session: SessionRecord,
): Promise<void> => {
  await db.insertInto('sessions').values(session).execute()
}

export const userOfSession = (
  db: Db,
  tokenHash: string,
  now: Instant,
): Promise<(UserRecord & { expires_at: Instant }) | undefined> =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .selectAll('users')
    .select('sessions.expires_at')
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now)
    .executeTakeFirst()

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
