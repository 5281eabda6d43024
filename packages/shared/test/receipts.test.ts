import { expect, test } from 'vitest'
import { filterReceipts, suggestItems } from '../src/ledger/receipts'

const receipt = (id, date, shopperId, names, deleted = false) => ({
  id,
  date,
  shopperId,
  deleted,
  createdAt: '',
  items: names.map((name) => ({ name })),
})
const bazar = {
  a: receipt('a', '2026-03-01', 'A', ['Oil', 'rice']),
  b: receipt('b', '2026-03-02', 'B', ['Rice', 'Onion']),
  c: receipt('c', '2026-03-03', 'A', ['Rice flour'], true),
}
const books = { ledgers: { '2026-03': { bazar } } }

test('a filter keeps one shopper and both ends of its range', () => {
  expect(Object.keys(filterReceipts(bazar, { shopperId: 'B' }))).toEqual(['b'])
  expect(
    Object.keys(
      filterReceipts(bazar, { from: '2026-03-01', to: '2026-03-02' }),
    ),
  ).toEqual(['a', 'b'])
})

test('suggestions put the most bought first, and leave out the trash and what is listed', () => {
  expect(suggestItems(books, '', [])).toEqual(['Rice', 'Oil', 'Onion'])
  expect(suggestItems(books, ' RI', [])).toEqual(['Rice'])
  expect(suggestItems(books, 'o', [{ name: 'oil' }])).toEqual(['Onion'])
})
