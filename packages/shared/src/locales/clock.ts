import type { Instant } from '../ledger/dates'
import type { english } from './english'

type DayPart = Exclude<keyof typeof english.clock, 'moment'>

/** The hour at which each part starts, the latest first. */
const DAY_PARTS: [number, DayPart][] = [
  [20, 'night'],
  [18, 'evening'],
  [16, 'afternoon'],
  [12, 'midday'],
  [6, 'morning'],
  [4, 'dawn'],
]

/**
 * Intl ends a Bangla time with "PM", and Hermes on Android has no `dayPeriod`,
 * so the locale files name the part of the day.
 */
export const partOfDay = (hour: number): DayPart =>
  DAY_PARTS.find(([from]) => hour >= from)?.[1] ?? 'smallHours'

const zoneClocks = new Map<string, Intl.DateTimeFormat>()

/** The HH:mm that a time zone's clocks show at `instant`. */
export const timeInZone = (instant: Instant, timeZone: string): string => {
  const clock =
    zoneClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
      timeZone,
    })
  zoneClocks.set(timeZone, clock)
  // Some engines call the hour after midnight 24.
  return clock.format(new Date(instant)).replace(/^24/, '00')
}
