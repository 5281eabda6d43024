import { byDate, liveEntries } from '../ledger/books'
import type { ReceiptItem } from '../ledger/rows'
import { markup, type Markup } from './html'
import type { Source } from './source'
import { numbers, table } from './table'

export const bazarSection = (source: Source): Markup => {
  const { ledger, figures, words, format, nameOf } = source
  const item = ({ name, price }: ReceiptItem): Markup =>
    markup`<span class="item">${name}${price ? markup` <small>${format.money(price)}</small>` : null}</span>`
  return table({
    title: words.receipts,
    empty: words.none,
    columns: [
      { heading: words.date, kind: 'short' },
      { heading: words.shopper },
      { heading: words.items },
      { heading: words.paidFrom, kind: 'short' },
      ...numbers(words.amount),
    ],
    rows: liveEntries(ledger.bazar)
      .sort(byDate)
      .map((receipt) => [
        format.day(receipt.date),
        nameOf(receipt.shopperId),
        receipt.items.map(item),
        words[receipt.paidFrom],
        format.money(receipt.amount),
      ]),
    total: [words.total, null, null, null, format.money(figures.totals.bazar)],
  })
}
