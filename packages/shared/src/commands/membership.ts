import type { Books } from '../ledger/books'
import type { Instant } from '../ledger/dates'
import { LIMITS } from '../ledger/limits'
import {
  activeMembers,
  inJoiningOrder,
  sharesByDefault,
} from '../ledger/roster'
import type { Member } from '../ledger/rows'
import { subjectIn, type Audit, type Outcome } from './define'
import { Refusal } from './refusal'

// The steps that the commands about people are made of.

const checkRoomFor = (books: Books, arrivals: number): void => {
  if (activeMembers(books.members).length + arrivals > LIMITS.members) {
    throw new Refusal('too_many_members')
  }
}

const arrival = ({ house }: Books, now: Instant) => ({
  active: true,
  departure: null,
  leftAt: null,
  listed: true,
  sharesUtilities: sharesByDefault(house, house.currentMonthId, now),
})

export const newMembers = (
  books: Books,
  now: Instant,
  people: Pick<Member, 'id' | 'userId' | 'displayName'>[],
): Member[] => {
  checkRoomFor(books, people.length)
  const taken = Object.keys(books.members).length
  const arrived = arrival(books, now)
  return people.map(({ id, userId, displayName }, i) => {
    if (books.members[id]) throw new Refusal('duplicate_id')
    return {
      id,
      userId,
      displayName,
      role: 'member',
      permissions: [],
      position: taken + i + 1,
      joinedAt: now,
      mergedInto: null,
      usual: null,
      away: null,
      ...arrived,
    }
  })
}

export const readmitted = (
  books: Books,
  now: Instant,
  member: Member,
): Member => {
  checkRoomFor(books, 1)
  const arrived = arrival(books, now)
  const sharesUtilities = member.sharesUtilities || arrived.sharesUtilities
  return { ...member, ...arrived, sharesUtilities, joinedAt: now }
}

export const departed = (
  member: Member,
  departure: Member['departure'],
  now: Instant,
  sharesUtilities: boolean,
): Member => ({
  ...member,
  role: 'member',
  permissions: [],
  active: false,
  departure,
  leftAt: now,
  sharesUtilities,
})

/** Whether anyone shares the open month's utilities once `changed` is written. */
export const someoneShares = (books: Books, changed: Member[]): boolean => {
  const next = new Map(changed.map((member) => [member.id, member]))
  return inJoiningOrder(books.members)
    .map((member) => next.get(member.id) ?? member)
    .some((member) => member.listed && member.sharesUtilities)
}

export const checkSomeoneShares = (books: Books, changed: Member[]): void => {
  if (!someoneShares(books, changed)) throw new Refusal('last_sharer')
}

export const memberOutcome = (
  books: Books,
  action: Audit['action'],
  after: Member,
): Outcome => ({
  subject: subjectIn(books, 'members', after.id),
  rows: { members: [after] },
  audit: { action, before: books.members[after.id] ?? null, after },
})

/** The outcome of a command that finds its work already done. */
export const memberUnchanged = (books: Books, member: Member): Outcome => ({
  subject: subjectIn(books, 'members', member.id),
  rows: {},
  audit: null,
})
