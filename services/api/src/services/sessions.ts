import type { Session, User } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { memoised } from '@mess/shared/ledger/books'
import { toInstant } from '@mess/shared/ledger/dates'
import { singleFlight } from '@mess/shared/sync/timers'
import { run } from '../db/statements'
import type { Db, UserRecord } from '../db/schema'
import {
  deleteExpiredSessions,
  deleteSession,
  extendSession,
  insertSession,
  usersOfSessions,
} from '../db/users'
import type { Services } from './services'
import { randomToken, sha256 } from './secrets'

const DAY_MS = 86_400_000
/** A session ends once it has gone unused for this long. */
const IDLE_MS = 90 * DAY_MS

export interface Caller {
  user: User
  tokenHash: string
}

export const userOf = (
  record: Omit<UserRecord, 'login' | 'password_hash'>,
): User => ({
  id: record.id,
  displayName: record.display_name,
  email: record.email,
  authProvider: record.auth_provider,
  createdAt: record.created_at,
})

export const startSession = async (db: Db, user: User): Promise<Session> => {
  const token = randomToken(32)
  const now = Date.now()
  await deleteExpiredSessions(db, user.id, toInstant(now))
  await insertSession(db, {
    token_hash: sha256(token),
    user_id: user.id,
    expires_at: toInstant(now + IDLE_MS),
  })
  return { token, user }
}

/**
 * Every request asks the database, so a session that has ended is refused at
 * once on every process. Those that arrive during one query share the next.
 */
const lookupOn = memoised((db: Db) => {
  const asked = new Set<string>()
  const ask = singleFlight(async () => {
    const sessions = [...asked].map((hash): [string] => [hash])
    asked.clear()
    const [found] = await run(db, usersOfSessions(db, sessions))
    return new Map(found.map((one) => [one.token_hash, one]))
  })
  return async (tokenHash: string) => {
    asked.add(tokenHash)
    return (await ask()).get(tokenHash)
  }
})

export const authenticate = async (db: Db, token: string): Promise<Caller> => {
  const tokenHash = sha256(token)
  const now = Date.now()
  const found = await lookupOn(db)(tokenHash)
  const left = found ? Date.parse(found.expires_at) - now : 0
  if (!found || left <= 0) throw new Refusal('unauthenticated')
  if (left < IDLE_MS - DAY_MS) {
    // With a full disk people can still read, and the next request tries again.
    await extendSession(db, tokenHash, toInstant(now + IDLE_MS)).catch(() => {})
  }
  return { user: userOf(found), tokenHash }
}

export const endSession = async (
  { db, rooms }: Services,
  { tokenHash }: Caller,
): Promise<void> => {
  await deleteSession(db, tokenHash)
  rooms.endSession(tokenHash)
}
