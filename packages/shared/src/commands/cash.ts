import * as z from 'zod'
import { dayIn, nearestDayIn } from '../ledger/dates'
import { cashInBox } from '../ledger/figures'
import { LIMITS } from '../ledger/limits'
import { liveMonthIds, todayIn } from '../ledger/months'
import type { CashCount, Deposit } from '../ledger/rows'
import { demand } from './access'
import { defineCommand } from './define'
import { checkUnused, entryOutcome, newEntry, trashCommands } from './entries'
import * as field from './fields'
import { checkDistinct, enterMonth, findListed, refuseMonth } from './guards'
import { Refusal } from './refusal'

export const cashCountTrash = trashCommands({
  table: 'cashCounts',
  list: 'cash-counts',
  noun: 'a cash count',
  need: () => 'manager',
  check: (_books, count) => count,
})

export const countCash = defineCommand({
  summary: 'Count the box, correcting cash in hand by the difference',
  method: 'POST',
  path: '/months/:monthId/cash-counts',
  input: z.object({
    monthId: field.monthId,
    id: field.uuid,
    counted: field.amountOrZero,
  }),
  offline: false,
  reads: ({ id }, { months }) => [
    ...liveMonthIds(Object.values(months)).map((monthId) => ({ monthId })),
    { table: 'cashCounts', ids: [id] },
  ],
  decide: (context, { monthId, id, counted }) => {
    const { books, now } = context
    demand(context, 'manager')
    if (monthId !== books.house.currentMonthId)
      throw refuseMonth(books, monthId)
    checkUnused(books, 'cashCounts', id)
    const date = nearestDayIn(monthId, todayIn(books.house, now))
    const count: CashCount = {
      ...newEntry(context, { id, monthId, date }),
      counted,
      amount: counted - cashInBox(books),
    }
    return entryOutcome(context, 'cashCounts', 'create', null, count)
  },
  undo: ({ monthId, id }) => [
    { name: 'cashCounts.delete', input: { monthId, id } },
  ],
})

const openingBalance = z.object({
  id: field.uuid,
  memberId: field.reference,
  amount: field.signedAmount.refine((amount) => amount !== 0, 'amount_zero'),
})

export const enterOpeningBalances = defineCommand({
  summary: 'Bring balances and cash over from a paper book',
  method: 'POST',
  path: '/months/:monthId/opening-balances',
  input: z.object({
    monthId: field.monthId,
    note: field.filledNote,
    balances: z.array(openingBalance).max(LIMITS.members, 'too_many_members'),
    cash: z.object({ id: field.uuid, amount: field.amount }).optional(),
  }),
  offline: true,
  reads: ({ balances, cash }) => [
    { table: 'deposits', ids: balances.map(({ id }) => id) },
    { table: 'cashCounts', ids: cash ? [cash.id] : [] },
  ],
  decide: (context, { monthId, note, balances, cash }) => {
    const { books } = context
    demand(context, 'manager')
    const monthRows = enterMonth(context, monthId)
    if (!balances.length && !cash) throw new Refusal('nothing_to_change')
    checkDistinct(balances.map(({ id }) => id))
    const date = dayIn(monthId, 1)
    const deposits = balances.map(({ id, memberId, amount }): Deposit => {
      checkUnused(books, 'deposits', id)
      return {
        ...newEntry(context, { id, monthId, date }),
        memberId: findListed(books, memberId).id,
        amount,
        kind: 'adjustment',
        note,
      }
    })
    const cashCounts = (cash ? [cash] : []).map(({ id, amount }): CashCount => {
      checkUnused(books, 'cashCounts', id)
      return {
        ...newEntry(context, { id, monthId, date }),
        counted: null,
        amount,
      }
    })
    const after = {
      balances: deposits.map(({ memberId, amount }) => ({ memberId, amount })),
      cash: cash?.amount ?? null,
    }
    return {
      subject: { entity: 'months', id: monthId, monthId },
      rows: { ...monthRows, deposits, cashCounts },
      audit: { action: 'create', before: null, after },
    }
  },
  undo: ({ monthId, balances, cash }) => [
    ...balances.map(({ id }) => ({
      name: 'deposits.delete',
      input: { monthId, id },
    })),
    ...(cash
      ? [{ name: 'cashCounts.delete', input: { monthId, id: cash.id } }]
      : []),
  ],
  writes: ({ balances, cash }) =>
    [...balances, ...(cash ? [cash] : [])].map(({ id }) => id),
  uses: ({ balances }) => balances.map(({ memberId }) => memberId),
})
