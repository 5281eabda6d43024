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
import { useMemo } from 'react'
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
  const numbers = numbersIn(language)
  const twoDigits = new Intl.NumberFormat(language, { minimumIntegerDigits: 2 })
  const decimalMark = numbers.format(0.5).charAt(1)
  const symbol = /[A-Za-z]$/.test(currency) ? `${currency}\u00a0` : currency
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(language, {
      ...options,
      timeZone: 'UTC',
    })
    return (day: Day): string => format.format(noonOf(day))
  }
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
      time: `${numbers.format(hour % 12 || 12)}:${twoDigits.format(minute)}`,
    })
  }
  const timeAt = (instant: Instant, timeZone: string): string =>
    time(timeInZone(instant, timeZone))
  return {
    // Units and hundredths are formatted apart, so no amount becomes a fraction.
    money: (amount) => {
      if (amount === null) return '—'
      const hundredths = Math.abs(amount) % 100
      const units = numbers.format((Math.abs(amount) - hundredths) / 100)
      return `${amount < 0 ? '−' : ''}${symbol}${units}${decimalMark}${twoDigits.format(hundredths)}`
    },
    count: (count) => numbers.format(count),
    day: dates({ weekday: 'short', day: 'numeric', month: 'short' }),
    // Bangla's short Thursday is too long for a seventh of a small phone.
    weekday: dates({ weekday: language === 'bn' ? 'narrow' : 'short' }),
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

/** Formatters are slow to make on a phone, so every screen shares them. */
const formats = new Map<string, Format>()

export const useFormat = (): Format => {
  const { language } = useTranslation().i18n
  const currency = useAppSelector(
    (state) => state.sync.books?.house.currency ?? '',
  )
  return useMemo(() => {
    const key = `${language} ${currency}`
    const format = formats.get(key) ?? createFormat(language, currency)
    formats.set(key, format)
    return format
  }, [language, currency])
}
