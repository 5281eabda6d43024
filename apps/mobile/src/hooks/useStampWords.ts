import { dayInZone, type Instant } from '@mess/shared/ledger/dates'
import { useTranslation } from 'react-i18next'
import { useFormat } from './useFormat'

/** Words the day and the time of a moment on the house's clock. */
export const useStampWords = (
  timeZone: string,
): ((instant: Instant) => { day: string; time: string }) => {
  const { language } = useTranslation().i18n
  const format = useFormat()
  return (instant) => ({
    day: format.day(dayInZone(instant, timeZone)),
    time: new Date(instant).toLocaleTimeString(language, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    }),
  })
}
