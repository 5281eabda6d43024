import { ledgerOf, type Books } from './books'
import { monthOf, type Day } from './dates'
import { cellAt, isTyped, usualOf, type CellAddress } from './meals'
import { sumBy } from './money'
import { todayIn } from './months'
import { inJoiningOrder } from './roster'
import { SLOTS, type House, type Member, type Pattern } from './rows'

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

/** The cells that "everyone's usual" would change on a day. */
export const usualFill = (
  books: Books,
  date: Day,
): (CellAddress & { count: number })[] =>
  residentsOn(books, date).flatMap((member) =>
    SLOTS.flatMap((slot) => {
      const at = { memberId: member.id, date, slot }
      const cell = cellAt(books, at)
      const count = usualOf(books.house, member, date)[slot]
      const isSettled = isTyped(cell) || (cell?.count ?? 0) === count
      return isSettled ? [] : [{ ...at, count }]
    }),
  )

/** The meals put down for a day, by meal: the cook's headcount. */
export const headcountOn = (books: Books, date: Day): Pattern => {
  const memberIds = Object.keys(ledgerOf(books, monthOf(date)).meals)
  const total = (slot: keyof Pattern): number =>
    sumBy(
      memberIds,
      (id) => cellAt(books, { memberId: id, date, slot })?.count ?? 0,
    )
  return {
    breakfast: total('breakfast'),
    lunch: total('lunch'),
    dinner: total('dinner'),
  }
}
