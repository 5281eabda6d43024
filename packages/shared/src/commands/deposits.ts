import * as z from 'zod'
import { entryCommands } from './entries'
import * as field from './fields'
import { findListed } from './guards'
import { Refusal } from './refusal'

export const deposits = entryCommands({
  table: 'deposits',
  list: 'deposits',
  noun: 'a deposit, refund or adjustment',
  fields: {
    memberId: field.reference,
    amount: field.signedAmount,
    kind: z.enum(['cash', 'refund', 'adjustment']).optional(),
    note: field.note.nullish(),
  },
  defaults: { kind: 'cash', note: null },
  people: ({ memberId }) => [memberId],
  need: () => 'manager',
  guard: ({ kind }) => {
    if (kind === 'carryForward') throw new Refusal('carry_forward_locked')
  },
  check: (books, deposit) => {
    const isAdjustment = deposit.kind === 'adjustment'
    if (deposit.amount === 0) {
      throw new Refusal('amount_zero', { field: 'amount' })
    }
    if (deposit.amount < 0 && !isAdjustment) {
      throw new Refusal('amount_negative', { field: 'amount' })
    }
    if (isAdjustment && !deposit.note) {
      throw new Refusal('note_required', { field: 'note' })
    }
    const memberId = findListed(books, deposit.memberId).id
    return { ...deposit, memberId, note: deposit.note || null }
  },
})
