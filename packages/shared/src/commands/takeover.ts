import * as z from 'zod'
import { ledgerOf, mergeRows, type Books, type Ledger } from '../ledger/books'
import { cellId, overwrites } from '../ledger/meals'
import { liveMonthIds } from '../ledger/months'
import {
  ENTRY_TABLES,
  PERMISSIONS,
  type AccessRequest,
  type Entry,
  type MealCell,
  type Member,
  type Rows,
  type SpecialMeal,
} from '../ledger/rows'
import { demand } from './access'
import { defineCommand, subjectIn, type Context, type Read } from './define'
import * as field from './fields'
import { findActive } from './guards'
import { departed, someoneShares } from './membership'
import { Refusal } from './refusal'

const rosterIds = (books: Books, memberIds: string[]): string[] =>
  Object.keys(books.months).flatMap((monthId) =>
    memberIds.map((memberId) => `${monthId}/${memberId}`),
  )

/** A name that someone with an account may take over. */
export const findClaimable = (books: Books, id: string): Member => {
  const member = findActive(books, id)
  if (member.userId === null) return member
  throw new Refusal('already_claimed', { name: member.displayName })
}

const movedCells = (ledger: Ledger, from: string, to: string): MealCell[] =>
  Object.values(ledger.meals[from] ?? {})
    .filter((cell) => cell.count !== null)
    .flatMap((cell) => {
      const emptied = {
        ...cell,
        count: null,
        untouched: true,
        loweredFrom: null,
      }
      const id = cellId({ ...cell, memberId: to })
      const rival = ledger.meals[to]?.[id]
      const wins =
        rival?.count == null || overwrites(cell, cell.untouched, rival)
      return wins ? [emptied, { ...cell, id, memberId: to }] : [emptied]
    })

/** Listed under both names, the person still ate once: the larger helping stands. */
const movedParticipants = (
  participants: SpecialMeal['participants'],
  moved: (id: string) => string,
): SpecialMeal['participants'] => {
  const eaten = new Map<string, number>()
  for (const { memberId, portions } of participants) {
    const id = moved(memberId)
    eaten.set(id, Math.max(portions, eaten.get(id) ?? 0))
  }
  return [...eaten].map(([memberId, portions]) => ({ memberId, portions }))
}

const PERSON_FIELDS = ['memberId', 'shopperId', 'createdBy']

const movedEntries = (entries: Entry[], from: string, to: string): Entry[] => {
  const moved = (id: string): string => (id === from ? to : id)
  return entries.flatMap((entry) => {
    const changes = Object.entries(entry).flatMap(([key, value]) => {
      if (PERSON_FIELDS.includes(key) && value === from) return [[key, to]]
      if (key !== 'participants') return []
      const people = value as SpecialMeal['participants']
      const isNamed = people.some(({ memberId }) => memberId === from)
      return isNamed ? [[key, movedParticipants(people, moved)]] : []
    })
    if (!changes.length) return []
    return [
      { ...entry, ...Object.fromEntries(changes), version: entry.version + 1 },
    ]
  })
}

const movedRows = (ledger: Ledger, from: string, to: string): Rows => ({
  ...Object.fromEntries(
    ENTRY_TABLES.map((table) => [
      table,
      movedEntries(Object.values(ledger[table]), from, to),
    ]),
  ),
  meals: movedCells(ledger, from, to),
  duties: Object.values(ledger.duties)
    .filter((duty) => duty.memberId === from)
    .map((duty) => ({ ...duty, memberId: to })),
})

/** The joiner's own claim is granted, a rival's is denied, and the rest follow them. */
const movedRequests = (
  { books, now }: Context,
  joiner: Member,
  name: Member,
): AccessRequest[] =>
  Object.values(books.requests)
    .filter((request) => request.status === 'pending')
    .flatMap((request): AccessRequest[] => {
      const isOwn = request.memberId === joiner.id
      if (!isOwn && request.claimedId !== name.id) return []
      if (request.permission) return [{ ...request, memberId: name.id }]
      return [
        { ...request, status: isOwn ? 'approved' : 'denied', updatedAt: now },
      ]
    })

export const takeOverName = defineCommand({
  summary: "Give a name's row, history and all, to someone who has joined",
  method: 'POST',
  path: '/members/:nameId/takeover',
  input: z.object({ nameId: field.reference, joinerId: field.reference }),
  offline: false,
  reads: ({ nameId, joinerId }, books): Read[] => [
    ...liveMonthIds(Object.values(books.months)).map((monthId) => ({
      monthId,
    })),
    { table: 'roster', ids: rosterIds(books, [nameId, joinerId]) },
  ],
  decide: (context, { nameId, joinerId }) => {
    const { books, now } = context
    demand(context, 'manager')
    const name = findClaimable(books, nameId)
    const joiner = findActive(books, joinerId)
    if (joiner.userId === null) {
      throw new Refusal('account_required', { name: joiner.displayName })
    }
    if (joiner.id !== joinerId) {
      throw new Refusal('already_claimed', { name: joiner.displayName })
    }
    const bothWereBilled = Object.entries(books.ledgers).some(
      ([id, { roster }]) =>
        roster[`${id}/${name.id}`] && roster[`${id}/${joiner.id}`],
    )
    if (bothWereBilled) throw new Refusal('both_in_closed_month')

    const retired: Member = {
      ...departed(joiner, 'merged', now, false),
      userId: null,
      listed: false,
      mergedInto: name.id,
    }
    const held = [...joiner.permissions, ...name.permissions]
    const after: Member = {
      ...name,
      userId: joiner.userId,
      role: joiner.role,
      permissions: PERMISSIONS.filter((permission) =>
        held.includes(permission),
      ),
      sharesUtilities: name.sharesUtilities || !someoneShares(books, [retired]),
      usual: joiner.usual ?? name.usual,
      away: joiner.away ?? name.away,
    }
    const read = books.noticeReads[joiner.id]
    return {
      subject: subjectIn(books, 'members', name.id),
      rows: mergeRows(
        {
          // The account is let go before it is taken up: it is a unique key.
          members: [retired, after],
          requests: movedRequests(context, joiner, name),
          noticeReads: read ? [{ ...read, id: name.id }] : [],
        },
        ...liveMonthIds(Object.values(books.months)).map((monthId) =>
          movedRows(ledgerOf(books, monthId), joiner.id, name.id),
        ),
      ),
      audit: { action: 'update', before: joiner, after },
    }
  },
})
