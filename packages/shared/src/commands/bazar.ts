import * as z from 'zod'
import { LIMITS } from '../ledger/limits'
import { receiptNeed } from './access'
import { entryCommands } from './entries'
import * as field from './fields'
import { findListed } from './guards'

const item = z.object({ name: field.name, price: field.amount.nullish() })

export const bazar = entryCommands({
  table: 'bazar',
  list: 'bazar',
  noun: 'a receipt',
  fields: {
    shopperId: field.reference,
    items: z.array(item).max(LIMITS.items, 'too_many_items').optional(),
    amount: field.amount,
    paidFrom: z.enum(['fund', 'pocket']).optional(),
  },
  defaults: { items: [], paidFrom: 'fund' },
  people: ({ shopperId }) => [shopperId],
  need: receiptNeed,
  check: (books, receipt) => ({
    ...receipt,
    shopperId: findListed(books, receipt.shopperId).id,
  }),
})
