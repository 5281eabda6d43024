import { ledgerOf, type Books } from './books'
import type { MonthId } from './dates'
import { computeFigures, figuresOf, type Totals } from './figures'
import { openMonthOf } from './months'
import { rosterOf } from './roster'

/** A month's sums. One that is not billed yet is priced as the open month is. */
export const totalsOf = (books: Books, monthId: MonthId): Totals =>
  (
    figuresOf(books, monthId) ??
    computeFigures(
      openMonthOf(books),
      rosterOf(books, monthId),
      ledgerOf(books, monthId),
    )
  ).totals
