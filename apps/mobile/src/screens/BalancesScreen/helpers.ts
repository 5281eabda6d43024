import { countedMembers } from '@mess/shared/ledger/analysis'
import type { Books } from '@mess/shared/ledger/books'
import type { Figures, MemberFigures } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'

interface Standing {
  word: 'credit' | 'owes' | 'square'
  tone: 'credit' | 'owes' | 'muted'
}

/** The month's members, the reader first. */
export const rowsToShow = (
  books: Books,
  figures: Figures,
  ownId: string,
): MemberFigures[] =>
  countedMembers(books, figures).sort(
    (a, b) => Number(b.memberId === ownId) - Number(a.memberId === ownId),
  )

export const standingOf = (balance: Hundredths): Standing => {
  if (balance > 0) return { word: 'credit', tone: 'credit' }
  if (balance < 0) return { word: 'owes', tone: 'owes' }
  return { word: 'square', tone: 'muted' }
}
