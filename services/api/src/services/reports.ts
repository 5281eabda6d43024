import type {
  AuditPage,
  AuditQuery,
  ChangePage,
  HouseDetails,
  MonthReply,
} from '@mess/shared/api/protocol'
import { isManager, may } from '@mess/shared/commands/access'
import { Refusal } from '@mess/shared/commands/refusal'
import { ledgerOf } from '@mess/shared/ledger/books'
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
import { PERMISSIONS, type Member } from '@mess/shared/ledger/rows'
import { auditPage } from '../db/audit'
import { changesAfter, markAt } from '../db/log'
import { rowsOfHouse } from '../db/rows'
import type { BooksCache } from './booksCache'
import type { Visit } from './membership'

// What a member can read of their house.

export const houseDetails = async ({
  db,
  books,
  actor,
}: Visit): Promise<HouseDetails> => {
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
  const [invite] = await rowsOfHouse(db, house.id, 'invites')
  return { ...details, joinToken: invite?.token }
}

export const memberList = ({ books }: Visit): Member[] =>
  inJoiningOrder(books.members).map((member) =>
    member.active && isManager(books.house, member)
      ? { ...member, permissions: [...PERMISSIONS] }
      : member,
  )

export const snapshot = async (
  cache: BooksCache,
  { db, books }: Visit,
): Promise<Snapshot> => {
  const ids = liveMonthIds(Object.values(books.months))
  const loaded = await cache.withMonths(db, books, ids)
  const ledgers = ids.map(
    (id) => [id, packLedger(ledgerOf(loaded, id))] as const,
  )
  return { ...packHouse(loaded), ledgers: Object.fromEntries(ledgers) }
}

export const wholeMonth = async (
  cache: BooksCache,
  { db, books }: Visit,
  monthId: MonthId,
): Promise<MonthReply> => {
  const month = books.months[monthId]
  if (!month) throw new Refusal('month_not_found')
  const loaded = await cache.withMonths(db, books, [monthId])
  return {
    seq: books.seq,
    month,
    ledger: packLedger(ledgerOf(loaded, monthId)),
  }
}

export const balances = async (
  cache: BooksCache,
  { db, books }: Visit,
  monthId: MonthId,
): Promise<Figures & { seq: number }> => {
  if (!books.months[monthId]) {
    const today = todayIn(books.house, toInstant(Date.now()))
    throw new Refusal(
      takesEntries(books.house, monthId, today)
        ? 'month_not_open'
        : 'month_not_found',
    )
  }
  const figures = figuresOf(
    await cache.withMonths(db, books, [monthId]),
    monthId,
  )
  if (!figures) throw new Refusal('month_not_open')
  return { seq: books.seq, ...figures }
}

export const missedChanges = async (
  { db, books }: Visit,
  { since, mark }: { since: number; mark?: string },
): Promise<ChangePage> => {
  const houseId = books.house.id
  const isOtherHistory =
    since > 0 && !!mark && mark !== (await markAt(db, houseId, since))
  if (since > books.seq || isOtherHistory)
    return { changes: [], more: false, diverged: true }
  return { ...(await changesAfter(db, houseId, since)), diverged: false }
}

/** A member's history includes what they did before taking over a name's row. */
export const history = (
  { db, books }: Visit,
  { memberId, ...filter }: AuditQuery,
): Promise<AuditPage> => {
  if (!memberId) return auditPage(db, books.house.id, filter)
  const merged = Object.keys(books.members).filter(
    (id) => currentRowOf(books, id)?.id === memberId,
  )
  return auditPage(db, books.house.id, {
    ...filter,
    memberIds: [memberId, ...merged],
  })
}
