import { expect, test } from 'vitest'
import { spendingOf, trendOf } from '../src/ledger/analysis'

test('percentages add up to 100, and an unused category is left out', () => {
  const percents = (totals) => spendingOf(totals).map((part) => part.percent)
  expect(percents({ bazar: 100, utilities: 100, specialMeals: 100 })).toEqual([
    33.4, 33.3, 33.3,
  ])
  expect(percents({ bazar: 300, utilities: 0, specialMeals: 100 })).toEqual([
    75, 25,
  ])
  expect(percents({ bazar: 0, utilities: 0, specialMeals: 0 })).toEqual([])
})

test('the trend holds closed months only, in order, at their frozen rates', () => {
  const month = (id, status, pricingMode, mealRate, breakEvenRate) => ({
    [id]: { id, status, pricingMode, mealRate, breakEvenRate },
  })
  expect(
    trendOf({
      ...month('2027-03', 'open', 'fixed', null, null),
      ...month('2027-02', 'closed', 'calculated', null, null),
      ...month('2027-01', 'skipped', 'fixed', null, null),
      ...month('2026-12', 'closed', 'fixed', 6000, 6439),
    }),
  ).toEqual([
    { monthId: '2026-12', isFixed: true, rate: 6000, cost: 6439 },
    { monthId: '2027-02', isFixed: false, rate: null, cost: null },
  ])
})
