import { SLOTS, type Slot } from '@mess/shared/ledger/rows'
import { useEffect, useState } from 'react'
import { everyDayAt } from '../../platform/daily'
import { useReminders } from '../../store/reminders'

/** The meal whose reminder came due while the device would not notify. */
export const useDueReminder = (): [Slot | null, () => void] => {
  const { reminders, permission } = useReminders()
  const [due, setDue] = useState<Slot | null>(null)
  const isSilenced = permission !== 'granted'

  useEffect(() => {
    if (!isSilenced) return
    const stops = SLOTS.filter((slot) => reminders[slot].enabled).map((slot) =>
      everyDayAt(reminders[slot].time, () => setDue(slot)),
    )
    return () => stops.forEach((stop) => stop())
  }, [reminders, isSilenced])

  return [due, () => setDue(null)]
}
