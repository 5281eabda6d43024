import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { Day } from '@mess/shared/ledger/dates'
import type { Deposit } from '@mess/shared/ledger/rows'

export interface DepositValues extends Pick<
  Deposit,
  'date' | 'memberId' | 'kind'
> {
  amount: string
  note: string
}

export const startingValues = (
  deposit: Deposit | undefined,
  memberId: string,
  date: Day,
  amount = deposit?.amount,
): DepositValues => ({
  amount: amount ? amountText(amount) : '',
  date: deposit?.date ?? date,
  memberId: deposit?.memberId ?? memberId,
  kind: deposit?.kind ?? 'cash',
  note: deposit?.note ?? '',
})

export const depositFields = (values: DepositValues, currency: string) => ({
  ...values,
  amount:
    parseAmount(values.amount, { currency, allowNegative: true }).value ?? 0,
  note: values.note.trim() || null,
})
