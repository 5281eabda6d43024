import * as z from 'zod'
import { emptyBooks, type Books } from '../ledger/books'
import { dayInZone, monthOf, type Instant } from '../ledger/dates'
import { newMonth } from '../ledger/months'
import { memberOfUser } from '../ledger/roster'
import type { House, Member } from '../ledger/rows'
import type { Facts, Outcome } from './define'
import * as field from './fields'
import {
  memberOutcome,
  memberUnchanged,
  newMembers,
  readmitted,
} from './membership'
import { Refusal } from './refusal'

// Creating and joining: the two writes whose author is not yet a member.

export const newHouseInput = z.object({
  name: field.name,
  currency: field.currency,
  pricingMode: field.pricingMode,
  fixedRate: field.amount.nullish(),
  noManager: z.boolean().optional(),
  timeZone: field.timeZone,
  firstMonth: field.monthId.optional(),
  usual: field.pattern.optional(),
  selfPlanning: z.boolean().optional(),
})
export type NewHouse = z.output<typeof newHouseInput>

export const joinInput = z.object({
  code: z.string().max(200).optional(),
  joinToken: z.string().max(200).optional(),
})

export interface Newcomer {
  /** The id that their member row will have. */
  id: string
  userId: string
  displayName: string
}

export const foundHouse = (
  id: string,
  input: NewHouse,
  founder: Newcomer,
  invite: NonNullable<Facts['invite']>,
  now: Instant,
): Outcome => {
  const { name, currency, timeZone, pricingMode, noManager = false } = input
  const thisMonth = monthOf(dayInZone(now, timeZone))
  const monthId = input.firstMonth ?? thisMonth
  const fixedRate = input.fixedRate ?? null
  if (monthId > thisMonth)
    throw new Refusal('month_too_far', { field: 'firstMonth' })
  if (pricingMode === 'fixed' && fixedRate === null) {
    throw new Refusal('rate_required', { field: 'fixedRate' })
  }
  const house: House = {
    id,
    code: invite.code,
    name,
    currency,
    timeZone,
    noManager,
    currentMonthId: monthId,
    usual: input.usual ?? { breakfast: 0, lunch: 1, dinner: 1 },
    selfPlanning: input.selfPlanning ?? false,
    createdAt: now,
  }
  const members = newMembers(emptyBooks(house), now, [founder]).map(
    (member): Member => ({ ...member, role: noManager ? 'member' : 'manager' }),
  )
  return {
    subject: { entity: 'house', id, monthId },
    rows: {
      house: [house],
      invites: [{ id: 'current', token: invite.token }],
      members,
      months: [
        newMonth({ id: monthId, status: 'open', pricingMode, fixedRate }),
      ],
    },
    audit: {
      action: 'create',
      before: null,
      after: { name, currency, pricingMode, fixedRate, noManager },
    },
  }
}

export const joinHouse = (
  books: Books,
  joiner: Newcomer,
  now: Instant,
): Outcome => {
  const known = memberOfUser(books, joiner.userId)
  if (!known) {
    return memberOutcome(
      books,
      'create',
      newMembers(books, now, [joiner])[0] as Member,
    )
  }
  if (known.active) return memberUnchanged(books, known)
  if (known.departure !== 'left') {
    throw new Refusal('removed_from_house', { permission: 'managePeople' })
  }
  return memberOutcome(books, 'restore', readmitted(books, now, known))
}
