import { getDaysInMonth } from 'date-fns/getDaysInMonth'

/** A calendar day, `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type Day = string
/** A calendar month, `YYYY-MM`. */
export type MonthId = string
/** A moment, as `Date.toISOString` writes it, so it too sorts as text. */
export type Instant = string

const twoDigits = (value: number): string => String(value).padStart(2, '0')

export const toInstant = (epochMs: number): Instant =>
  new Date(epochMs).toISOString()

export const justAfter = (instant: Instant): Instant =>
  toInstant(Date.parse(instant) + 1)

export const laterOf = <Text extends string>(a: Text, b: Text): Text =>
  a > b ? a : b

export const monthOf = (day: Day): MonthId => day.slice(0, 7)

export const dayNumber = (day: Day): number => Number(day.slice(8))

export const dayIn = (monthId: MonthId, number: number): Day =>
  `${monthId}-${twoDigits(number)}`

/** Noon UTC of a day. Read or format it in UTC, and it is that day anywhere. */
export const noonOf = (day: Day): Date => new Date(`${day}T12:00:00Z`)

export const shiftDay = (day: Day, days: number): Day =>
  toInstant(noonOf(day).getTime() + days * 86_400_000).slice(0, 10)

export const shiftMonth = (monthId: MonthId, months: number): MonthId => {
  const date = noonOf(dayIn(monthId, 1))
  date.setUTCMonth(date.getUTCMonth() + months)
  return date.toISOString().slice(0, 7)
}

const lengthOf = (monthId: MonthId): number =>
  getDaysInMonth(noonOf(dayIn(monthId, 15)))

export const lastDayOf = (monthId: MonthId): Day =>
  dayIn(monthId, lengthOf(monthId))

export const daysOf = (monthId: MonthId): Day[] =>
  Array.from({ length: lengthOf(monthId) }, (_, i) => dayIn(monthId, i + 1))

/** The day of a month that is nearest to `day`. */
export const nearestDayIn = (monthId: MonthId, day: Day): Day => {
  if (monthOf(day) === monthId) return day
  return monthOf(day) < monthId ? dayIn(monthId, 1) : lastDayOf(monthId)
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>()

const formatInZone = (instant: Instant, timeZone: string): Day => {
  const key = timeZone.toLowerCase()
  const format =
    zoneFormats.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
  zoneFormats.set(key, format)
  const [month, day, year] = format.format(new Date(instant)).split('/')
  return `${year}-${month}-${day}`
}

const MINUTES_KEPT = 2000
const daysByMinute = new Map<string, Day>()

/** The calendar day that `instant` falls on in a time zone. */
export const dayInZone = (instant: Instant, timeZone: string): Day => {
  // Intl is slow, on phones above all, and a day turns only on a whole minute.
  const key = instant.slice(0, 16) + timeZone
  const day = daysByMinute.get(key) ?? formatInZone(instant, timeZone)
  if (daysByMinute.size >= MINUTES_KEPT) daysByMinute.clear()
  daysByMinute.set(key, day)
  return day
}

/** A moment that falls on `day` in a time zone. */
export const momentOn = (day: Day, timeZone: string): Instant => {
  const noon = toInstant(noonOf(day).getTime())
  // Noon UTC is the next day already in zones from +12 on.
  return dayInZone(noon, timeZone) === day ? noon : `${day}T00:00:00.000Z`
}

export const isTimeZone = (name: string): boolean => {
  try {
    dayInZone(toInstant(0), name)
    return true
  } catch {
    return false
  }
}
