import { isManager } from '@mess/shared/commands/access'
import type { Books } from '@mess/shared/ledger/books'
import type { AccessRequest, Member } from '@mess/shared/ledger/rows'

/** The requests that wait for the reader's answer, the oldest first. */
export const requestsFor = (books: Books, reader: Member): AccessRequest[] =>
  Object.values(isManager(books.house, reader) ? books.requests : {})
    .filter(
      ({ status, memberId }) =>
        status === 'pending' && books.members[memberId]?.active,
    )
    .sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))
