import * as z from 'zod'
import { PERMISSIONS, type AccessRequest, type Member } from '../ledger/rows'
import { demand } from './access'
import { defineCommand, subjectIn, type Context, type Outcome } from './define'
import * as field from './fields'
import { findActive } from './guards'
import { Refusal } from './refusal'
import { findClaimable } from './takeover'

const requestOutcome = (
  { books }: Context,
  after: AccessRequest,
  members: Member[] = [],
): Outcome => ({
  subject: subjectIn(books, 'requests', after.id),
  rows: { requests: [after], members },
  audit: {
    action: after.status === 'pending' ? 'create' : 'update',
    before: books.requests[after.id] ?? null,
    after,
  },
})

/** A member has one request for each thing: asking again reopens it. */
const ask = (
  context: Context,
  wish: Pick<AccessRequest, 'permission' | 'claimedId'>,
): Outcome =>
  requestOutcome(context, {
    id: `${context.actor.id}.${wish.permission ?? 'claim'}`,
    memberId: context.actor.id,
    ...wish,
    status: 'pending',
    updatedAt: context.now,
  })

export const requestPermission = defineCommand({
  summary: 'Ask the manager for a permission',
  method: 'POST',
  path: '/requests',
  input: z.object({ permission: field.permission }),
  offline: true,
  decide: (context, { permission }) =>
    ask(context, { permission, claimedId: null }),
})

export const claimName = defineCommand({
  summary: "Ask to take over a name's row",
  method: 'POST',
  path: '/members/:nameId/claim',
  input: z.object({ nameId: field.reference }),
  offline: true,
  decide: (context, { nameId }) =>
    ask(context, {
      permission: null,
      claimedId: findClaimable(context.books, nameId).id,
    }),
})

export const answerRequest = defineCommand({
  summary:
    'Approve or deny a permission, or deny a claim (a takeover approves one)',
  method: 'POST',
  path: '/requests/:id/answer',
  input: z.object({ id: field.reference, approve: z.boolean() }),
  offline: true,
  decide: (context, { id, approve }) => {
    const { books, now } = context
    demand(context, 'manager')
    const request = books.requests[id]
    if (!request) throw new Refusal('entry_not_found')
    const isSecondThought = approve && request.status === 'denied'
    if (request.status !== 'pending' && !isSecondThought)
      throw new Refusal('request_settled')
    const answered = { ...request, updatedAt: now }
    if (!approve)
      return requestOutcome(context, { ...answered, status: 'denied' })

    if (!request.permission) {
      throw new Refusal('invalid_input', {
        field: 'approve',
        cause: 'A claim is approved by its takeover',
      })
    }
    const member = findActive(books, request.memberId)
    const held = [...member.permissions, request.permission]
    const permissions = PERMISSIONS.filter((one) => held.includes(one))
    return requestOutcome(context, { ...answered, status: 'approved' }, [
      { ...member, permissions },
    ])
  },
  undo: ({ id, approve }, before) => {
    const member = before.members[before.requests[id]?.memberId ?? '']
    if (!approve || !member) return []
    const input = { id: member.id, permissions: member.permissions }
    return [{ name: 'members.edit', input }]
  },
})
