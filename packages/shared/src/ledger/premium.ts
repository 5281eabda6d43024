import { laterOf, type Instant } from './dates'
import type { Hundredths } from './money'
import type { Grant } from './rows'

export type Term = Pick<Grant, 'buyerId' | 'userId' | 'expiresAt'>

/** One user's premium, across all their houses. */
export interface PremiumStatus {
  status: 'active' | 'expired' | 'none'
  expiresAt: Instant | null
  /** Every term that they were given or have bought for anyone. */
  terms: Term[]
}

const FAMILY_PERCENT = 70
const RENEWAL_MS = 30 * 86_400_000

/** The price of one housemate who is added to a purchase. */
export const familyPrice = (single: Hundredths): Hundredths =>
  Math.round((single * FAMILY_PERCENT) / 100)

/** When a user's premium runs out, or ran out; null if they never had any. */
export const premiumEnd = (
  terms: readonly Term[],
  userId: string,
): Instant | null =>
  terms
    .filter((term) => term.userId === userId)
    .map((term) => term.expiresAt)
    .reduce(laterOf, '') || null

export const statusAt = (
  end: Instant | null,
  now: Instant,
): PremiumStatus['status'] => {
  if (end === null) return 'none'
  return end > now ? 'active' : 'expired'
}

/** The end of what a user bought for themselves, while that is still running. */
export const ownPurchaseEnd = (
  terms: readonly Term[],
  userId: string,
  now: Instant,
): Instant | null =>
  premiumEnd(
    terms.filter((term) => term.buyerId === userId && term.expiresAt > now),
    userId,
  )

/** Another year is offered only near the end, so a second tap buys nothing. */
export const isDueToBuy = (ownEnd: Instant | null, now: Instant): boolean =>
  ownEnd === null || Date.parse(ownEnd) - Date.parse(now) <= RENEWAL_MS

/** Whether a user already has premium up to `end`, so buying it adds nothing. */
export const isCovered = (
  terms: readonly Term[],
  userId: string,
  end: Instant,
): boolean => (premiumEnd(terms, userId) ?? '') >= end
