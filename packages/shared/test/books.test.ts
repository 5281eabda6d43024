import { expect, it } from 'vitest'
import { byDateIn, liveEntries } from '../src/ledger/books'
import { boxOf, openFigures } from '../src/ledger/figures'
import { MONTH, booksFor } from './support/books'

it('deposits made together are in joining order, whichever way the days run', () => {
  const { members, ledgers } = booksFor({
    deposits: [{ memberId: 'C' }, { memberId: 'A' }, { memberId: 'B', day: 2 }],
  })
  const order = (direction) =>
    liveEntries(ledgers[MONTH].deposits)
      .sort(byDateIn(members, direction))
      .map(({ memberId }) => memberId)
      .join('')
  expect([order(1), order(-1)]).toEqual(['ACB', 'BAC'])
})

it("a paper book's cash is opening cash, and hides no shortage", () => {
  const cashCounts = [
    { counted: null, amount: 10_000 },
    { counted: 5050, amount: -4950 },
  ]
  const { cashInHand, totals } = openFigures(booksFor({ cashCounts }))
  expect(cashInHand).toBe(5050)
  expect(boxOf(totals)).toEqual({ opening: 10_000, corrected: -4950 })
})
