import { may } from '@mess/shared/commands/access'
import { unfilledDays } from '@mess/shared/ledger/attendance'
import type { Day } from '@mess/shared/ledger/dates'
import { waitingMonthId } from '@mess/shared/ledger/months'
import { useMemo } from 'react'
import { useHouse } from '../../hooks/useHouse'

/** The forgotten days that the reader may fill, in the open and waiting months. */
export const useMissedDays = (): Day[] => {
  const { books, house, me, today } = useHouse()
  return useMemo(
    () =>
      may(house, me, 'mealEdit')
        ? [house.currentMonthId, waitingMonthId(house, today)].flatMap((id) =>
            id ? unfilledDays(books, id, today) : [],
          )
        : [],
    [books, house, me, today],
  )
}
