import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest'
import { dayOfEdit, mealNeed } from '../src/commands/access'
import {
  dayInZone,
  daysOf,
  lastDayOf,
  shiftDay,
  shiftMonth,
} from '../src/ledger/dates'
import { todayIn, waitingMonthId } from '../src/ledger/months'

const house = { timeZone: 'Asia/Dhaka', currentMonthId: '2026-02' }
const DAWN_IN_DHAKA = '2026-02-28T22:30:00.000Z'

describe.each(['America/Los_Angeles', 'Asia/Dhaka', 'Pacific/Kiritimati'])(
  'on a phone set to %s',
  (zone) => {
    beforeAll(() => void vi.stubEnv('TZ', zone))
    afterAll(() => void vi.unstubAllEnvs())

    it('March runs from the 1st to the 31st', () => {
      const days = daysOf('2026-03')
      expect([days[0], days.at(-1), days.length]).toEqual([
        '2026-03-01',
        '2026-03-31',
        31,
      ])
    })

    it('February has a 29th only in a leap year', () => {
      expect(lastDayOf('2026-02')).toBe('2026-02-28')
      expect(lastDayOf('2028-02')).toBe('2028-02-29')
    })

    it('days and months step over clock changes and the new year', () => {
      expect(shiftDay('2026-03-01', -1)).toBe('2026-02-28')
      expect(shiftDay('2026-03-07', 2)).toBe('2026-03-09')
      expect(shiftMonth('2026-12', 1)).toBe('2027-01')
    })

    it("breakfast at 04:30 on 1 March in a Dhaka house is today's", () => {
      const today = todayIn(house, DAWN_IN_DHAKA)
      const cell = { memberId: 'A', date: '2026-03-01' }
      expect(today).toBe('2026-03-01')
      expect(mealNeed(house, { id: 'A' }, cell, today)).toBeNull()
    })
  },
)

it('one instant falls on different days in different houses', () => {
  expect(dayInZone(DAWN_IN_DHAKA, 'America/Los_Angeles')).toBe('2026-02-28')
  expect(dayInZone(DAWN_IN_DHAKA, 'Pacific/Kiritimati')).toBe('2026-03-01')
})

it('the next month waits only once the calendar has passed the open one', () => {
  expect(waitingMonthId(house, '2026-02-28')).toBeNull()
  expect(waitingMonthId(house, '2026-03-01')).toBe('2026-03')
})

it('an offline edit keeps its own day for 48 hours and no longer', () => {
  const arriving = (now) => dayOfEdit(house, DAWN_IN_DHAKA, now)
  expect(arriving('2026-03-02T22:30:00.000Z')).toBe('2026-03-01')
  expect(arriving('2026-03-02T22:30:00.001Z')).toBe('2026-03-03')
})
