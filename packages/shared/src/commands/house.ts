import * as z from 'zod'
import type { Books } from '../ledger/books'
import { openMonthOf } from '../ledger/months'
import { activeMembers } from '../ledger/roster'
import type { Member } from '../ledger/rows'
import { demand } from './access'
import { defineCommand, given, pickChanged, subjectIn } from './define'
import * as field from './fields'
import { findActive, refuseMonth } from './guards'
import { Refusal } from './refusal'

const settingsOf = (books: Books) => {
  const { name, currency, usual, selfPlanning } = books.house
  const { pricingMode, fixedRate } = openMonthOf(books)
  return { name, currency, usual, selfPlanning, pricingMode, fixedRate }
}

export const editHouse = defineCommand({
  summary: "Change the house's settings, or reprice the open month",
  method: 'PATCH',
  path: '',
  input: z.object({
    name: field.name.optional(),
    currency: field.currency.optional(),
    usual: field.pattern.optional(),
    selfPlanning: z.boolean().optional(),
    pricingMode: field.pricingMode.optional(),
    fixedRate: field.amount.nullish(),
    /** The month that the author means to reprice. */
    monthId: field.monthId.optional(),
  }),
  offline: false,
  decide: (context, { monthId, ...asked }) => {
    const { books } = context
    demand(context, 'manager')
    if (monthId && monthId !== books.house.currentMonthId) {
      throw refuseMonth(books, monthId)
    }
    const changes = given(asked)
    if (!Object.keys(changes).length) throw new Refusal('nothing_to_change')
    const before = settingsOf(books)
    const { pricingMode, fixedRate, ...settings } = { ...before, ...changes }
    if (pricingMode === 'fixed' && fixedRate === null) {
      throw new Refusal('rate_required', { field: 'fixedRate' })
    }
    return {
      subject: subjectIn(books, 'house', books.house.id),
      rows: {
        house: [{ ...books.house, ...settings }],
        months: [{ ...openMonthOf(books), pricingMode, fixedRate }],
      },
      audit: {
        action: 'update',
        before: pickChanged(before, changes),
        after: changes,
      },
    }
  },
  undo: (input, before) => [
    {
      name: 'house.edit',
      input: {
        ...pickChanged(settingsOf(before), input),
        monthId: before.house.currentMonthId,
      },
    },
  ],
})

export const handOver = defineCommand({
  summary: 'Name a new manager, or with null make it a no-manager house',
  method: 'PUT',
  path: '/manager',
  input: z.object({ memberId: field.reference.nullable() }),
  offline: false,
  decide: (context, { memberId }) => {
    const { books } = context
    demand(context, 'manager')
    const successor = memberId === null ? null : findActive(books, memberId)
    if (successor?.userId === null) {
      throw new Refusal('account_required', { name: successor.displayName })
    }
    const outgoing = activeMembers(books.members).find(
      (m) => m.role === 'manager',
    )
    const members: Member[] = []
    if (outgoing && outgoing !== successor)
      members.push({ ...outgoing, role: 'member' })
    if (successor) members.push({ ...successor, role: 'manager' })
    return {
      subject: subjectIn(books, 'house', books.house.id),
      rows: { house: [{ ...books.house, noManager: !successor }], members },
      audit: {
        action: 'update',
        before: { managerId: outgoing?.id ?? null },
        after: { managerId: successor?.id ?? null },
      },
    }
  },
})

export const regenerateInvite = defineCommand({
  summary: 'Replace the House ID and the join link',
  method: 'POST',
  path: '/invite',
  input: z.object({}),
  offline: false,
  decide: (context) => {
    const { books, facts } = context
    demand(context, 'managePeople')
    if (!facts.invite) throw new Error('The server supplies the new invite')
    return {
      subject: subjectIn(books, 'invites', 'current'),
      rows: {
        house: [{ ...books.house, code: facts.invite.code }],
        invites: [{ id: 'current', token: facts.invite.token }],
      },
      audit: { action: 'update', before: null, after: null },
    }
  },
})
