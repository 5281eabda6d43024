import {
  byDate,
  compareText,
  ledgerOf,
  liveEntries,
  type Books,
  type Ledger,
} from './books'
import type { Day, MonthId } from './dates'
import {
  creditOf,
  figuresOf,
  specialShares,
  type MemberFigures,
} from './figures'
import { totalsByDay } from './meals'
import { costOfMeals, sumBy, type Hundredths } from './money'
import { rosterOf, type Place } from './roster'
import type { Deposit, Receipt, SpecialMeal } from './rows'

/** What a balance is made of, in the order of the sum and of each day's lines. */
const KINDS = [
  'carryForward',
  'cash',
  'pocket',
  'adjustment',
  'refund',
  'meals',
  'special',
  'utilities',
] as const
export type LineKind = (typeof KINDS)[number]

type Movement = {
  id: string
  date: Day
  /** What it does to the balance: a cost is negative. */
  amount: Hundredths
} & (
  | { kind: Deposit['kind']; deposit: Deposit }
  | { kind: 'pocket'; receipt: Receipt }
  | { kind: 'meals'; meals: number }
  | { kind: 'special'; special: SpecialMeal }
  | { kind: 'utilities' }
)

export type StatementLine = Movement & { balance: Hundredths }

interface StatementPart {
  kind: LineKind
  amount: Hundredths
}

export interface Statement extends MemberFigures {
  mealRate: Hundredths | null
  /** The terms of the sum. Cash and meals are there even when they are zero. */
  parts: StatementPart[]
  /** Oldest first. The last line's balance is the member's. */
  lines: StatementLine[]
}

const payments = (ledger: Ledger, memberId: string): Movement[] => [
  ...liveEntries(ledger.deposits)
    .filter((deposit) => deposit.memberId === memberId)
    .sort(byDate)
    .map((deposit): Movement => {
      const { id, date, kind } = deposit
      return { id, date, kind, amount: creditOf(deposit), deposit }
    }),
  ...liveEntries(ledger.bazar)
    .filter((row) => row.paidFrom === 'pocket' && row.shopperId === memberId)
    .sort(byDate)
    .map((receipt): Movement => {
      const { id, date, amount } = receipt
      return { id, date, kind: 'pocket', amount, receipt }
    }),
]

/**
 * Meal cost is rounded once for the month, so a day is charged the cost of the
 * meals so far less the day before's. Rounding each day would drift.
 */
const mealDays = (
  ledger: Ledger,
  memberId: string,
  rate: Hundredths,
): Movement[] => {
  let eaten = 0
  return Object.entries(totalsByDay(ledger.meals[memberId] ?? {}))
    .filter(([, meals]) => meals > 0)
    .sort(([a], [b]) => compareText(a, b))
    .map(([date, meals]) => {
      const before = costOfMeals(eaten, rate)
      eaten += meals
      const amount = before - costOfMeals(eaten, rate)
      return { id: date, date, kind: 'meals', amount, meals }
    })
}

const specials = (
  ledger: Ledger,
  memberId: string,
  roster: readonly Place[],
): Movement[] =>
  liveEntries(ledger.specialMeals)
    .sort(byDate)
    .flatMap((special): Movement[] => {
      const { id, date } = special
      const share = specialShares(special, roster).get(memberId)
      return share
        ? [{ id, date, kind: 'special', amount: -share, special }]
        : []
    })

/** The month's total is split, not each bill: one line, on the last bill's day. */
const utilities = (ledger: Ledger, share: Hundredths): Movement[] => {
  const last = liveEntries(ledger.utilities).sort(byDate).pop()
  return last && share
    ? [{ id: last.id, date: last.date, kind: 'utilities', amount: -share }]
    : []
}

const inStatementOrder = (a: Movement, b: Movement): number =>
  compareText(a.date, b.date) || KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind)

const partsOf = (movements: readonly Movement[]): StatementPart[] =>
  KINDS.flatMap((kind) => {
    const ofKind = movements.filter((movement) => movement.kind === kind)
    return ofKind.length || kind === 'cash' || kind === 'meals'
      ? [{ kind, amount: sumBy(ofKind, ({ amount }) => amount) }]
      : []
  })

/** One member's month; null if it has no figures or they are not in it. */
export const statementOf = (
  books: Books,
  monthId: MonthId,
  memberId: string,
): Statement | null => {
  const figures = figuresOf(books, monthId)
  const own = figures?.members.find((row) => row.memberId === memberId)
  if (!figures || !own) return null
  const ledger = ledgerOf(books, monthId)
  const movements = [
    ...payments(ledger, memberId),
    ...mealDays(ledger, memberId, figures.mealRate ?? 0),
    ...specials(ledger, memberId, rosterOf(books, monthId)),
    ...utilities(ledger, own.utilityShare),
  ].sort(inStatementOrder)
  let balance = 0
  const lines = movements.map((movement) => {
    balance += movement.amount
    return { ...movement, balance }
  })
  return { ...own, mealRate: figures.mealRate, parts: partsOf(lines), lines }
}
