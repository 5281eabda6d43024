import type { HouseSummary } from '@mess/shared/api/protocol'
import type { Instant } from '@mess/shared/ledger/dates'
import type { Term } from '@mess/shared/ledger/premium'
import type { Db } from './schema'

// The only queries that look across houses.

type Directory = {
  house: {
    house_id: string
    id: string
    code: string
    name: string
    current_month_id: string
  }
  invites: { house_id: string; token: string }
  members: {
    house_id: string
    user_id: string | null
    active: number
    joined_at: string
  }
  grants: {
    house_id: string
    buyer_id: string
    user_id: string
    expires_at: string
  }
}

export const housesOfUser = (db: Db, userId: string): Promise<HouseSummary[]> =>
  db
    .withTables<Directory>()
    .selectFrom('members')
    .innerJoin('house', 'house.house_id', 'members.house_id')
    .select([
      'house.id',
      'house.name',
      'house.current_month_id as currentMonthId',
    ])
    .where('members.user_id', '=', userId)
    .where('members.active', '=', 1)
    .orderBy('members.joined_at')
    .execute()

export const houseWithCode = async (
  db: Db,
  code: string,
): Promise<string | undefined> => {
  const found = await db
    .withTables<Directory>()
    .selectFrom('house')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirst()
  return found?.id
}

export const houseWithToken = async (
  db: Db,
  token: string,
): Promise<string | undefined> => {
  const found = await db
    .withTables<Directory>()
    .selectFrom('invites')
    .select('house_id')
    .where('token', '=', token)
    .executeTakeFirst()
  return found?.house_id
}

/** When the premium that a user bought for themselves runs out. */
export const ownPremiumUntil = async (
  db: Db,
  userId: string,
): Promise<Instant | null> => {
  const found = await db
    .withTables<Directory>()
    .selectFrom('grants')
    .select('expires_at')
    .where('user_id', '=', userId)
    .where('buyer_id', '=', userId)
    .orderBy('expires_at', 'desc')
    .limit(1)
    .executeTakeFirst()
  return found?.expires_at ?? null
}

/** The premium that a user has been given, or has bought for anyone. */
export const premiumTerms = (db: Db, userId: string): Promise<Term[]> => {
  const directory = db.withTables<Directory>()
  // A former member's row stays, so this finds houses that they have left too.
  const houses = directory
    .selectFrom('members')
    .select('house_id')
    .where('user_id', '=', userId)
  return directory
    .selectFrom('grants')
    .select([
      'buyer_id as buyerId',
      'user_id as userId',
      'expires_at as expiresAt',
    ])
    .where('house_id', 'in', houses)
    .where((grant) =>
      grant.or([grant('user_id', '=', userId), grant('buyer_id', '=', userId)]),
    )
    .orderBy('expires_at')
    .execute()
}
