import { compareText, type Books } from './books'
import type { MonthId } from './dates'
import type { Figures, MemberFigures, Totals } from './figures'
import { splitMoney, type Hundredths } from './money'

const CATEGORIES = ['bazar', 'utilities', 'specialMeals'] as const
export type Category = (typeof CATEGORIES)[number]

export interface Spending {
  category: Category
  amount: Hundredths
  /** To one decimal. A month's percentages add up to 100. */
  percent: number
}

export interface TrendPoint {
  monthId: MonthId
  isFixed: boolean
  /** What a meal was billed at; null in a calculated month without meals. */
  rate: Hundredths | null
  /** What a meal really cost; null in a month without meals. */
  cost: Hundredths | null
}

/** The categories that a month spent anything on. */
export const spendingOf = (totals: Totals): Spending[] => {
  const spent = CATEGORIES.filter((category) => totals[category] > 0)
  const tenths = splitMoney(
    1000,
    spent.map((category) => totals[category]),
  )
  return spent.map((category, i) => ({
    category,
    amount: totals[category],
    percent: (tenths[i] ?? 0) / 10,
  }))
}

/** A month's members in roster order, without names that were added by mistake. */
export const countedMembers = (
  books: Books,
  figures: Figures,
): MemberFigures[] =>
  figures.members.filter(
    (row) =>
      books.members[row.memberId]?.departure !== 'withdrawn' ||
      row.deposits ||
      row.meals ||
      row.balance,
  )

export const mostMealsFirst = (
  rows: readonly MemberFigures[],
): MemberFigures[] => [...rows].sort((a, b) => b.meals - a.meals)

/** Every closed month, earliest first, from the rates frozen at its close. */
export const trendOf = (months: Books['months']): TrendPoint[] =>
  Object.values(months)
    .filter(({ status }) => status === 'closed')
    .sort((a, b) => compareText(a.id, b.id))
    .map(({ id, pricingMode, mealRate, breakEvenRate }) => ({
      monthId: id,
      isFixed: pricingMode === 'fixed',
      rate: mealRate,
      cost: breakEvenRate,
    }))
