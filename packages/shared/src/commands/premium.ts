import * as z from 'zod'
import { laterOf, toInstant, type Instant } from '../ledger/dates'
import { LIMITS } from '../ledger/limits'
import { isCovered } from '../ledger/premium'
import type { Grant } from '../ledger/rows'
import { defineCommand, subjectIn, type Context } from './define'
import * as field from './fields'
import { checkDistinct, findActive } from './guards'
import { Refusal } from './refusal'

const PRODUCT_IDS = ['premium.single', 'premium.family'] as const
export type ProductId = (typeof PRODUCT_IDS)[number]

const YEAR_MS = 365 * 86_400_000

/** A year for the buyer, added to what is left of an earlier purchase. */
const ownTerm = ({ facts, now }: Context): Instant =>
  toInstant(Date.parse(laterOf(facts.premiumUntil ?? now, now)) + YEAR_MS)

/** Housemates are added to the buyer's own purchase, and end with it. */
const familyTerm = ({ facts, now }: Context): Instant => {
  if (facts.premiumUntil && facts.premiumUntil > now) return facts.premiumUntil
  throw new Refusal('premium_required')
}

export const grantPremium = defineCommand({
  summary:
    'Record premium for the buyer, or for housemates added to their purchase',
  method: 'POST',
  path: '/premium',
  input: z.object({
    id: field.uuid,
    productId: z.enum(PRODUCT_IDS),
    /** Members of this house; the family product only. */
    beneficiaryIds: z
      .array(field.reference)
      .max(LIMITS.members, 'too_many_members')
      .optional(),
  }),
  offline: false,
  decide: (context, { id, productId, beneficiaryIds = [] }) => {
    const { books, actor } = context
    const isFamily = productId === 'premium.family'
    const people = isFamily
      ? beneficiaryIds.map((one) => findActive(books, one))
      : [actor]
    if (!people.length) throw new Refusal('nothing_to_change')
    checkDistinct([...people, ...(isFamily ? [actor] : [])].map((m) => m.id))
    const expiresAt = isFamily ? familyTerm(context) : ownTerm(context)
    const earlier = Object.values(books.grants)
    const grants = people.map(
      ({ id: memberId, userId, displayName }): Grant => {
        if (!userId)
          throw new Refusal('account_required', { name: displayName })
        const grantId = `${id}.${memberId}`
        if (books.grants[grantId]) throw new Refusal('duplicate_id')
        if (isFamily && isCovered(earlier, userId, expiresAt))
          throw new Refusal('nothing_to_change')
        return {
          id: grantId,
          buyerId: actor.userId as string,
          userId,
          productId,
          expiresAt,
        }
      },
    )
    const after = { productId, memberIds: people.map((m) => m.id), expiresAt }
    return {
      subject: subjectIn(books, 'grants', id),
      rows: { grants },
      audit: { action: 'create', before: null, after },
    }
  },
})
