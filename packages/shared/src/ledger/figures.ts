import {
  ledgerOf,
  liveEntries,
  memoised,
  type Books,
  type Ledger,
} from './books'
import { shiftMonth, type MonthId } from './dates'
import { totalOfCells } from './meals'
import {
  costOfMeals,
  ratePerMeal,
  splitMoney,
  sumBy,
  type Hundredths,
} from './money'
import { rosterOf, type Place } from './roster'
import type { Deposit, Month, SpecialMeal } from './rows'

export interface MemberFigures {
  memberId: string
  /** Cash + carried forward + adjustments + pocket bazar − refunds. */
  deposits: Hundredths
  meals: number
  mealCost: Hundredths
  utilityShare: Hundredths
  specialShare: Hundredths
  balance: Hundredths
}

/** The sums that the house's figures are made of, for explaining them. */
export interface Totals extends Record<Deposit['kind'], Hundredths> {
  deposits: Hundredths
  bazar: Hundredths
  pocketBazar: Hundredths
  utilities: Hundredths
  specialMeals: Hundredths
  mealCosts: Hundredths
  balances: Hundredths
  openingCash: Hundredths
  corrections: Hundredths
  /** The part of `corrections` that was brought over from a paper book. */
  paperCash: Hundredths
}

export interface Figures {
  mealRate: Hundredths | null
  totalMeals: number
  /** Always the sum of the balances plus the meal surplus. */
  houseBalance: Hundredths
  mealSurplus: Hundredths
  breakEvenRate: Hundredths | null
  cashInHand: Hundredths
  totals: Totals
  /** In roster order. */
  members: MemberFigures[]
}

export type Pricing = Pick<Month, 'pricingMode' | 'fixedRate' | 'openingCash'>

/** What a deposit does to its member's balance. */
export const creditOf = ({ kind, amount }: Deposit): Hundredths =>
  kind === 'refund' ? -amount : amount

const addTo = (sums: Map<string, number>, id: string, amount: number): void =>
  void sums.set(id, (sums.get(id) ?? 0) + amount)

const depositSums = memoised((table: Ledger['deposits']) => {
  const byKind = { cash: 0, refund: 0, adjustment: 0, carryForward: 0 }
  const byMember = new Map<string, Hundredths>()
  for (const deposit of liveEntries(table)) {
    byKind[deposit.kind] += deposit.amount
    addTo(byMember, deposit.memberId, creditOf(deposit))
  }
  return { byKind, byMember }
})

const bazarSums = memoised((table: Ledger['bazar']) => {
  const sums = { all: 0, pocket: 0, byMember: new Map<string, Hundredths>() }
  for (const { amount, paidFrom, shopperId } of liveEntries(table)) {
    sums.all += amount
    if (paidFrom !== 'pocket') continue
    sums.pocket += amount
    addTo(sums.byMember, shopperId, amount)
  }
  return sums
})

const sharesOf = (
  total: Hundredths,
  weights: readonly (readonly [string, number])[],
): Map<string, Hundredths> => {
  const parts = splitMoney(
    total,
    weights.map(([, weight]) => weight),
  )
  return new Map(weights.map(([id], i) => [id, parts[i] ?? 0]))
}

/** Each participant's part of one special meal. */
export const specialShares = (
  meal: SpecialMeal,
  roster: readonly Place[],
): Map<string, Hundredths> => {
  const portions = new Map(
    meal.participants.map((p) => [p.memberId, p.portions]),
  )
  return sharesOf(
    meal.totalCost,
    roster.flatMap(({ id }) => {
      const eaten = portions.get(id)
      return eaten ? [[id, eaten] as const] : []
    }),
  )
}

/** Every figure of a month, from its pricing, its roster and its rows alone. */
export const computeFigures = (
  pricing: Pricing,
  roster: readonly Place[],
  ledger: Ledger,
): Figures => {
  const deposits = depositSums(ledger.deposits)
  const bazar = bazarSums(ledger.bazar)
  const utilities = sumBy(liveEntries(ledger.utilities), (u) => u.amount)
  const counts = liveEntries(ledger.cashCounts)
  const paperCash = sumBy(counts, (c) => (c.counted === null ? c.amount : 0))
  const corrections = sumBy(counts, (c) => c.amount)
  const specials = liveEntries(ledger.specialMeals)
  const specialMeals = sumBy(specials, (meal) => meal.totalCost)

  const mealsOf = ({ id }: Place): number => {
    const cells = ledger.meals[id]
    return cells ? totalOfCells(cells) : 0
  }
  const totalMeals = sumBy(roster, mealsOf)
  const breakEvenRate = ratePerMeal(bazar.all, totalMeals)
  const mealRate =
    pricing.pricingMode === 'fixed' ? pricing.fixedRate : breakEvenRate

  const sharers = utilities ? roster.filter((place) => place.shares) : []
  const utilityShares = sharesOf(
    utilities,
    sharers.map(({ id }) => [id, 1]),
  )
  const specialTotals = new Map<string, Hundredths>()
  for (const meal of specials) {
    for (const [id, share] of specialShares(meal, roster)) {
      addTo(specialTotals, id, share)
    }
  }

  const members = roster.map((place): MemberFigures => {
    const { id } = place
    const meals = mealsOf(place)
    const paid =
      (deposits.byMember.get(id) ?? 0) + (bazar.byMember.get(id) ?? 0)
    const mealCost = costOfMeals(meals, mealRate ?? 0)
    const utilityShare = utilityShares.get(id) ?? 0
    const specialShare = specialTotals.get(id) ?? 0
    return {
      memberId: id,
      deposits: paid,
      meals,
      mealCost,
      utilityShare,
      specialShare,
      balance: paid - mealCost - utilityShare - specialShare,
    }
  })

  const totals: Totals = {
    ...deposits.byKind,
    deposits: sumBy(members, (member) => member.deposits),
    bazar: bazar.all,
    pocketBazar: bazar.pocket,
    utilities,
    specialMeals,
    mealCosts: sumBy(members, (member) => member.mealCost),
    balances: sumBy(members, (member) => member.balance),
    openingCash: pricing.openingCash,
    corrections,
    paperCash,
  }
  const otherCosts = utilities + specialMeals
  const cashIn = totals.openingCash + totals.cash + corrections
  const cashOut = totals.refund + (bazar.all - bazar.pocket) + otherCosts
  return {
    mealRate,
    totalMeals,
    houseBalance: totals.deposits - bazar.all - otherCosts,
    mealSurplus: totals.mealCosts - bazar.all,
    breakEvenRate,
    cashInHand: cashIn - cashOut,
    totals,
    members,
  }
}

const figuresBy = memoised((month: Month) =>
  memoised((roster: Place[]) =>
    memoised((ledger: Ledger) => computeFigures(month, roster, ledger)),
  ),
)

/** The figures of a loaded month that is open or closed; null for any other. */
export const figuresOf = (books: Books, monthId: MonthId): Figures | null => {
  const month = books.months[monthId]
  const isBilled = month?.status === 'open' || month?.status === 'closed'
  if (!isBilled || !books.ledgers[monthId]) return null
  return figuresBy(month)(rosterOf(books, monthId))(ledgerOf(books, monthId))
}

export const openFigures = (books: Books): Figures =>
  figuresOf(books, books.house.currentMonthId) as Figures

/** What entries that wait for the next month have put in the box, or taken out. */
export const waitingCash = (books: Books): Hundredths => {
  const waiting = books.months[shiftMonth(books.house.currentMonthId, 1)]
  return waiting
    ? computeFigures(waiting, [], ledgerOf(books, waiting.id)).cashInHand
    : 0
}

/** What a member has put in since the open month's end, which counts in the next. */
export const waitingCredit = (books: Books, memberId: string): Hundredths => {
  const { deposits, bazar } = ledgerOf(
    books,
    shiftMonth(books.house.currentMonthId, 1),
  )
  return sumBy(
    [depositSums(deposits), bazarSums(bazar)],
    ({ byMember }) => byMember.get(memberId) ?? 0,
  )
}

/** As people see it: a paper book's cash was in the box from the start. */
export const boxOf = (
  totals: Totals,
): Record<'opening' | 'corrected', Hundredths> => ({
  opening: totals.openingCash + totals.paperCash,
  corrected: totals.corrections - totals.paperCash,
})

/** What a count should find today: there is one box, whichever month is open. */
export const cashInBox = (books: Books): Hundredths =>
  openFigures(books).cashInHand + waitingCash(books)
