import { groupBy } from './books'
import type { Deposit, Receipt } from './rows'

export type ReceiptFields = Pick<Receipt, 'date' | 'shopperId' | 'amount'>
export type DepositFields = Pick<
  Deposit,
  'date' | 'memberId' | 'amount' | 'kind'
>

/** Equal for two entries that may be one payment, recorded twice. */
export const likenessOf = (entry: ReceiptFields | DepositFields): string =>
  [
    entry.date,
    entry.amount,
    ...('shopperId' in entry
      ? [entry.shopperId]
      : [entry.memberId, entry.kind]),
  ].join(' ')

/** The ids of the entries that look like another of `entries`. */
export const lookalikeIds = (
  entries: readonly (Receipt | Deposit)[],
): Set<string> =>
  new Set(
    [...groupBy(entries, likenessOf).values()]
      .filter((group) => group.length > 1)
      .flatMap((group) => group.map(({ id }) => id)),
  )
