import type { Books } from './books'
import {
  dayInZone,
  monthOf,
  shiftMonth,
  type Day,
  type Instant,
  type MonthId,
} from './dates'
import type { House, Month } from './rows'

export const todayIn = (house: House, now: Instant): Day =>
  dayInZone(now, house.timeZone)

export const openMonthOf = (books: Books): Month =>
  books.months[books.house.currentMonthId] as Month

/** The month after the open one, once the calendar has passed the open one. */
export const waitingMonthId = (house: House, today: Day): MonthId | null =>
  monthOf(today) > house.currentMonthId
    ? shiftMonth(house.currentMonthId, 1)
    : null

export const takesEntries = (
  house: House,
  monthId: MonthId,
  today: Day,
): boolean =>
  monthId === house.currentMonthId || monthId === waitingMonthId(house, today)

/** The months that can still change: the open one, and any that waits. */
export const liveMonthIds = (months: readonly Month[]): MonthId[] =>
  months
    .filter(({ status }) => status === 'open' || status === 'waiting')
    .map(({ id }) => id)

export const newMonth = (
  fields: Pick<Month, 'id' | 'status' | 'pricingMode' | 'fixedRate'>,
): Month => ({
  id: fields.id,
  status: fields.status,
  pricingMode: fields.pricingMode,
  fixedRate: fields.fixedRate,
  openingCash: 0,
  mealRate: null,
  breakEvenRate: null,
  carriedForward: null,
  closedAt: null,
})
