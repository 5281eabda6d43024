import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { Day } from '@mess/shared/ledger/dates'
import { sumBy, type Hundredths } from '@mess/shared/ledger/money'
import type { FieldsOf } from '@mess/shared/ledger/moneyEntries'
import type { Receipt, ReceiptItem } from '@mess/shared/ledger/rows'

/** An item as it is typed. */
export interface TypedItem {
  name: string
  price: string
}

export interface ItemValues {
  items: TypedItem[]
  /** The add row, which counts as an item without being added. */
  draft: TypedItem
}

export interface ReceiptValues
  extends ItemValues, Pick<Receipt, 'date' | 'paidFrom'> {
  total: string
  shopperIds: string[]
}

export const startingValues = (
  receipt: Receipt | undefined,
  shopperId: string,
  date: Day,
): ReceiptValues => ({
  total: receipt ? amountText(receipt.amount) : '',
  date: receipt?.date ?? date,
  shopperIds: [receipt?.shopperId ?? shopperId],
  paidFrom: receipt?.paidFrom ?? 'fund',
  items: (receipt?.items ?? []).map(({ name, price }) => ({
    name,
    price: price ? amountText(price) : '',
  })),
  draft: { name: '', price: '' },
})

export const itemOf = (
  { name, price }: TypedItem,
  currency: string,
): ReceiptItem => ({
  name: name.trim(),
  price: parseAmount(price, { currency }).value ?? null,
})

export const itemsOf = (
  { items, draft }: ItemValues,
  currency: string,
): ReceiptItem[] =>
  [...items, draft]
    .map((item) => itemOf(item, currency))
    .filter(({ name }) => name)

export const priceOfItems = (items: readonly ReceiptItem[]): Hundredths =>
  sumBy(items, ({ price }) => price ?? 0)

export const receiptFields = (
  values: ReceiptValues,
  currency: string,
): FieldsOf<'bazar'>[] =>
  values.shopperIds.map((shopperId) => ({
    amount: parseAmount(values.total, { currency }).value ?? 0,
    date: values.date,
    shopperId,
    paidFrom: values.paidFrom,
    items: itemsOf(values, currency),
  }))
