import { Refusal, type ErrorCode } from '@mess/shared/commands/refusal'
import { toInstant } from '@mess/shared/ledger/dates'
import type { Db } from '../db/schema'
import { addTry, deleteExpiredTries, deleteTries, triesOf } from '../db/tries'
import { networkOf } from '../http/network'
import { sha256 } from './secrets'

const WINDOW_MS = 10 * 60_000
const PER_ACCOUNT = 10
/** A hostel shares one address, and some of its 200 people will mistype. */
const PER_ADDRESS = 200

export interface Guesser {
  /** Left out where a guess names no account. */
  account?: string
  address: string
}

/** Counts tries in the database, where every server process sees them. */
export class TryLimit {
  constructor(
    private readonly db: Db,
    private readonly name: string,
    private readonly perAccount = PER_ACCOUNT,
  ) {}

  /** Refuses someone who has no tries left. */
  async check(guesser: Guesser): Promise<void> {
    const now = toInstant(Date.now())
    for (const [id, limit] of this.limitsOf(guesser)) {
      if ((await triesOf(this.db, id, now)) >= limit)
        throw new Refusal('too_fast')
    }
  }

  /** Counts a try, and refuses it if it is one too many. */
  async count(guesser: Guesser): Promise<void> {
    const now = Date.now()
    await deleteExpiredTries(this.db, toInstant(now))
    for (const [id, limit] of this.limitsOf(guesser)) {
      if ((await addTry(this.db, id, toInstant(now + WINDOW_MS))) > limit)
        throw new Refusal('too_fast')
    }
  }

  forgive(account: string): Promise<void> {
    return deleteTries(this.db, this.idOf('account', account))
  }

  /** The account is first, so that one person cannot use up a hostel's tries. */
  private limitsOf({ account, address }: Guesser): Map<string, number> {
    const limits = new Map<string, number>()
    if (account) limits.set(this.idOf('account', account), this.perAccount)
    return limits.set(this.idOf('address', networkOf(address)), PER_ADDRESS)
  }

  /** Hashed, so that the database keeps no list of emails and addresses tried. */
  private idOf(kind: 'account' | 'address', value: string): string {
    return sha256(`${this.name} ${kind} ${value}`)
  }
}

/** Counts wrong guesses only, so people who get it right are never slowed. */
export class GuessLimit extends TryLimit {
  constructor(
    db: Db,
    private readonly missCode: ErrorCode,
  ) {
    super(db, missCode)
  }

  /** Runs `guess`, which finds nothing when it is wrong. */
  async attempt<Found>(
    guesser: Guesser,
    guess: () => Promise<Found | undefined>,
  ): Promise<Found> {
    await this.check(guesser)
    const found = await guess()
    if (found === undefined) {
      await this.count(guesser)
      throw new Refusal(this.missCode)
    }
    // Guesses sent all at once pass the first check together, but not this one.
    await this.check(guesser)
    return found
  }
}
