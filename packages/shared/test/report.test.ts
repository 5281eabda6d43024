import { expect, test } from 'vitest'
import { applyRows } from '../src/ledger/books'
import { cellId } from '../src/ledger/meals'
import { english } from '../src/locales/english'
import { reportHtml, SECTIONS } from '../src/report/document'
import { booksFor, MONTH } from './support/books'

const report = (books, sections = SECTIONS, monthId = MONTH) =>
  reportHtml({
    books,
    monthId,
    sections,
    title: 'Report',
    subtitle: 'March',
    language: 'en',
    words: english.report.document,
    fonts: { regular: 'data:regular', bold: 'data:bold' },
    format: {
      money: (amount) => (amount === null ? '—' : String(amount / 100)),
      count: String,
      day: String,
      month: String,
    },
  })

const all = (html, pattern) => [...html.matchAll(pattern)].map((m) => m[1])
const rowsOf = (html) =>
  all(html, /<tr.*?>(.*?)<\/tr>/gs).map((row) =>
    all(row, /<t[dh].*?>(.*?)<\/t[dh]>/gs).join('|'),
  )

const meal = (day, slot, count) => ({
  id: cellId({ memberId: 'A', date: `${MONTH}-${day}`, slot }),
  day: Number(day),
  slot,
  count,
})

const month = booksFor({
  meals: [meal('01', 'lunch', 8.5), meal('31', 'dinner', 1.5)],
  bazar: [
    { amount: 40_000 },
    { amount: 5000, day: 2, shopperId: 'C', paidFrom: 'pocket' },
    { amount: 77_700, deleted: true },
  ],
  deposits: [
    { amount: 110_000 },
    { amount: 10_000, day: 9, kind: 'refund', note: 'Change' },
  ],
  utilities: [{ name: 'Gas', amount: 30_000 }],
  specialMeals: [
    {
      label: 'Biryani',
      totalCost: 20_000,
      participants: ['A', 'B'].map((memberId) => ({ memberId, portions: 1 })),
    },
  ],
})

test('only the chosen sections are printed, always in the same order', () => {
  const headings = (sections) => all(report(month, sections), /<h2>(.*?)</g)
  expect(headings(SECTIONS)).toHaveLength(5)
  expect(headings(['manager', 'summary'])).toEqual([
    'Summary report',
    'Manager report',
  ])
})

test('the summary gives each balance, in words too', () => {
  expect(rowsOf(report(month, ['summary'])).slice(1)).toEqual([
    'A|10|1000|500|100|100|300|Credit',
    'B|0|0|0|100|100|-200|Owes',
    'C|0|50|0|100|0|-50|Owes',
    'Total|10|1050|500|300|200|50|',
  ])
})

test('the grid puts each count under its day', () => {
  const [, , lunch, dinner] = rowsOf(report(month, ['meal']))
  expect(lunch).toBe(`L|8.5${'|'.repeat(30)}`)
  expect(dinner).toBe(`D${'|'.repeat(31)}1.5`)
})

test('receipts leave out the trash', () => {
  expect(rowsOf(report(month, ['bazar'])).slice(1)).toEqual([
    '2027-03-01|A||House fund|400',
    '2027-03-02|C||Own pocket|50',
    'Total||||450',
  ])
})

test("the cash box's lines add up to the cash in hand", () => {
  const rows = rowsOf(report(month, ['manager']))
  const amounts = rows.slice(1, 8).map((row) => Number(row.split('|')[1]))
  expect(amounts).toEqual([0, 1100, -100, -400, -300, -200, 0])
  expect(rows[8]).toBe('Cash in hand|100')
  expect(rows).toContain('2027-03-09|A|Refund|Change|-100')
})

test("users' text stays text wherever it is printed", () => {
  const text = '<b>"rice" & \'dal\'</b>'
  const books = booksFor({
    meals: [meal('01', 'lunch', 1)],
    bazar: [{ amount: 100, items: [{ name: text }] }],
    deposits: [{ amount: 100, note: text }],
    utilities: [{ amount: 100, name: text }],
  })
  const html = report(
    applyRows(books, {
      house: [{ ...books.house, name: text }],
      members: [{ ...books.members.A, displayName: text }],
    }),
  )
  expect(html).not.toContain('<b>"')
  expect(html.split('&#60;b&#62;&#34;rice&#34; &#38; &#39;dal')).toHaveLength(
    11,
  )
})

test('sixty people take four grids, each under its own headings', () => {
  const members = Array.from({ length: 57 }, (_, i) => ({
    ...month.members.A,
    id: `m${i}`,
    displayName: `Member ${i}`,
    position: 3 + i,
  }))
  const rows = rowsOf(report(applyRows(month, { members }), ['meal']))
  expect(
    rows.filter((row) => /^Member\|\|1\|.*31\|Total$/.test(row)),
  ).toHaveLength(4)
  expect(rows).toHaveLength(4 + 60 * 3)
})

test('an empty month says so, and an unknown one has no report', () => {
  const empty = booksFor({ pricingMode: 'calculated' })
  expect(report(empty)).toContain('Nothing was entered this month.')
  expect(report(empty)).not.toMatch(/NaN|undefined|null/)
  expect(report(empty, SECTIONS, '2027-04')).toBeNull()
})
