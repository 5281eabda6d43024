import { applyRows, emptyBooks } from '../../src/ledger/books'

export const MONTH = '2027-03'

const rowsOf = (table, entries = [], defaults = {}) =>
  entries.map(({ day = 1, ...entry }, i) => ({
    id: `${table}-${i}`,
    monthId: MONTH,
    date: `${MONTH}-${String(day).padStart(2, '0')}`,
    createdAt: '2027-03-01T00:00:00.000Z',
    ...defaults,
    ...entry,
  }))

/** The books of A, B and C, with one open month that is given as plain lists. */
export const booksFor = ({
  pricingMode = 'fixed',
  fixedRate = 5000,
  ...month
}) =>
  applyRows(
    emptyBooks({ name: 'মেস ৩বি', currency: '৳', currentMonthId: MONTH }),
    {
      months: [
        { id: MONTH, status: 'open', pricingMode, fixedRate, openingCash: 0 },
      ],
      members: ['A', 'B', 'C'].map((id, position) => ({
        id,
        displayName: id,
        position,
        mergedInto: null,
        listed: true,
        sharesUtilities: true,
      })),
      meals: rowsOf('meal', month.meals, { memberId: 'A', slot: 'lunch' }),
      bazar: rowsOf('receipt', month.bazar, {
        shopperId: 'A',
        paidFrom: 'fund',
        items: [],
      }),
      deposits: rowsOf('deposit', month.deposits, {
        memberId: 'A',
        kind: 'cash',
        note: null,
      }),
      cashCounts: rowsOf('count', month.cashCounts),
      utilities: rowsOf('utility', month.utilities),
      specialMeals: rowsOf('special', month.specialMeals),
    },
  )
