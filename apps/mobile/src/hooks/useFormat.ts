import { cached } from '@mess/shared/ledger/cached'
import {
  dayIn,
  dayInZone,
  noonOf,
  type Day,
  type Instant,
  type MonthId,
} from '@mess/shared/ledger/dates'
import type { Hundredths } from '@mess/shared/ledger/money'
import { partOfDay, timeInZone } from '@mess/shared/locales/clock'
import { numbersIn } from '@mess/shared/locales/numbers'
import { getFixedT } from 'i18next'
import { createContext, useContext, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../store/store'

export interface Format {
  /** "৳1,250.50", "−৳200.00", or "—" for null. */
  money(amount: Hundredths | null): string
  count(count: number): string
  /** "Wed, Jan 6" */
  day(day: Day): string
  weekday(day: Day): string
  /** "January 2027" */
  month(monthId: MonthId): string
  /** "8:30 PM" for "20:30". */
  time(time: string): string
  /** The same, for a moment on a time zone's clock. */
  timeAt(instant: Instant, timeZone: string): string
  /** "Jan 6, 2027, 8:30 PM" */
  moment(instant: Instant, timeZone: string): string
}

const createFormat = (language: string, currency: string): Format => {
  // `Intl` is slow on a phone, so nothing is set up before it is needed, and a
  // day or a count is formatted once.
  const count = cached((value: number) => numbersIn(language).format(value))
  const twoDigits = (value: number): string =>
    count(value).padStart(2, count(0))
  const symbol = /[A-Za-z]$/.test(currency) ? `${currency}\u00a0` : currency
  const dates = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined
    return cached((day: Day) => {
      format ??= new Intl.DateTimeFormat(language, {
        ...options,
        timeZone: 'UTC',
      })
      return format.format(noonOf(day))
    })
  }
  const weekday = dates({ weekday: 'short' })
  const monthOfDay = dates({ month: 'long', year: 'numeric' })
  const dateWithYear = dates({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  })
  const t = getFixedT(language)
  const time = (text: string): string => {
    const [hour = 0, minute = 0] = text.split(':').map(Number)
    return t(`clock.${partOfDay(hour)}`, {
      time: `${count(hour % 12 || 12)}:${twoDigits(minute)}`,
    })
  }
  const timeAt = (instant: Instant, timeZone: string): string =>
    time(timeInZone(instant, timeZone))
  return {
    // Units and hundredths are formatted apart, so no amount becomes a fraction.
    money: (amount) => {
      if (amount === null) return '—'
      const hundredths = Math.abs(amount) % 100
      const units = numbersIn(language).format(
        (Math.abs(amount) - hundredths) / 100,
      )
      const decimalMark = count(0.5).charAt(1)
      return `${amount < 0 ? '−' : ''}${symbol}${units}${decimalMark}${twoDigits(hundredths)}`
    },
    count,
    day: dates({ weekday: 'short', day: 'numeric', month: 'short' }),
    // Bangla's short Thursday is too long for a seventh of a small phone.
    weekday: (day) => weekday(day).replace('বৃহস্পতি', 'বৃহঃ'),
    month: (monthId) => monthOfDay(dayIn(monthId, 1)),
    time,
    timeAt,
    moment: (instant, timeZone) =>
      t('clock.moment', {
        date: dateWithYear(dayInZone(instant, timeZone)),
        time: timeAt(instant, timeZone),
      }),
  }
}

/** The format of the reader's language and the open house's currency. */
export const useHouseFormat = (): Format => {
  const { language } = useTranslation().i18n
  const currency = useAppSelector(
    (state) => state.sync.books?.house.currency ?? '',
  )
  return useMemo(() => createFormat(language, currency), [language, currency])
}

export const FormatContext = createContext<Format | null>(null)

export const useFormat = (): Format => useContext(FormatContext) as Format
