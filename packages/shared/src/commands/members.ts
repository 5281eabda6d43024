import * as z from 'zod'
import type { Books } from '../ledger/books'
import { momentOn, monthOf, type Day, type Instant } from '../ledger/dates'
import { LIMITS } from '../ledger/limits'
import { todayIn } from '../ledger/months'
import { PERMISSIONS, type AccessRequest, type Member } from '../ledger/rows'
import { demand, isManager, planningNeed } from './access'
import {
  defineCommand,
  given,
  pickChanged,
  subjectIn,
  type Audit,
  type Call,
  type Context,
  type Outcome,
} from './define'
import * as field from './fields'
import { checkDistinct, findActive, findListed, findMember } from './guards'
import {
  checkSomeoneShares,
  departed,
  memberOutcome,
  memberUnchanged,
  newMembers,
  readmitted,
} from './membership'
import { Refusal } from './refusal'

const person = z.object({ id: field.uuid, displayName: field.name })
const target = z.object({ id: field.reference })

const manyOutcome = (
  books: Books,
  action: Audit['action'],
  members: Member[],
): Outcome => ({
  subject: subjectIn(books, 'members', members[0]?.id ?? ''),
  rows: { members },
  audit: {
    action,
    before: null,
    after: members.map(({ id, displayName }) => ({ id, displayName })),
  },
})

const addByName = (
  context: Context,
  people: z.output<typeof person>[],
): Member[] => {
  demand(context, 'managePeople')
  checkDistinct(people.map(({ id }) => id))
  const nameOnly = people.map((one) => ({ ...one, userId: null }))
  return newMembers(context.books, context.now, nameOnly)
}

const withdrawal = (people: { id: string }[]): Call[] => [
  { name: 'members.withdraw', input: { ids: people.map(({ id }) => id) } },
]

export const addMember = defineCommand({
  summary: 'Add a person by name',
  method: 'POST',
  path: '/members',
  input: person,
  offline: true,
  decide: (context, one) =>
    memberOutcome(
      context.books,
      'create',
      addByName(context, [one])[0] as Member,
    ),
  undo: (one) => withdrawal([one]),
  writes: ({ id }) => [id],
})

export const addMembers = defineCommand({
  summary: 'Add many people by name',
  method: 'POST',
  path: '/member-lists',
  input: z.object({
    people: z.array(person).min(1).max(LIMITS.members, 'too_many_members'),
  }),
  offline: true,
  decide: (context, { people }) =>
    manyOutcome(context.books, 'create', addByName(context, people)),
  undo: ({ people }) => withdrawal(people),
  writes: ({ people }) => people.map(({ id }) => id),
})

export const withdrawMembers = defineCommand({
  summary: 'Take back names that were added by mistake',
  method: 'POST',
  path: '/member-lists/withdraw',
  input: z.object({
    ids: z
      .array(field.reference)
      .min(1)
      .max(LIMITS.members, 'too_many_members'),
  }),
  offline: true,
  decide: (context, { ids }) => {
    const { books, now } = context
    demand(context, 'managePeople')
    checkDistinct(ids)
    const members = ids.map((id) => {
      const member = findActive(books, id)
      if (member.userId === null)
        return departed(member, 'withdrawn', now, false)
      throw new Refusal('already_claimed', { name: member.displayName })
    })
    checkSomeoneShares(books, members)
    return manyOutcome(books, 'delete', members)
  },
  uses: ({ ids }) => ids,
})

const dateRange = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, 'bad_range')

/** Granting a permission answers the request for it. */
const grantedRequests = (
  { books, now }: Context,
  member: Member,
): AccessRequest[] =>
  Object.values(books.requests)
    .filter(
      ({ memberId, status, permission }) =>
        memberId === member.id &&
        status === 'pending' &&
        permission !== null &&
        member.permissions.includes(permission),
    )
    .map((request) => ({ ...request, status: 'approved', updatedAt: now }))

export const editMember = defineCommand({
  summary:
    "Change a member's name, permissions, sharing, usual meals or days away",
  method: 'PATCH',
  path: '/members/:id',
  input: target.extend({
    displayName: field.name.optional(),
    permissions: z.array(field.permission).max(20).optional(),
    /** What `permissions` started from. With it, only the difference is made. */
    basePermissions: z.array(field.permission).max(20).optional(),
    sharesUtilities: z.boolean().optional(),
    usual: field.pattern.nullish(),
    away: dateRange.nullish(),
  }),
  offline: true,
  decide: (context, { id, basePermissions, ...asked }) => {
    const { books, actor } = context
    const changes = given(asked)
    const before = findMember(books, id)
    if (!Object.keys(changes).length) throw new Refusal('nothing_to_change')
    if ('permissions' in changes || 'sharesUtilities' in changes) {
      demand(context, 'manager')
    }
    if ('usual' in changes || 'away' in changes) {
      demand(context, planningNeed(books.house, actor, before.id))
    }
    if ('displayName' in changes && before.id !== actor.id) {
      demand(context, before.role === 'manager' ? 'manager' : 'managePeople')
    }
    if ('permissions' in changes) findActive(books, id)
    if ('sharesUtilities' in changes) findListed(books, id)

    const chosen = changes.permissions ?? before.permissions
    const base = basePermissions ?? before.permissions
    const permissions = PERMISSIONS.filter((one) => {
      const isChanged = chosen.includes(one) !== base.includes(one)
      return (isChanged ? chosen : before.permissions).includes(one)
    })
    const after = { ...before, ...changes, permissions }
    checkSomeoneShares(books, [after])
    const outcome = memberOutcome(books, 'update', after)
    const requests = grantedRequests(context, after)
    return { ...outcome, rows: { ...outcome.rows, requests } }
  },
  undo: (input, before) => [
    {
      name: 'members.edit',
      input: {
        ...pickChanged(findMember(before, input.id), input),
        basePermissions: input.permissions,
      },
    },
  ],
  uses: ({ id }) => [id],
})

const leavingMoment = (
  { books: { house }, now }: Context,
  leftOn?: Day,
): Instant => {
  if (!leftOn) return now
  if (leftOn > todayIn(house, now) || monthOf(leftOn) < house.currentMonthId)
    throw new Refusal('bad_leaving_day', { field: 'leftOn' })
  return momentOn(leftOn, house.timeZone)
}

export const removeMember = defineCommand({
  summary: 'Remove a member, or leave the house',
  method: 'DELETE',
  path: '/members/:id',
  input: target.extend({
    sharesUtilities: field.flag.optional(),
    /** Their first day away, where that was before today. */
    leftOn: field.day.optional(),
  }),
  offline: false,
  decide: (context, { id, sharesUtilities, leftOn }) => {
    const { books, actor } = context
    const isLeaving = id === actor.id
    if (!isLeaving || leftOn) demand(context, 'managePeople')
    const member = findMember(books, id)
    if (member.role === 'manager') {
      throw isManager(books.house, actor)
        ? new Refusal('successor_required')
        : new Refusal('manager_protected', { permission: 'manager' })
    }
    if (!member.active) return memberUnchanged(books, member)
    const departure = isLeaving ? 'left' : 'removed'
    const after = departed(
      member,
      departure,
      leavingMoment(context, leftOn),
      sharesUtilities ?? false,
    )
    checkSomeoneShares(books, [after])
    return memberOutcome(books, 'delete', after)
  },
})

export const readmitMember = defineCommand({
  summary: 'Readmit a former member',
  method: 'POST',
  path: '/members/:id/readmit',
  input: target,
  offline: false,
  decide: (context, { id }) => {
    const { books, now } = context
    demand(context, 'managePeople')
    const member = findMember(books, id)
    return member.active
      ? memberUnchanged(books, member)
      : memberOutcome(books, 'restore', readmitted(books, now, member))
  },
})
