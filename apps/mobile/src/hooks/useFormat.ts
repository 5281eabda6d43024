import {
  dayIn,
  noonOf,
  type Day,
  type MonthId,
} from '@mess/shared/ledger/dates'
import type { Hundredths } from '@mess/shared/ledger/money'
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
}

const createFormat = (language: string, currency: string): Format => {
  const numbers = new Intl.NumberFormat(language)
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
  const clock = new Intl.DateTimeFormat(language, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  })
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
    weekday: dates({ weekday: 'short' }),
    month: (monthId) => monthOfDay(dayIn(monthId, 1)),
    time: (time) => clock.format(new Date(`2000-01-01T${time}:00Z`)),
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
