import type { Books } from '../ledger/books'
import { monthOf, type Day, type MonthId } from '../ledger/dates'
import { newMonth, openMonthOf, takesEntries, todayIn } from '../ledger/months'
import { currentRowOf } from '../ledger/roster'
import type { Member, Rows } from '../ledger/rows'
import type { Context } from './define'
import { Refusal } from './refusal'

export const refuseMonth = (books: Books, monthId: MonthId): Refusal =>
  new Refusal(
    monthId < books.house.currentMonthId ? 'month_closed' : 'month_not_open',
  )

/** Refuses a month that takes no entries. A first waiting entry makes its row. */
export const enterMonth = ({ books, now }: Context, monthId: MonthId): Rows => {
  const { house } = books
  const isOpen = monthId === house.currentMonthId
  if (!isOpen && !takesEntries(house, monthId, todayIn(house, now))) {
    throw refuseMonth(books, monthId)
  }
  if (books.months[monthId]) return {}
  return {
    months: [
      newMonth({ ...openMonthOf(books), id: monthId, status: 'waiting' }),
    ],
  }
}

export const checkDate = (date: Day, monthId: MonthId): void => {
  if (monthOf(date) !== monthId) {
    throw new Refusal('date_outside_month', { field: 'date' })
  }
}

export const checkDistinct = (ids: readonly string[]): void => {
  if (new Set(ids).size < ids.length) throw new Refusal('listed_twice')
}

export const findMember = (books: Books, id: string): Member => {
  const member = currentRowOf(books, id)
  if (!member) throw new Refusal('member_not_found')
  return member
}

export const findActive = (books: Books, id: string): Member => {
  const member = findMember(books, id)
  if (member.active) return member
  throw new Refusal('member_inactive', { name: member.displayName })
}

/** A member whom an entry may name: one who is on the open month's roster. */
export const findListed = (books: Books, id: string): Member => {
  const member = findMember(books, id)
  if (member.listed) return member
  throw new Refusal('member_not_listed', { name: member.displayName })
}

/** A former member is billed for nothing in a month after the one they left in. */
export const checkStillThere = (
  { house }: Books,
  member: Member,
  monthId: MonthId,
): void => {
  if (member.leftAt && monthOf(todayIn(house, member.leftAt)) < monthId) {
    throw new Refusal('member_left', { name: member.displayName })
  }
}
