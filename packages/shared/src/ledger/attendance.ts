import { ledgerOf, memoised, type Books, type ById, type Ledger } from './books'
import { cached } from './cached'
import { daysOf, monthOf, shiftMonth, type Day, type MonthId } from './dates'
import {
  cellAt,
  isAway,
  isTyped,
  placeOf,
  totalsByDay,
  usualOf,
  type CellAddress,
} from './meals'
import { takesEntries, todayIn } from './months'
import { inJoiningOrder } from './roster'
import {
  SLOTS,
  type House,
  type MealCell,
  type Member,
  type Pattern,
  type Slot,
} from './rows'

/**
 * Whether a member lived in the house on a day. Those who arrive in the month
 * that the house is set up were there already, so they count from the start.
 */
const livedThereOn = (house: House, member: Member, date: Day): boolean => {
  if (!member.listed || member.departure === 'withdrawn') return false
  if (member.leftAt && todayIn(house, member.leftAt) <= date) return false
  const joined = todayIn(house, member.joinedAt)
  return (
    joined <= date ||
    monthOf(joined) === monthOf(todayIn(house, house.createdAt))
  )
}

/** Those who are expected at the table on a day, in joining order. */
export const residentsOn = (books: Books, date: Day): Member[] =>
  inJoiningOrder(books.members).filter((member) =>
    livedThereOn(books.house, member, date),
  )

/**
 * The cells that "everyone's usual" would change on a day. A day gone by keeps
 * its counts, whatever the usual has become since.
 */
export const usualFill = (
  books: Books,
  date: Day,
  today: Day,
): (CellAddress & { count: number })[] =>
  residentsOn(books, date).flatMap((member) =>
    SLOTS.flatMap((slot) => {
      const at = { memberId: member.id, date, slot }
      const cell = cellAt(books, at)
      const count = usualOf(books.house, member, date)[slot]
      const isEaten = date < today && typeof cell?.count === 'number'
      const isSettled = isEaten || isTyped(cell) || (cell?.count ?? 0) === count
      return isSettled ? [] : [{ ...at, count }]
    }),
  )

/** One member's month by `placeOf`, since every tap sums a whole hostel's. */
const countsOf = memoised((cells: ById<MealCell>) => {
  const counts = new Float32Array(31 * SLOTS.length)
  for (const cell of Object.values(cells))
    counts[placeOf(cell)] = cell.count ?? 0
  return counts
})

const tallies = memoised((cells: Ledger['meals']) => {
  const everyone = Object.values(cells).map(countsOf)
  return cached((date: Day) => {
    const meals = { breakfast: 0, lunch: 0, dinner: 0 }
    const eaters = { ...meals }
    for (const slot of SLOTS) {
      const place = placeOf({ date, slot })
      let sum = 0
      let people = 0
      for (const counts of everyone) {
        const count = counts[place] ?? 0
        sum += count
        if (count) people += 1
      }
      meals[slot] = sum
      eaters[slot] = people
    }
    return { meals, eaters }
  })
})

const tallyOn = (books: Books, date: Day) =>
  tallies(ledgerOf(books, monthOf(date)).meals)(date)

/** The meals put down for a day, by meal: what the cook makes. */
export const headcountOn = (books: Books, date: Day): Pattern =>
  tallyOn(books, date).meals

/** How many members those are for, since a half meal is still a whole plate. */
export const eatersOn = (books: Books, date: Day): Pattern =>
  tallyOn(books, date).eaters

/**
 * The past days of a month that look forgotten: most of those who usually eat
 * have no count at all, or some have none and nobody ate. One member's own
 * entry says nothing about the others.
 * A new house is watched from its first count on or, if it is copying in an
 * earlier month, from that month's first day.
 */
export const unfilledDays = (
  books: Books,
  monthId: MonthId,
  today: Day,
): Day[] => {
  const { meals } = ledgerOf(books, monthId)
  const everyone = inJoiningOrder(books.members).filter(({ listed }) => listed)
  const totalOf = ({ id }: Member, day: Day): number | undefined =>
    meals[id] && totalsByDay(meals[id])[day]
  const hasCount = (member: Member, day: Day): boolean =>
    totalOf(member, day) !== undefined
  const isDue = (member: Member, day: Day): boolean =>
    SLOTS.some((slot) => usualOf(books.house, member, day)[slot] > 0)

  const days = daysOf(monthId).filter((day) => day < today)
  const hasBegun = Object.keys(books.months).some(
    (id) =>
      id < monthId &&
      (id < books.house.currentMonthId ||
        Object.keys(ledgerOf(books, id).meals).length > 0),
  )
  const first = hasBegun
    ? 0
    : days.findIndex((day) => everyone.some((one) => hasCount(one, day)))
  if (first < 0) return []
  const isBackdated =
    monthId < monthOf(todayIn(books.house, books.house.createdAt))
  return days.slice(isBackdated ? 0 : first).filter((day) => {
    const due = everyone.filter((member) => isDue(member, day))
    const blank = due.filter(
      (one) => !hasCount(one, day) && livedThereOn(books.house, one, day),
    )
    const counted = due.filter((member) => hasCount(member, day))
    const someoneAte = everyone.some((member) => totalOf(member, day))
    return blank.length > (someoneAte ? counted.length : 0)
  })
}

/** One serving of a meal for a member, even if they usually skip it or are away. */
export const servingOf = (house: House, member: Member, slot: Slot): number =>
  member.usual?.[slot] || house.usual[slot] || 1

/**
 * The cells to write when a member's days away become `away`: the range is
 * zeroed, and the zeros of days that it gives back, from today on, are emptied.
 */
export const awayCells = (
  books: Books,
  member: Member,
  away: Member['away'],
  today: Day,
): (CellAddress & { count: 0 | null })[] => {
  const after = { ...member, away }
  const { currentMonthId } = books.house
  return [currentMonthId, shiftMonth(currentMonthId, 1)]
    .filter((monthId) => takesEntries(books.house, monthId, today))
    .flatMap(daysOf)
    .flatMap((date) =>
      SLOTS.map((slot) => ({ memberId: member.id, date, slot })),
    )
    .flatMap((at): (CellAddress & { count: 0 | null })[] => {
      const wasAway = isAway(member, at.date)
      const isZero = cellAt(books, at)?.count === 0
      if (wasAway && at.date < today) return []
      if (isAway(after, at.date)) return isZero ? [] : [{ ...at, count: 0 }]
      return wasAway && isZero ? [{ ...at, count: null }] : []
    })
}
