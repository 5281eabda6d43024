import type {
  AuditPage,
  AuditQuery,
  ChangePage,
  HouseDetails,
  MonthReply,
} from '@mess/shared/api/protocol'
import { isManager, may } from '@mess/shared/commands/access'
import { Refusal } from '@mess/shared/commands/refusal'
import { ledgerOf, type Books } from '@mess/shared/ledger/books'
import { toInstant, type MonthId } from '@mess/shared/ledger/dates'
import { figuresOf, type Figures } from '@mess/shared/ledger/figures'
import {
  liveMonthIds,
  openMonthOf,
  takesEntries,
  todayIn,
} from '@mess/shared/ledger/months'
import {
  packHouse,
  packLedger,
  type Snapshot,
} from '@mess/shared/ledger/packing'
import {
  activeMembers,
  currentRowOf,
  inJoiningOrder,
} from '@mess/shared/ledger/roster'
import { PERMISSIONS, type Invite, type Member } from '@mess/shared/ledger/rows'
import { auditPage } from '../db/audit'
import { changesAfter } from '../db/log'
import { rowsOfHouse } from '../db/rows'

import type { Db } from '../db/schema'
import type { Visit } from './membership'

// What a member can read of their house.

export const houseDetails = async (
  { db, books, actor }: Visit,
  unstored?: Invite,
): Promise<HouseDetails> => {
  const { house } = books
  const { pricingMode, fixedRate } = openMonthOf(books)
  const manager = activeMembers(books.members).find(
    ({ role }) => role === 'manager',
  )
  const details = {
    ...house,
    pricingMode,
    fixedRate,
    managerId: manager?.userId ?? null,
  }
  if (!may(house, actor, 'managePeople')) return details
  const invite = unstored ?? (await rowsOfHouse(db, house.id, 'invites'))[0]
  return { ...details, joinToken: invite?.token }
}

export const memberList = (books: Books): Member[] =>
  inJoiningOrder(books.members).map((member) =>
    member.active && isManager(books.house, member)
      ? { ...member, permissions: [...PERMISSIONS] }
      : member,
  )

export const liveMonthsOf = (books: Books): MonthId[] =>
  liveMonthIds(Object.values(books.months))

export const snapshot = (books: Books): Snapshot => ({
  ...packHouse(books),
  ledgers: Object.fromEntries(
    liveMonthsOf(books).map((id) => [id, packLedger(ledgerOf(books, id))]),
  ),
})

export const wholeMonth = (books: Books, monthId: MonthId): MonthReply => {
  const month = books.months[monthId]
  if (!month) throw new Refusal('month_not_found')
  return { seq: books.seq, month, ledger: packLedger(ledgerOf(books, monthId)) }
}

export const balances = (
  books: Books,
  monthId: MonthId,
): Figures & { seq: number } => {
  const figures = figuresOf(books, monthId)
  if (figures) return { seq: books.seq, ...figures }
  const today = todayIn(books.house, toInstant(Date.now()))
  const exists =
    books.months[monthId] || takesEntries(books.house, monthId, today)
  throw new Refusal(exists ? 'month_not_open' : 'month_not_found')
}

// The log only grows, so read up to the books' `seq` it needs no snapshot.

export const missedChanges = async (
  db: Db,
  { house, seq, mark: latest }: Books,
  { since, mark }: { since: number; mark?: string },
): Promise<ChangePage> => {
  const none = { changes: [], more: false }
  if (since > seq) return { ...none, diverged: true }
  const page =
    since === seq ? none : await changesAfter(db, house.id, since, seq)
  const markThen = page.changes[0]?.previous ?? latest
  return since > 0 && mark && mark !== markThen
    ? { ...none, diverged: true }
    : { ...page, diverged: false }
}

/** A member's history includes what they did before taking over a name's row. */
export const history = (
  db: Db,
  books: Books,
  { memberId, before = Infinity, ...rest }: AuditQuery,
): Promise<AuditPage> => {
  const filter = { ...rest, before: Math.min(before, books.seq + 1) }
  if (!memberId) return auditPage(db, books.house.id, filter)
  if (!books.members[memberId]) throw new Refusal('member_not_found')
  const merged = Object.keys(books.members).filter(
    (id) => currentRowOf(books, id)?.id === memberId,
  )
  return auditPage(db, books.house.id, {
    ...filter,
    memberIds: [memberId, ...merged],
  })
}
