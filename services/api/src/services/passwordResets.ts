import { randomBytes } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import type {
  NewPassword,
  ResetDelivery,
  ResetRequest,
} from '@mess/shared/api/accounts'
import type { Session } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { resetLink } from '@mess/shared/input/resetLink'
import { toInstant } from '@mess/shared/ledger/dates'
import {
  deleteExpiredResets,
  deleteResetsOf,
  insertReset,
  userOfReset,
} from '../db/resets'
import { deleteSessionsOf, replacePassword, userByLogin } from '../db/users'
import { messageOf } from '../startupError'
import { hashPassword } from './accounts'
import { GuessLimit, TryLimit } from './guessLimit'
import type { ResetSender } from './resetMail'
import { sha256 } from './secrets'
import type { Services } from './services'
import { startSession, userOf } from './sessions'

const LIFETIME_MS = 60 * 60_000
const LINKS_PER_ACCOUNT = 3

export class PasswordResets {
  private readonly requestLimit: TryLimit
  private readonly linkLimit: GuessLimit
  private readonly sending = new Set<Promise<void>>()

  constructor(
    private readonly services: Services,
    private readonly sender: ResetSender,
    /** Comes from the settings. A request's Host header is anyone's to choose. */
    private readonly origin: () => string,
  ) {
    this.requestLimit = new TryLimit(services.db, 'reset', LINKS_PER_ACCOUNT)
    this.linkLimit = new GuessLimit(services.db, 'reset_link_invalid')
  }

  /** Answers before it looks for the account, so its timing gives nothing away. */
  async request(
    { email, language }: ResetRequest,
    address: string,
  ): Promise<ResetDelivery> {
    const asker = { account: email, address }
    await this.requestLimit.check(asker)
    await this.requestLimit.count(asker)
    const origin = this.origin()
    const sent: Promise<void> = setImmediate()
      .then(() => this.sendLink({ email, language }, origin))
      .catch((error: unknown) =>
        console.error(`A reset link was not sent: ${messageOf(error)}`),
      )
      .finally(() => this.sending.delete(sent))
    this.sending.add(sent)
    return this.sender.delivery
  }

  /** Sets the password, and ends every other link and session of the account. */
  async complete(
    { token, password }: NewPassword,
    address: string,
  ): Promise<Session> {
    const { db, rooms, signInLimit } = this.services
    const record = await this.linkLimit.attempt({ address }, () =>
      userOfReset(db, sha256(token), toInstant(Date.now())),
    )
    const passwordHash = await hashPassword(password)
    await signInLimit.forgive(record.login)
    const { ended, session } = await db.transaction().execute(async (trx) => {
      // Of two uses at once, the second finds the password already replaced.
      if (!(await replacePassword(trx, record, passwordHash)))
        throw new Refusal('reset_link_invalid')
      await deleteResetsOf(trx, record.id)
      return {
        ended: await deleteSessionsOf(trx, record.id),
        session: await startSession(trx, userOf(record)),
      }
    })
    for (const tokenHash of ended) rooms.endSession(tokenHash)
    return session
  }

  /** Resolves once every link that was asked for has gone out. */
  async settle(): Promise<void> {
    await Promise.all(this.sending)
  }

  private async sendLink(
    { email, language }: ResetRequest,
    origin: string,
  ): Promise<void> {
    const { db } = this.services
    const record = await userByLogin(db, email)
    if (!record) return
    const token = randomBytes(32).toString('hex')
    const now = Date.now()
    await deleteExpiredResets(db, toInstant(now))
    await insertReset(db, {
      token_hash: sha256(token),
      user_id: record.id,
      expires_at: toInstant(now + LIFETIME_MS),
    })
    await this.sender.send(record.email, resetLink(origin, token), language)
  }
}
