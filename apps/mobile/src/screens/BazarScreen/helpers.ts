import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { Day } from '@mess/shared/ledger/dates'
import { sumBy, type Hundredths } from '@mess/shared/ledger/money'
import type { Receipt, ReceiptItem } from '@mess/shared/ledger/rows'

export interface ItemValues {
  items: ReceiptItem[]
  /** The add row, which counts as an item without being added. */
  itemName: string
  itemPrice: string
}

export interface ReceiptValues
  extends ItemValues, Pick<Receipt, 'date' | 'shopperId' | 'paidFrom'> {
  total: string
}

export const startingValues = (
  receipt: Receipt | undefined,
  shopperId: string,
  date: Day,
): ReceiptValues => ({
  total: receipt ? amountText(receipt.amount) : '',
  date: receipt?.date ?? date,
  shopperId: receipt?.shopperId ?? shopperId,
  paidFrom: receipt?.paidFrom ?? 'fund',
  items: receipt?.items ?? [],
  itemName: '',
  itemPrice: '',
})

export const itemsOf = (
  { items, itemName, itemPrice }: ItemValues,
  currency: string,
): ReceiptItem[] => {
  const name = itemName.trim()
  const price = parseAmount(itemPrice, { currency }).value ?? null
  return name ? [...items, { name, price }] : items
}

export const priceOfItems = (items: readonly ReceiptItem[]): Hundredths =>
  sumBy(items, ({ price }) => price ?? 0)

export const receiptFields = (values: ReceiptValues, currency: string) => ({
  amount: parseAmount(values.total, { currency }).value ?? 0,
  date: values.date,
  shopperId: values.shopperId,
  paidFrom: values.paidFrom,
  items: itemsOf(values, currency),
})
