import { randomUUID } from 'node:crypto'
import argon2 from 'argon2'
import type { Credentials } from '@mess/shared/api/accounts'
import type { Session, User } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { toInstant } from '@mess/shared/ledger/dates'
import type { Db, UserRecord } from '../db/schema'
import { insertUser, replacePassword, userByLogin } from '../db/users'
import type { Services } from './services'
import { startSession, userOf } from './sessions'

/** Argon2id at 19 MiB: light enough for a laptop when a whole hostel signs up. */
export const hashPassword = (password: string): Promise<string> =>
  argon2.hash(password.normalize('NFKC'), {
    memoryCost: 19_456,
    timeCost: 2,
    parallelism: 1,
  })

export const createUser = async (
  db: Db,
  { email, displayName }: Pick<User, 'email' | 'displayName'>,
  passwordHash: string | null,
): Promise<User> => {
  const record: UserRecord = {
    id: randomUUID(),
    login: email,
    email,
    display_name: displayName,
    auth_provider: 'email',
    password_hash: passwordHash,
    created_at: toInstant(Date.now()),
  }
  if (await insertUser(db, record)) return userOf(record)
  throw new Refusal('email_taken', { field: 'email' })
}

export const register = async (
  { db }: Services,
  { password, ...person }: Credentials & { displayName: string },
): Promise<Session> =>
  startSession(db, await createUser(db, person, await hashPassword(password)))

const userWith = async (
  db: Db,
  { email, password }: Credentials,
): Promise<UserRecord | undefined> => {
  const record = await userByLogin(db, email)
  if (!record?.password_hash) {
    // An unknown email takes as long to refuse as a wrong password.
    await hashPassword(password)
    return undefined
  }
  const isRight = await argon2.verify(
    record.password_hash,
    password.normalize('NFKC'),
  )
  return isRight ? record : undefined
}

export const logIn = async (
  { db, signInLimit }: Services,
  credentials: Credentials,
  address: string,
): Promise<Session> => {
  const record = await signInLimit.attempt(
    { account: credentials.email, address },
    () => userWith(db, credentials),
  )
  return db.transaction().execute(async (trx) => {
    // A reset that came while the password was being checked wins.
    if (!(await replacePassword(trx, record, record.password_hash)))
      throw new Refusal('wrong_credentials')
    return startSession(trx, userOf(record))
  })
}
