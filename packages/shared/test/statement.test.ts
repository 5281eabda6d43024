import { describe, expect, it } from 'vitest'
import { statementOf } from '../src/ledger/statement'
import { booksFor, MONTH } from './support/books'

const statementFor = (month, memberId = 'A') =>
  statementOf(booksFor(month), MONTH, memberId)

const BUSY_MONTH = {
  meals: [
    { day: 3, count: 1 },
    { day: 2, count: 1.5 },
    { day: 2, count: 1, slot: 'dinner' },
    { day: 4, count: 0 },
    { day: 5, count: null },
    { day: 2, count: 4.5, memberId: 'B' },
  ],
  deposits: [
    { day: 2, amount: 50_000 },
    { day: 2, amount: 999, deleted: true },
    { day: 9, amount: 10_000, kind: 'refund' },
    { day: 8, amount: -500, kind: 'adjustment' },
    { day: 1, amount: -20_000, kind: 'carryForward' },
  ],
  bazar: [
    { day: 3, amount: 12_000, paidFrom: 'pocket' },
    { day: 3, amount: 70_001 },
  ],
  utilities: [
    { day: 6, amount: 5000 },
    { day: 1, amount: 5000 },
  ],
  specialMeals: [
    {
      day: 7,
      totalCost: 9000,
      participants: [
        { memberId: 'A', portions: 1 },
        { memberId: 'B', portions: 2 },
      ],
    },
  ],
}

describe('a statement', () => {
  it('runs day by day, with money in before that day’s meals', () => {
    const { lines } = statementFor(BUSY_MONTH)
    expect(
      lines.map(({ kind, amount, balance }) => [kind, amount, balance]),
    ).toEqual([
      ['carryForward', -20_000, -20_000],
      ['cash', 50_000, 30_000],
      ['meals', -12_500, 17_500],
      ['pocket', 12_000, 29_500],
      ['meals', -5000, 24_500],
      ['utilities', -3334, 21_166],
      ['special', -3000, 18_166],
      ['adjustment', -500, 17_666],
      ['refund', -10_000, 7666],
    ])
  })

  it.each(['fixed', 'calculated'])(
    'ends on the balance at a %s rate',
    (pricingMode) => {
      for (const id of ['A', 'B', 'C']) {
        const { lines, parts, balance } = statementFor(
          { ...BUSY_MONTH, pricingMode, fixedRate: 4555 },
          id,
        )
        expect(lines.at(-1).balance).toBe(balance)
        expect(parts.reduce((sum, part) => sum + part.amount, 0)).toBe(balance)
      }
    },
  )

  it('does not drift when every day costs half a hundredth', () => {
    const meals = Array.from({ length: 30 }, (_, i) => ({
      day: i + 1,
      count: 0.5,
    }))
    const { lines } = statementFor({ fixedRate: 4555, meals })
    expect(lines.slice(0, 2).map((line) => line.amount)).toEqual([-2278, -2277])
    expect(lines.at(-1).balance).toBe(-68_325)
  })

  it('has a sum and no lines before anything is entered', () => {
    expect(statementFor({})).toMatchObject({
      lines: [],
      parts: [
        { kind: 'cash', amount: 0 },
        { kind: 'meals', amount: 0 },
      ],
    })
  })

  it('is missing for someone who is not in the month', () => {
    expect(statementFor({}, 'D')).toBeNull()
  })
})
