import { describe, expect, it } from 'vitest'
import { figuresFor } from './support/month'
import { WORKED_MONTHS } from './support/workedMonths'

const roster = [{ id: 'A' }, { id: 'B' }, { id: 'C' }]
const column = (figures, key) => figures.members.map((member) => member[key])

describe('worked months', () => {
  it.each(WORKED_MONTHS)('$name', ({ month, expected }) => {
    expect(figuresFor(month)).toMatchObject(expected)
  })
})

describe('meal cost', () => {
  it('is rounded once for the month, not once a meal', () => {
    const meals = Array(30).fill({ memberId: 'A', count: 0.5 })
    const figures = figuresFor({ fixedRate: 4555, roster, meals })
    expect(column(figures, 'mealCost')).toEqual([68325, 0, 0])
  })

  it('shows what rounding a calculated rate leaves as a surplus', () => {
    const figures = figuresFor({
      pricingMode: 'calculated',
      roster,
      meals: [{ memberId: 'A', count: 150 }],
      bazar: [{ shopperId: 'A', amount: 400_000 }],
    })
    expect(figures).toMatchObject({ mealRate: 2667, mealSurplus: 50 })
    expect(figures.totals.mealCosts).toBe(400_050)
  })

  it('can leave the box short while the balances add up to nothing', () => {
    const figures = figuresFor({
      fixedRate: 6000,
      roster,
      meals: roster.map(({ id }) => ({ memberId: id, count: 220 })),
      deposits: roster.map(({ id }) => ({ memberId: id, amount: 1_600_000 })),
      bazar: [{ shopperId: 'A', amount: 4_250_000 }],
      utilities: [{ amount: 840_000 }],
    })
    expect(column(figures, 'balance')).toEqual([0, 0, 0])
    expect(figures).toMatchObject({
      houseBalance: -290_000,
      mealSurplus: -290_000,
      breakEvenRate: 6439,
    })
  })
})

describe('shared costs', () => {
  it('give the hundredths left over to those who joined first', () => {
    const figures = figuresFor({ roster, utilities: [{ amount: 10_000 }] })
    expect(column(figures, 'utilityShare')).toEqual([3334, 3333, 3333])
  })

  it("split the month's utilities as a total, not bill by bill", () => {
    const utilities = Array(3).fill({ amount: 10_000 })
    const figures = figuresFor({ roster, utilities })
    expect(column(figures, 'utilityShare')).toEqual([10_000, 10_000, 10_000])
  })

  it("give a special meal's last hundredth to the largest remainder", () => {
    const participants = [
      { memberId: 'A', portions: 1 },
      { memberId: 'C', portions: 2 },
    ]
    const figures = figuresFor({
      roster,
      specialMeals: [{ totalCost: 100, participants }],
    })
    expect(column(figures, 'specialShare')).toEqual([33, 0, 67])
  })
})

describe('cash in hand', () => {
  it('is untouched by a receipt that the shopper paid and is credited for', () => {
    const bazar = [{ shopperId: 'B', amount: 5000, paidFrom: 'pocket' }]
    const figures = figuresFor({ roster, bazar })
    expect(figures.cashInHand).toBe(0)
    expect(column(figures, 'deposits')).toEqual([0, 5000, 0])
  })

  it('is all that a count of the box corrects', () => {
    const figures = figuresFor({ roster, cashCounts: [{ amount: -700 }] })
    expect(figures).toMatchObject({ cashInHand: -700, houseBalance: 0 })
    expect(column(figures, 'balance')).toEqual([0, 0, 0])
  })
})
