import type { Books } from '@mess/shared/ledger/books'
import { activeMembers } from '@mess/shared/ledger/roster'
import type { Member } from '@mess/shared/ledger/rows'

/** Rows that could be the same person: accounts for a name, names for an account. */
export const counterpartsOf = (books: Books, member: Member): Member[] =>
  activeMembers(books.members).filter(
    ({ userId }) => (userId === null) !== (member.userId === null),
  )
