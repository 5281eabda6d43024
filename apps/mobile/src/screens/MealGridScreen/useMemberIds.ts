import { rosterOf } from '@mess/shared/ledger/roster'
import { useMemo } from 'react'
import type { HouseView } from '../../hooks/useHouse'

/** The month's members: the reader, then the rest in joining order. */
export const useMemberIds = ({ books, monthId, me }: HouseView): string[] => {
  const roster = rosterOf(books, monthId)
  return useMemo(() => {
    const ids = roster.map(({ id }) => id)
    return [
      ...ids.filter((id) => id === me.id),
      ...ids.filter((id) => id !== me.id),
    ]
  }, [roster, me.id])
}
