import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { Day } from '@mess/shared/ledger/dates'
import type { FieldsOf } from '@mess/shared/ledger/moneyEntries'
import type { Deposit } from '@mess/shared/ledger/rows'

export interface DepositValues extends Pick<Deposit, 'date' | 'kind'> {
  memberIds: string[]
  amount: string
  note: string
}

export const startingValues = (
  deposit: Deposit | undefined,
  memberId: string | undefined,
  date: Day,
  due = 0,
): DepositValues => ({
  amount: deposit || due ? amountText(deposit?.amount ?? Math.abs(due)) : '',
  date: deposit?.date ?? date,
  memberIds: [deposit?.memberId ?? memberId ?? []].flat(),
  kind: deposit?.kind ?? (due < 0 ? 'refund' : 'cash'),
  note: deposit?.note ?? '',
})

/** A deposit of the same amount for each person. */
export const depositFields = (
  { memberIds, amount, note, ...rest }: DepositValues,
  currency: string,
): FieldsOf<'deposits'>[] =>
  memberIds.map((memberId) => ({
    ...rest,
    memberId,
    amount: parseAmount(amount, { currency, allowNegative: true }).value ?? 0,
    note: note.trim() || null,
  }))
