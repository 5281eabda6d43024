import { monthOf, nearestDayIn, type Day, type MonthId } from './dates'
import { waitingMonthId } from './months'
import type { House } from './rows'

/** The months that a new entry may be dated in while `shown` is on show. */
export const entryMonths = (
  house: House,
  shown: MonthId,
  today: Day,
): MonthId[] => {
  const waiting = waitingMonthId(house, today)
  return waiting && shown >= house.currentMonthId
    ? [house.currentMonthId, waiting]
    : [shown]
}

/** Today if it takes entries; in older books, the nearest day of the month on show. */
export const startingDay = (house: House, shown: MonthId, today: Day): Day =>
  entryMonths(house, shown, today).includes(monthOf(today))
    ? today
    : nearestDayIn(shown, today)
