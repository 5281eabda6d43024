import { mostMealsFirst, spendingOf, trendOf } from '../ledger/analysis'
import { markup, type Markup } from './html'
import { ON_LIGHT } from './palette'
import type { Source } from './source'
import { numbers, table, type Column } from './table'

const BAR: Column = { heading: '', kind: 'bar' }

/** Drawn as a border, because printers leave backgrounds out. */
const bar = (fraction: number, color: string): Markup =>
  markup`<div style="width:${(fraction * 100).toFixed(1)}%;border-color:${color}"></div>`

const spending = ({ figures, words, format }: Source): Markup =>
  table({
    title: words.spending,
    empty: words.none,
    columns: [
      { heading: words.category },
      ...numbers(words.amount, words.percent),
      BAR,
    ],
    rows: spendingOf(figures.totals).map(({ category, amount, percent }) => [
      words.categories[category],
      format.money(amount),
      format.count(percent),
      bar(percent / 100, ON_LIGHT[category]),
    ]),
  })

const mealsPerMember = ({ members, words, format, nameOf }: Source): Markup => {
  const ranked = mostMealsFirst(members)
  const most = ranked[0]?.meals ?? 0
  return table({
    title: words.mealsPerMember,
    empty: words.none,
    columns: [{ heading: words.member }, ...numbers(words.meals), BAR],
    rows: (most ? ranked : []).map(({ memberId, meals }) => [
      nameOf(memberId),
      format.count(meals),
      bar(meals / most, ON_LIGHT.meals),
    ]),
  })
}

const trend = ({ books, monthId, words, format }: Source): Markup => {
  const points = trendOf(books.months).filter((one) => one.monthId <= monthId)
  const most = Math.max(1, ...points.map(({ cost }) => cost ?? 0))
  return table({
    title: words.trend,
    empty: words.noTrend,
    columns: [
      { heading: words.month },
      ...numbers(words.rate, words.realCost),
      BAR,
    ],
    rows: points.map((point) => [
      format.month(point.monthId),
      format.money(point.rate),
      format.money(point.cost),
      bar((point.cost ?? 0) / most, ON_LIGHT.cost),
    ]),
  })
}

export const analysisSection = (source: Source): Markup =>
  markup`${[spending, trend, mealsPerMember].map((part) => part(source))}`
