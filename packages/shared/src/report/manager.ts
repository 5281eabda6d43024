import { byDate, byDateIn, liveEntries } from '../ledger/books'
import { boxOf, creditOf } from '../ledger/figures'
import { sumBy } from '../ledger/money'
import { markup, type Markup } from './html'
import type { Source } from './source'
import { facts, numbers, table } from './table'

const cashBook = ({ figures, words, format }: Source): Markup => {
  const { totals } = figures
  const lines = [
    [words.openingCash, boxOf(totals).opening],
    [words.cashDeposits, totals.cash],
    [words.refunds, -totals.refund],
    [words.fundBazar, totals.pocketBazar - totals.bazar],
    [words.categories.utilities, -totals.utilities],
    [words.categories.specialMeals, -totals.specialMeals],
    [words.corrections, boxOf(totals).corrected],
  ] as const
  return table({
    title: words.cashBook,
    empty: words.none,
    columns: [{ heading: words.category }, ...numbers(words.amount)],
    rows: lines.map(([label, amount]) => [label, format.money(amount)]),
    total: [words.cashInHand, format.money(figures.cashInHand)],
  })
}

const deposits = ({ books, ledger, words, format, nameOf }: Source): Markup => {
  const entries = liveEntries(ledger.deposits).sort(byDateIn(books.members))
  return table({
    title: words.deposits,
    empty: words.none,
    columns: [
      { heading: words.date, kind: 'short' },
      { heading: words.member },
      { heading: words.kind, kind: 'short' },
      { heading: words.note },
      ...numbers(words.amount),
    ],
    rows: entries.map((deposit) => [
      format.day(deposit.date),
      nameOf(deposit.memberId),
      words.kinds[deposit.kind],
      deposit.note,
      format.money(creditOf(deposit)),
    ]),
    total: [
      words.total,
      null,
      null,
      null,
      format.money(sumBy(entries, creditOf)),
    ],
  })
}

const otherCosts = ({ ledger, figures, words, format }: Source): Markup => {
  const { utilities, specialMeals } = figures.totals
  const entries = [
    ...liveEntries(ledger.utilities).map((bill) => ({
      ...bill,
      category: words.categories.utilities,
    })),
    ...liveEntries(ledger.specialMeals).map((meal) => ({
      ...meal,
      name: meal.label,
      amount: meal.totalCost,
      category: words.categories.specialMeals,
    })),
  ].sort(byDate)
  return table({
    title: words.otherCosts,
    empty: words.none,
    columns: [
      { heading: words.date, kind: 'short' },
      { heading: words.name },
      { heading: words.category, kind: 'short' },
      ...numbers(words.amount),
    ],
    rows: entries.map(({ date, name, category, amount }) => [
      format.day(date),
      name,
      category,
      format.money(amount),
    ]),
    total: [words.total, null, null, format.money(utilities + specialMeals)],
  })
}

/** The money that went through the manager's hands. */
export const managerSection = (source: Source): Markup => {
  const { figures, words, format } = source
  const { cashInHand, mealSurplus, totals } = figures
  return markup`${facts(
    [words.cashInHand, format.money(cashInHand)],
    [
      mealSurplus < 0 ? words.shortfall : words.surplus,
      format.money(Math.abs(mealSurplus)),
    ],
    [words.pocketBazar, format.money(totals.pocketBazar)],
  )}${[cashBook, deposits, otherCosts].map((part) => part(source))}`
}
