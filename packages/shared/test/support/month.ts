import { EMPTY_LEDGER, putInLedger } from '../../src/ledger/books'
import { computeFigures } from '../../src/ledger/figures'

const rowsOf = (entries, defaults) =>
  entries.map((entry, i) => ({ id: `row-${i}`, ...defaults, ...entry }))

/** The figures of a month that is given as plain lists. */
export const figuresFor = (month) => {
  const { pricingMode = 'fixed', fixedRate = null, openingCash = 0 } = month
  const defaults = {
    meals: {},
    bazar: { paidFrom: 'fund' },
    deposits: { kind: 'cash' },
    utilities: {},
    specialMeals: {},
    cashCounts: {},
  }
  const ledger = Object.entries(defaults).reduce(
    (filled, [table, fields]) =>
      putInLedger(filled, table, rowsOf(month[table] ?? [], fields)),
    EMPTY_LEDGER,
  )
  return computeFigures(
    { pricingMode, fixedRate, openingCash },
    month.roster.map((place) => ({ shares: true, ...place })),
    ledger,
  )
}
