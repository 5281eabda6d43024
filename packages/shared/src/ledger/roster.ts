import { ledgerOf, memoised, type Books, type ById } from './books'
import { lastDayOf, type Instant, type MonthId } from './dates'
import { todayIn } from './months'
import type { House, Member, RosterPlace } from './rows'

export interface Place {
  id: string
  shares: boolean
}

const byPosition = (a: { position: number }, b: { position: number }): number =>
  a.position - b.position

/** Everyone who has been in the house, in joining order. */
export const inJoiningOrder = memoised((members: ById<Member>): Member[] =>
  Object.values(members)
    .filter((member) => member.mergedInto === null)
    .sort(byPosition),
)

export const activeMembers = memoised((members: ById<Member>): Member[] =>
  inJoiningOrder(members).filter((member) => member.active),
)

const accounts = memoised(
  (members: ById<Member>) =>
    new Map(Object.values(members).map((member) => [member.userId, member])),
)

/** A user's row in the house, whether or not they are still in it. */
export const memberOfUser = (
  books: Books,
  userId: string,
): Member | undefined => accounts(books.members).get(userId)

/** The row that now answers for `id`, which differs once a name was taken over. */
export const currentRowOf = (books: Books, id: string): Member | undefined => {
  const member = books.members[id]
  return member?.mergedInto ? currentRowOf(books, member.mergedInto) : member
}

const openRoster = memoised((members: ById<Member>): Place[] =>
  inJoiningOrder(members)
    .filter((member) => member.listed)
    .map((member) => ({ id: member.id, shares: member.sharesUtilities })),
)

const frozenRoster = memoised((roster: ById<RosterPlace>): Place[] =>
  Object.values(roster)
    .sort(byPosition)
    .map((place) => ({ id: place.memberId, shares: place.shares })),
)

/** Who is in a month, in joining order. A closed month's answer never changes. */
export const rosterOf = (books: Books, monthId: MonthId): Place[] =>
  books.months[monthId]?.status === 'closed'
    ? frozenRoster(ledgerOf(books, monthId).roster)
    : openRoster(books.members)

/**
 * Someone who arrives after a month has ended shares none of its utilities,
 * unless the house itself is newer than the month and is copying in old books.
 */
export const sharesByDefault = (
  house: House,
  monthId: MonthId,
  joinedAt: Instant,
): boolean => {
  const lastDay = lastDayOf(monthId)
  return (
    todayIn(house, joinedAt) <= lastDay ||
    todayIn(house, house.createdAt) > lastDay
  )
}

const nameKey = (member: Member): string => member.displayName.toLowerCase()

/** Names by member id. A second Rafi is "Rafi (2)", by joining order. */
export const distinctNames = memoised((members: ById<Member>): ById<string> => {
  const seen = new Map<string, number>()
  const names: Record<string, string> = {}
  for (const member of Object.values(members)) {
    names[member.id] = member.displayName
  }
  for (const member of inJoiningOrder(members)) {
    if (!member.listed || member.departure === 'withdrawn') continue
    const nth = (seen.get(nameKey(member)) ?? 0) + 1
    seen.set(nameKey(member), nth)
    if (nth > 1) names[member.id] = `${member.displayName} (${nth})`
  }
  return names
})
