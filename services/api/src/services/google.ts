import { randomUUID } from 'node:crypto'
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose'
import * as z from 'zod'
import type { GoogleClients } from '@mess/shared/api/accounts'
import type { Session } from '@mess/shared/api/protocol'
import * as field from '@mess/shared/commands/fields'
import { Refusal } from '@mess/shared/commands/refusal'
import { toInstant } from '@mess/shared/ledger/dates'
import { LIMITS } from '@mess/shared/ledger/limits'
import type { Db } from '../db/schema'
import { upsertUser } from '../db/users'
import { messageOf } from '../startupError'
import { GuessLimit } from './guessLimit'
import { startSession, userOf } from './sessions'

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com']

export interface GoogleOptions {
  /** Every client ID whose tokens are taken. */
  audience: string[]
  /** The client ID that the app uses on each platform. */
  clients: GoogleClients
  keysUrl: string
}

const claims = z.object({
  sub: z.string().regex(/^[!-~]{1,255}$/),
  email: field.email,
  email_verified: z.literal(true),
  name: z.string().catch(''),
})
type Claims = z.output<typeof claims>

const displayNameOf = ({ name, email }: Claims): string => {
  const fitted = (text: string): string =>
    [...text].slice(0, LIMITS.name).join('')
  return field.name.safeParse(fitted(name)).data ?? fitted(email)
}

export class GoogleSignIn {
  private readonly keys: ReturnType<typeof createRemoteJWKSet>
  private readonly limit: GuessLimit

  constructor(
    private readonly db: Db,
    private readonly options: GoogleOptions,
  ) {
    this.keys = createRemoteJWKSet(new URL(options.keysUrl))
    this.limit = new GuessLimit(db, 'google_refused')
  }

  async logIn(idToken: string, address: string): Promise<Session> {
    const person = await this.limit.attempt(
      { address },
      async () => claims.safeParse(await this.verify(idToken)).data,
    )
    const record = await upsertUser(this.db, {
      id: randomUUID(),
      // With no @ it is never an email, so no password account can have it.
      login: `google:${encodeURIComponent(person.sub)}`,
      email: person.email,
      display_name: displayNameOf(person),
      auth_provider: 'google',
      password_hash: null,
      created_at: toInstant(Date.now()),
    })
    return startSession(this.db, userOf(record))
  }

  private async verify(idToken: string): Promise<JWTPayload | undefined> {
    try {
      const { payload } = await jwtVerify(idToken, this.keyOf, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: this.options.audience,
        requiredClaims: ['exp'],
        clockTolerance: 30,
      })
      return payload
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined
      throw error
    }
  }

  /** Keys that cannot be fetched are no fault of the token's. */
  private readonly keyOf = (
    ...token: Parameters<typeof this.keys>
  ): ReturnType<typeof this.keys> =>
    this.keys(...token).catch((error: unknown) => {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error
      console.error(`Cannot fetch Google's keys: ${messageOf(error)}`)
      throw new Refusal('google_unreachable')
    })
}
