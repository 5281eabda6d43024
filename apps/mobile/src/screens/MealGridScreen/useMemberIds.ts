import { nameMatcher } from '@mess/shared/input/search'
import { ledgerOf } from '@mess/shared/ledger/books'
import { rosterOf } from '@mess/shared/ledger/roster'
import { useMemo } from 'react'
import type { HouseView } from '../../hooks/useHouse'

/** The month's members whom `query` finds: the reader, then in joining order. */
export const useMemberIds = (
  { books, monthId, me, names }: HouseView,
  query: string,
): string[] => {
  const roster = rosterOf(books, monthId)
  const { members } = books
  const { meals } = ledgerOf(books, monthId)
  return useMemo(() => {
    const isSought = nameMatcher(query)
    const ids = roster
      .map(({ id }) => id)
      .filter((id) => members[id]?.departure !== 'withdrawn' || id in meals)
      .filter((id) => isSought(names[id]))
    return [
      ...ids.filter((id) => id === me.id),
      ...ids.filter((id) => id !== me.id),
    ]
  }, [roster, members, meals, names, query, me.id])
}
