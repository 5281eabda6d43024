import type { ById } from '@mess/shared/ledger/books'
import type { MemberFigures } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'
import type { Member } from '@mess/shared/ledger/rows'

const isBlank = (row: MemberFigures): boolean =>
  !(row.deposits || row.meals || row.utilityShare || row.specialShare)

/** The reader first, then joining order, without names that were added by mistake. */
export const rowsToShow = (
  rows: readonly MemberFigures[],
  members: ById<Member>,
  ownId: string,
): MemberFigures[] => [
  ...rows.filter((row) => row.memberId === ownId),
  ...rows.filter(
    (row) =>
      row.memberId !== ownId &&
      !(members[row.memberId]?.departure === 'withdrawn' && isBlank(row)),
  ),
]

export const standingOf = (balance: Hundredths) => {
  if (balance > 0) return { word: 'credit', tone: 'credit' } as const
  if (balance < 0) return { word: 'owes', tone: 'owes' } as const
  return { word: 'square', tone: 'muted' } as const
}
