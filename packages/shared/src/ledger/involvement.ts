import { cellsOf, liveEntries, type Ledger } from './books'
import { ENTRY_TABLES, type Entry } from './rows'

/** The members whom a month's meals or live money entries name. */
export const membersInvolved = (ledger: Ledger): Set<string> =>
  new Set([
    ...cellsOf(ledger)
      .filter((cell) => cell.count)
      .map((cell) => cell.memberId),
    ...liveEntries(ledger.bazar).map((receipt) => receipt.shopperId),
    ...liveEntries(ledger.deposits).map((deposit) => deposit.memberId),
    ...liveEntries(ledger.specialMeals).flatMap((meal) =>
      meal.participants.map((participant) => participant.memberId),
    ),
  ])

/** Whether anything that would be billed has been entered in a month. */
export const holdsEntries = (ledger: Ledger): boolean =>
  cellsOf(ledger).some((cell) => cell.count) ||
  ENTRY_TABLES.some((table) => liveEntries<Entry>(ledger[table]).length > 0)
