import type { Instant } from '@mess/shared/ledger/dates'
import type { Db } from './schema'

export const triesOf = async (
  db: Db,
  id: string,
  now: Instant,
): Promise<number> => {
  const record = await db
    .selectFrom('tries')
    .select('total')
    .where('id', '=', id)
    .where('expires_at', '>', now)
    .executeTakeFirst()
  return record?.total ?? 0
}

/** The new total. It is one statement, so tries made at once all count. */
export const addTry = async (
  db: Db,
  id: string,
  expiresAt: Instant,
): Promise<number> => {
  const { total } = await db
    .insertInto('tries')
    .values({ id, total: 1, expires_at: expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((row) => ({ total: row('tries.total', '+', 1) })),
    )
    .returning('total')
    .executeTakeFirstOrThrow()
  return total
}

export const deleteTries = async (db: Db, id: string): Promise<void> => {
  await db.deleteFrom('tries').where('id', '=', id).execute()
}

export const deleteExpiredTries = async (
  db: Db,
  now: Instant,
): Promise<void> => {
  await db.deleteFrom('tries').where('expires_at', '<=', now).execute()
}
