import { noonOf, type Instant } from '@mess/shared/ledger/dates'
import { todayIn } from '@mess/shared/ledger/months'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useHouse } from '../../hooks/useHouse'

/** Words the day that a term ends on, with its year, in the house's zone. */
export const useEndDate = (): ((end: Instant) => string) => {
  const { language } = useTranslation().i18n
  const { house } = useHouse()
  return useMemo(() => {
    const format = new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    })
    return (end) => format.format(noonOf(todayIn(house, end)))
  }, [language, house])
}
