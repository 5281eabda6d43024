import { sumBy, type Hundredths } from '../ledger/money'
import { markup, type Markup } from './html'
import type { ReportWords, Source } from './source'
import { facts, numbers, table } from './table'

const AMOUNTS = [
  'deposits',
  'mealCost',
  'utilityShare',
  'specialShare',
  'balance',
] as const

const standing = (balance: Hundredths, words: ReportWords): string => {
  if (balance === 0) return words.square
  return balance > 0 ? words.credit : words.owes
}

export const summarySection = (source: Source): Markup => {
  const { books, monthId, figures, members, words, format, nameOf } = source
  const { money, count } = format
  const { totals } = figures
  const isFixed = books.months[monthId]?.pricingMode === 'fixed'
  return markup`${facts(
    [isFixed ? words.fixedRate : words.calculatedRate, money(figures.mealRate)],
    [words.realCost, money(figures.breakEvenRate)],
    [words.meals, count(figures.totalMeals)],
    [words.houseBalance, money(figures.houseBalance)],
    [words.deposits, money(totals.deposits)],
    [words.categories.bazar, money(totals.bazar)],
    [words.categories.utilities, money(totals.utilities)],
    [words.categories.specialMeals, money(totals.specialMeals)],
  )}${table({
    title: words.balances,
    empty: words.none,
    columns: [
      { heading: words.member },
      ...numbers(words.meals, ...AMOUNTS.map((key) => words[key])),
      { heading: '', kind: 'short' },
    ],
    rows: members.map((row) => [
      nameOf(row.memberId),
      count(row.meals),
      ...AMOUNTS.map((key) => money(row[key])),
      standing(row.balance, words),
    ]),
    total: [
      words.total,
      count(figures.totalMeals),
      ...AMOUNTS.map((key) => money(sumBy(members, (row) => row[key]))),
      null,
    ],
  })}`
}
