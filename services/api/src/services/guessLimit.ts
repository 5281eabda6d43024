import { LRUCache } from 'lru-cache'
import { Refusal, type ErrorCode } from '@mess/shared/commands/refusal'

const WINDOW_MS = 10 * 60_000
const PER_ACCOUNT = 10
/** A hostel shares one address, and some of its 200 people will mistype. */
const PER_ADDRESS = 200

export interface Guesser {
  account: string
  address: string
}

/** Counts wrong guesses only, so people who get it right are never slowed. */
export class GuessLimit {
  private readonly misses = new LRUCache<string, number>({
    max: 50_000,
    ttl: WINDOW_MS,
    noUpdateTTL: true,
  })

  constructor(private readonly missCode: ErrorCode) {}

  /** Runs `guess`, which finds nothing when it is wrong. */
  async attempt<Found>(
    { account, address }: Guesser,
    guess: () => Promise<Found | undefined>,
  ): Promise<Found> {
    const limits = new Map([
      [`account ${account}`, PER_ACCOUNT],
      [`address ${address}`, PER_ADDRESS],
    ])
    this.check(limits)
    const found = await guess()
    // Guesses sent all at once pass the first check together, but not this one.
    this.check(limits)
    if (found !== undefined) return found
    for (const key of limits.keys())
      this.misses.set(key, (this.misses.get(key) ?? 0) + 1)
    throw new Refusal(this.missCode)
  }

  private check(limits: Map<string, number>): void {
    for (const [key, limit] of limits) {
      if ((this.misses.get(key) ?? 0) >= limit) throw new Refusal('too_fast')
    }
  }
}
