import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { amountText, parseAmount } from '../src/input/amount'
import { LIMITS } from '../src/ledger/limits'
import { overwrites } from '../src/ledger/meals'
import { splitMoney } from '../src/ledger/money'
import { figuresFor } from './support/month'

const holds = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), { seed: 4555, numRuns: 200 })

const sum = (values) => values.reduce((total, value) => total + value, 0)
const shuffled = (items) =>
  fc.shuffledSubarray(items, { minLength: items.length })

const IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G']
const member = fc.constantFrom(...IDS)
const amount = fc.integer({ min: 1, max: LIMITS.amount })
const signed = fc.integer({ min: -LIMITS.amount, max: LIMITS.amount })
const halves = (min, max) =>
  fc.integer({ min: min * 2, max: max * 2 }).map((n) => n / 2)
const entries = (fields) =>
  fc.array(fc.record({ ...fields, deleted: fc.boolean() }))

const LISTS = {
  meals: fc.array(fc.record({ memberId: member, count: halves(0, 9) })),
  bazar: entries({
    shopperId: member,
    amount,
    paidFrom: fc.constantFrom('fund', 'pocket'),
  }),
  deposits: fc
    .tuple(
      entries({
        memberId: member,
        amount,
        kind: fc.constantFrom('cash', 'refund'),
      }),
      entries({
        memberId: member,
        amount: signed,
        kind: fc.constantFrom('adjustment', 'carryForward'),
      }),
    )
    .map((kinds) => kinds.flat()),
  utilities: entries({ amount }),
  specialMeals: entries({
    totalCost: amount,
    participants: fc.uniqueArray(
      fc.record({ memberId: member, portions: halves(0.5, 99) }),
      { minLength: 1, selector: (one) => one.memberId },
    ),
  }),
}

const months = fc.record({
  pricingMode: fc.constantFrom('fixed', 'calculated'),
  fixedRate: amount,
  openingCash: signed,
  roster: fc
    .subarray(IDS, { minLength: 1 })
    .map((sharers) => IDS.map((id) => ({ id, shares: sharers.includes(id) }))),
  ...LISTS,
})

describe('in any month', () => {
  it('the house balance is the sum of the balances plus the meal surplus', () => {
    holds(months, (month) => {
      const { houseBalance, members, mealSurplus } = figuresFor(month)
      const balances = members.map(({ balance }) => balance)
      expect(balances.every(Number.isSafeInteger)).toBe(true)
      expect(houseBalance).toBe(sum(balances) + mealSurplus)
    })
  })

  it('the order of entries and of participants never matters', () => {
    const reordered = (month) =>
      fc.record(
        Object.fromEntries(
          Object.keys(LISTS).map((list) => [list, shuffled(month[list])]),
        ),
      )
    holds(
      months.chain((month) => fc.tuple(fc.constant(month), reordered(month))),
      ([month, lists]) => {
        const specialMeals = lists.specialMeals.map((meal) => ({
          ...meal,
          participants: [...meal.participants].reverse(),
        }))
        expect(figuresFor({ ...month, ...lists, specialMeals })).toEqual(
          figuresFor(month),
        )
      },
    )
  })

  it('a deleted entry counts for nothing', () => {
    holds(months, (month) => {
      const live = Object.keys(LISTS).map((list) => [
        list,
        month[list].filter(({ deleted }) => !deleted),
      ])
      expect(figuresFor({ ...month, ...Object.fromEntries(live) })).toEqual(
        figuresFor(month),
      )
    })
  })
})

it('a split adds up, and each part is within a hundredth of its exact share', () => {
  const weights = fc.array(halves(0.5, 99), { minLength: 1, maxLength: 60 })
  holds(fc.tuple(amount, weights), ([total, portions]) => {
    const parts = splitMoney(total, portions)
    const all = sum(portions)
    expect(sum(parts)).toBe(total)
    for (const [i, part] of parts.entries()) {
      expect(Math.abs(part * all - total * portions[i])).toBeLessThan(all)
    }
  })
})

it('a cell ends the same in whatever order its writes arrive', () => {
  const write = fc.record({
    commandId: fc.uuid(),
    updatedAt: fc.constantFrom(
      '2026-03-01T08:00:00.000Z',
      '2026-03-01T09:00:00.000Z',
    ),
    untouched: fc.boolean(),
  })
  const winner = (writes) =>
    writes.reduce((cell, next) =>
      overwrites(next, next.untouched, cell) ? next : cell,
    )
  holds(
    fc
      .uniqueArray(write, { minLength: 2, selector: (one) => one.commandId })
      .chain((writes) => fc.tuple(fc.constant(writes), shuffled(writes))),
    ([first, second]) => {
      expect(winner(second)).toEqual(winner(first))
    },
  )
})

it('an amount that is opened and saved untouched stays the same', () => {
  holds(signed, (value) => {
    const options = { allowNegative: true, allowZero: true }
    expect(parseAmount(amountText(value), options)).toEqual({ value })
  })
})
