import { byDate, liveEntries, memoised, type Books, type ById } from './books'
import type { Day } from './dates'
import type { Receipt } from './rows'

export interface ReceiptFilter {
  shopperId?: string
  from?: Day
  to?: Day
}

export const filterReceipts = (
  receipts: ById<Receipt>,
  { shopperId, from, to }: ReceiptFilter,
): ById<Receipt> =>
  Object.fromEntries(
    Object.entries(receipts).filter(
      ([, receipt]) =>
        (!shopperId || receipt.shopperId === shopperId) &&
        (!from || receipt.date >= from) &&
        (!to || receipt.date <= to),
    ),
  )

/** Item names of the loaded months, the most often bought first, as last spelled. */
const pastItems = memoised((ledgers: Books['ledgers']): string[] => {
  const bought = new Map<string, { name: string; times: number }>()
  const receipts = Object.values(ledgers).flatMap(({ bazar }) =>
    liveEntries(bazar),
  )
  for (const { name } of receipts.sort(byDate).flatMap(({ items }) => items)) {
    const key = name.toLowerCase()
    bought.set(key, { name, times: (bought.get(key)?.times ?? 0) + 1 })
  }
  return [...bought.values()]
    .sort((a, b) => b.times - a.times)
    .map(({ name }) => name)
})

const SUGGESTIONS = 8

/** Past items that hold what was typed and are not on this receipt yet. */
export const suggestItems = (
  books: Books,
  typed: string,
  listed: readonly { name: string }[],
): string[] => {
  const part = typed.trim().toLowerCase()
  const taken = new Set(listed.map(({ name }) => name.toLowerCase()))
  return pastItems(books.ledgers)
    .filter(
      (name) =>
        name.toLowerCase().includes(part) && !taken.has(name.toLowerCase()),
    )
    .slice(0, SUGGESTIONS)
}
