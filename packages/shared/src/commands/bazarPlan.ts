import * as z from 'zod'
import { ledgerOf } from '../ledger/books'
import type { Duty, Note } from '../ledger/rows'
import { demand } from './access'
import { defineCommand, subjectIn } from './define'
import * as field from './fields'
import { checkDate, enterMonth, findActive } from './guards'

export const setBazarNote = defineCommand({
  summary: 'Write the bazar note',
  method: 'PUT',
  path: '/bazar-note',
  input: z.object({ text: field.note }),
  offline: true,
  decide: (context, { text }) => {
    const { books, actor, now } = context
    demand(context, 'bazarEntry')
    const after: Note = {
      id: 'bazar',
      text,
      updatedBy: actor.id,
      updatedAt: now,
    }
    return {
      subject: subjectIn(books, 'notes', after.id),
      rows: { notes: [after] },
      audit: { action: 'update', before: books.notes.bazar ?? null, after },
    }
  },
  undo: (_input, { notes }) => [
    { name: 'bazarNote.set', input: { text: notes.bazar?.text ?? '' } },
  ],
})

export const setDuty = defineCommand({
  summary: "Give a day's bazar duty to a member, or with null to nobody",
  method: 'PUT',
  path: '/months/:monthId/duties/:date',
  input: z.object({
    monthId: field.monthId,
    date: field.day,
    memberId: field.reference.nullable(),
  }),
  offline: true,
  reads: ({ date }) => [{ table: 'duties', ids: [date] }],
  decide: (context, { monthId, date, memberId }) => {
    const { books } = context
    demand(context, 'bazarEntry')
    const monthRows = enterMonth(context, monthId)
    checkDate(date, monthId)
    const after: Duty = {
      id: date,
      monthId,
      memberId: memberId && findActive(books, memberId).id,
    }
    const before = ledgerOf(books, monthId).duties[date] ?? null
    return {
      subject: { entity: 'duties', id: date, monthId },
      rows: { ...monthRows, duties: [after] },
      audit: { action: 'update', before, after },
    }
  },
  undo: ({ monthId, date }, before) => {
    const memberId = ledgerOf(before, monthId).duties[date]?.memberId ?? null
    return [{ name: 'duties.set', input: { monthId, date, memberId } }]
  },
  uses: ({ memberId }) => (memberId ? [memberId] : []),
})
