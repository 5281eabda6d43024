import * as z from 'zod'
import type { Books } from '../ledger/books'
import type { Instant } from '../ledger/dates'
import { activeMembers } from '../ledger/roster'
import type { Member, Notice, NoticeRead } from '../ledger/rows'
import { demand } from './access'
import { defineCommand, subjectIn, type Call, type Context } from './define'
import * as field from './fields'
import { Refusal } from './refusal'

export const pinnedNotice = (books: Books): Notice | undefined =>
  Object.values(books.notices).find((notice) => notice.pinned)

/** The pinned notice, unless this member has opened it. */
export const unreadNotice = (
  books: Books,
  memberId: string,
): Notice | undefined => {
  const notice = pinnedNotice(books)
  const isRead = books.noticeReads[memberId]?.noticeId === notice?.id
  return isRead ? undefined : notice
}

/** Newest first. */
export const pastNotices = (books: Books): Notice[] =>
  Object.values(books.notices)
    .filter((notice) => !notice.pinned && notice.text)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))

export interface Reader {
  member: Member
  /** Null until they open the notice. */
  readAt: Instant | null
}

/** Everyone now in the house, in joining order. */
export const readersOf = (books: Books, noticeId: string): Reader[] =>
  activeMembers(books.members).map((member) => {
    const read = books.noticeReads[member.id]
    return { member, readAt: read?.noticeId === noticeId ? read.readAt : null }
  })

const findNotice = (books: Books, id: string): Notice => {
  const notice = books.notices[id]
  if (!notice) throw new Refusal('entry_not_found')
  return notice
}

const readBy = ({ actor, now }: Context, noticeId: string): NoticeRead => ({
  id: actor.id,
  noticeId,
  readAt: now,
})

/** One notice is pinned at a time, so pinning takes the last one down. */
const withOthersDown = (books: Books, notice: Notice): Notice[] => {
  const other = pinnedNotice(books)
  const isDisplaced = notice.pinned && other && other.id !== notice.id
  return isDisplaced ? [{ ...other, pinned: false }, notice] : [notice]
}

const pinAsBefore = (id: string, before: Books): Call[] => {
  const earlier = pinnedNotice(before)
  const input = earlier
    ? { id: earlier.id, pinned: true }
    : { id, pinned: false }
  return [{ name: 'notices.setPinned', input }]
}

export const postNotice = defineCommand({
  summary: 'Pin a new notice',
  method: 'POST',
  path: '/notices',
  input: z.object({ id: field.uuid, text: field.filledNote }),
  offline: true,
  decide: (context, { id, text }) => {
    const { books, actor, now } = context
    demand(context, 'manager')
    if (books.notices[id]) throw new Refusal('duplicate_id')
    const after = {
      id,
      text,
      pinned: true,
      createdBy: actor.id,
      createdAt: now,
    }
    return {
      subject: subjectIn(books, 'notices', id),
      rows: {
        notices: withOthersDown(books, after),
        noticeReads: [readBy(context, id)],
      },
      audit: { action: 'create', before: null, after },
    }
  },
  undo: ({ id }, before) => [
    ...(pinnedNotice(before) ? pinAsBefore(id, before) : []),
    { name: 'notices.setPinned', input: { id, pinned: false, erase: true } },
  ],
  writes: ({ id }) => [id],
})

export const setNoticePinned = defineCommand({
  summary: 'Take a notice down, or pin it again',
  method: 'PATCH',
  path: '/notices/:id',
  input: z.object({
    id: field.reference,
    pinned: z.boolean(),
    /** Takes it off the past notices too. History keeps its words. */
    erase: z.boolean().optional(),
  }),
  offline: true,
  decide: (context, { id, pinned: asked, erase }) => {
    const { books } = context
    demand(context, 'manager')
    const before = findNotice(books, id)
    const subject = subjectIn(books, 'notices', id)
    const text = erase ? '' : before.text
    const pinned = asked && text !== ''
    if (before.pinned === pinned && before.text === text)
      return { subject, rows: {}, audit: null }
    const after = { ...before, pinned, text }
    return {
      subject,
      rows: {
        notices: withOthersDown(books, after),
        noticeReads: pinned ? [readBy(context, id)] : [],
      },
      audit: { action: 'update', before, after: { ...before, pinned } },
    }
  },
  undo: ({ id }, before) => pinAsBefore(id, before),
  uses: ({ id }) => [id],
})

export const readNotice = defineCommand({
  summary: 'Mark the pinned notice as read',
  method: 'POST',
  path: '/notices/:id/read',
  input: z.object({ id: field.reference }),
  offline: true,
  decide: (context, { id }) => {
    const { books, actor } = context
    const subject = subjectIn(books, 'noticeReads', id)
    const isNews = findNotice(books, id) === unreadNotice(books, actor.id)
    if (!isNews) return { subject, rows: {}, audit: null }
    const after = readBy(context, id)
    return {
      subject,
      rows: { noticeReads: [after] },
      audit: { action: 'create', before: null, after },
    }
  },
  uses: ({ id }) => [id],
})
