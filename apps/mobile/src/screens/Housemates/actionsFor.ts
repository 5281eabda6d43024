import { may } from '@mess/shared/commands/access'
import type { Books } from '@mess/shared/ledger/books'
import type { Member } from '@mess/shared/ledger/rows'
import { counterpartsOf } from './counterpartsOf'

type MemberAction =
  | 'rename'
  | 'samePerson'
  | 'handOver'
  | 'noManager'
  | 'readmit'
  | 'remove'
  | 'leave'

/** What `reader` may do about `member`, in the order that it is listed. */
export const actionsFor = (
  books: Books,
  reader: Member,
  member: Member,
): MemberAction[] => {
  const manages = may(books.house, reader, 'manager')
  const managesPeople = may(books.house, reader, 'managePeople')
  const isOwn = member.id === reader.id
  const isTheManager = member.role === 'manager'
  const { active, userId, mergedInto } = member
  if (mergedInto !== null) return []
  const allowed: Record<MemberAction, boolean> = {
    rename: isOwn || (isTheManager ? manages : managesPeople),
    samePerson: manages && active && counterpartsOf(books, member).length > 0,
    handOver: manages && active && userId !== null && !isTheManager,
    noManager: isOwn && isTheManager,
    readmit: managesPeople && !active,
    remove: managesPeople && active && !isOwn && !isTheManager,
    leave: isOwn,
  }
  const actions = Object.keys(allowed) as MemberAction[]
  return actions.filter((action) => allowed[action])
}
