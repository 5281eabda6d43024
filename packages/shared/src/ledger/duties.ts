import { ledgerOf, type Books } from './books'
import { monthOf, type Day } from './dates'
import { todayIn } from './months'
import { currentRowOf } from './roster'

/** Who does a day's bazar. A name that was taken over hands on its turns; a leaver frees theirs. */
export const dutyOn = (books: Books, day: Day): string | null => {
  const memberId = ledgerOf(books, monthOf(day)).duties[day]?.memberId
  const member = memberId && currentRowOf(books, memberId)
  if (!member) return null
  const hasLeft = member.leftAt && todayIn(books.house, member.leftAt) <= day
  return hasLeft ? null : member.id
}
