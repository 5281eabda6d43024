import type { Instant } from '@mess/shared/ledger/dates'
import type { Db, ResetRecord, UserRecord } from './schema'

export const insertReset = async (
  db: Db,
  reset: ResetRecord,
): Promise<void> => {
  await db.insertInto('password_resets').values(reset).execute()
}

export const userOfReset = (
  db: Db,
  tokenHash: string,
  now: Instant,
): Promise<UserRecord | undefined> =>
  db
    .selectFrom('password_resets')
    .innerJoin('users', 'users.id', 'password_resets.user_id')
    .selectAll('users')
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now)
    .executeTakeFirst()

export const deleteResetsOf = async (db: Db, userId: string): Promise<void> => {
  await db.deleteFrom('password_resets').where('user_id', '=', userId).execute()
}

export const deleteExpiredResets = async (
  db: Db,
  now: Instant,
): Promise<void> => {
  await db
    .deleteFrom('password_resets')
    .where('expires_at', '<=', now)
    .execute()
}
