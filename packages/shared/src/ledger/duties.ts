import { ledgerOf, type Books } from './books'
import { monthOf, type Day } from './dates'
import { currentRowOf } from './roster'

/** Who does a day's bazar. A name that was taken over hands on its turns. */
export const dutyOn = (books: Books, day: Day): string | null => {
  const memberId = ledgerOf(books, monthOf(day)).duties[day]?.memberId
  return (memberId && currentRowOf(books, memberId)?.id) || null
}
