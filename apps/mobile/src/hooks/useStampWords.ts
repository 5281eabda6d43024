import { dayInZone, type Instant } from '@mess/shared/ledger/dates'
import { useFormat } from './useFormat'

/** Words the day and the time of a moment on the house's clock. */
export const useStampWords = (
  timeZone: string,
): ((instant: Instant) => { day: string; time: string }) => {
  const format = useFormat()
  return (instant) => ({
    day: format.day(dayInZone(instant, timeZone)),
    time: format.timeAt(instant, timeZone),
  })
}
