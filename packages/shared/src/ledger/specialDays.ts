import { groupBy, liveEntries, memoised, type ById, type Ledger } from './books'

/** The names of a month's special meals, by day. */
export const specialLabels = memoised(
  (table: Ledger['specialMeals']): ById<string> =>
    Object.fromEntries(
      [...groupBy(liveEntries(table), ({ date }) => date)].map(
        ([date, meals]) => [date, meals.map(({ label }) => label).join(', ')],
      ),
    ),
)
