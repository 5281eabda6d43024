import * as z from 'zod'
import { LIMITS } from '../ledger/limits'
import { entryCommands } from './entries'
import * as field from './fields'
import { checkDistinct, checkStillThere, findListed } from './guards'

const participant = z.object({
  memberId: field.reference,
  portions: field.portions,
})

export const specialMeals = entryCommands({
  table: 'specialMeals',
  list: 'special-meals',
  noun: 'a special meal',
  fields: {
    label: field.name,
    totalCost: field.amount,
    participants: z
      .array(participant)
      .min(1, 'participant_required')
      .max(LIMITS.members, 'too_many_members'),
  },
  defaults: {},
  people: ({ participants = [] }) => participants.map((p) => p.memberId),
  need: () => 'manager',
  check: (books, meal) => {
    const participants = meal.participants.map(({ memberId, portions }) => {
      const member = findListed(books, memberId)
      checkStillThere(books, member, meal.monthId)
      return { memberId: member.id, portions }
    })
    checkDistinct(participants.map((p) => p.memberId))
    return { ...meal, participants }
  },
})
