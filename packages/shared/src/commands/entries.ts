import * as z from 'zod'
import { entriesIn, ledgerOf, type Books } from '../ledger/books'
import type { MonthId } from '../ledger/dates'
import type { Entry, EntryTable, EntryTables, Member } from '../ledger/rows'
import { baseVersionOf } from '../ledger/versions'
import { demand, type Need } from './access'
import {
  defineCommand,
  given,
  pickChanged,
  type Audit,
  type Command,
  type Context,
  type Outcome,
  type Read,
} from './define'
import * as field from './fields'
import { checkDate, enterMonth } from './guards'
import { Refusal } from './refusal'

/** What sets one kind of money entry apart. The four commands follow from it. */
interface EntryKind<Name extends EntryTable> {
  table: Name
  /** Its list's place in the path, and its name in the API's summaries. */
  list: string
  noun: string
  /** For adding one, or for changing `entry`. */
  need(actor: Member, entry?: EntryTables[Name]): Need
  /** Refuses an entry that breaks a rule; returns it as it is to be stored. */
  check(books: Books, entry: EntryTables[Name]): EntryTables[Name]
  /** Refuses any change to an entry that must stay as it is. */
  guard?(entry: EntryTables[Name]): void
}

type OwnFields<Name extends EntryTable> = Omit<EntryTables[Name], keyof Entry>

const target = z.object({ monthId: field.monthId, id: field.reference })
const editTarget = target.extend({ baseVersion: z.int().min(1) })
const fresh = z.object({
  monthId: field.monthId,
  id: field.uuid,
  date: field.day,
})
type Target = z.output<typeof target>

export const newEntry = (
  { actor, now }: Context,
  { id, monthId, date }: z.output<typeof fresh>,
): Entry => ({
  id,
  monthId,
  date,
  version: 1,
  deleted: false,
  createdBy: actor.id,
  createdAt: now,
})

export const checkUnused = (
  books: Books,
  table: EntryTable,
  id: string,
): void => {
  if (Object.values(books.ledgers).some((ledger) => ledger[table][id])) {
    throw new Refusal('duplicate_id')
  }
}

export const entryOutcome = (
  context: Context,
  table: EntryTable,
  action: Audit['action'],
  before: Entry | null,
  after: Entry,
): Outcome => ({
  subject: { entity: table, id: after.id, monthId: after.monthId },
  rows: { ...enterMonth(context, after.monthId), [table]: [after] },
  audit: { action, before, after },
})

const entryAt = <Name extends EntryTable>(
  books: Books,
  table: Name,
  { monthId, id }: Target,
): EntryTables[Name] | undefined =>
  entriesIn(ledgerOf(books, monthId), table)[id]

const openForChange = <Name extends EntryTable>(
  kind: EntryKind<Name>,
  context: Context,
  at: Target,
): EntryTables[Name] => {
  const entry = entryAt(context.books, kind.table, at)
  demand(context, kind.need(context.actor, entry))
  enterMonth(context, at.monthId)
  if (!entry) throw new Refusal('entry_not_found')
  kind.guard?.(entry)
  return entry
}

const ownRow = (table: EntryTable) => ({
  offline: true,
  reads: ({ id }: { id: string }): Read[] => [{ table, ids: [id] }],
  writes: ({ id }: { id: string }): string[] => [id],
  uses: ({ id }: { id: string }): string[] => [id],
})

const callOn = (
  name: string,
  { monthId, id }: { monthId: MonthId; id: string },
) => [{ name, input: { monthId, id } }]

type TrashCommands = Record<'delete' | 'restore', Command<typeof target>>

/** Delete and restore. Doing either twice has the effect of once. */
export const trashCommands = <Name extends EntryTable>(
  kind: EntryKind<Name>,
): TrashCommands => {
  const { table, list, noun } = kind
  const decideTo =
    (deleted: boolean) =>
    (context: Context, at: Target): Outcome => {
      const before = openForChange(kind, context, at)
      const next = { ...before, deleted, version: before.version + 1 }
      const action = deleted ? 'delete' : 'restore'
      if (before.deleted === deleted) {
        const subject = { entity: table, id: at.id, monthId: at.monthId }
        return { subject, rows: {}, audit: null }
      }
      const after = deleted ? next : kind.check(context.books, next)
      return entryOutcome(context, table, action, before, after)
    }
  return {
    delete: defineCommand({
      ...ownRow(table),
      summary: `Move ${noun} to the trash`,
      method: 'DELETE',
      path: `/months/:monthId/${list}/:id`,
      input: target,
      decide: decideTo(true),
      undo: (at) => callOn(`${table}.restore`, at),
    }),
    restore: defineCommand({
      ...ownRow(table),
      summary: `Restore ${noun} from the trash`,
      method: 'POST',
      path: `/months/:monthId/${list}/:id/restore`,
      input: target,
      decide: decideTo(false),
      undo: (at) => callOn(`${table}.delete`, at),
    }),
  }
}

interface EntryCommands<Shape extends z.ZodRawShape> extends TrashCommands {
  add: Command<z.ZodObject<typeof fresh.shape & Shape>>
  edit: Command<
    z.ZodObject<
      typeof editTarget.shape &
        Optional<Shape & Pick<typeof fresh.shape, 'date'>>
    >
  >
}

type Optional<Shape extends z.ZodRawShape> = {
  [Key in keyof Shape]: z.ZodOptional<Shape[Key]>
}

/** Add, edit, delete and restore for one kind of money entry. */
export const entryCommands = <
  Name extends EntryTable,
  Shape extends z.ZodRawShape,
>(
  kind: EntryKind<Name> & {
    fields: Shape
    /** The values of the fields that may be left out when adding. */
    defaults: Partial<OwnFields<Name>>
    /** The members that some of the fields name. */
    people(fields: Partial<OwnFields<Name>>): (string | undefined)[]
  },
): EntryCommands<Shape> => {
  const { table, list, noun } = kind
  const own = z.object(kind.fields)
  const addInput = fresh.extend(own.shape)
  const editInput = editTarget
    .extend({ date: field.day.optional() })
    .extend(own.partial().shape)
  const uses = (input: { id: string }): string[] => [
    input.id,
    ...kind.people(input as never).filter((id) => id !== undefined),
  ]
  const checked = (
    books: Books,
    entry: EntryTables[Name],
  ): EntryTables[Name] => {
    checkDate(entry.date, entry.monthId)
    return kind.check(books, entry)
  }

  const add: Command<typeof fresh> = {
    ...ownRow(table),
    summary: `Add ${noun}`,
    method: 'POST',
    path: `/months/:monthId/${list}`,
    input: addInput as never,
    decide: (context, input) => {
      demand(context, kind.need(context.actor))
      enterMonth(context, input.monthId)
      checkUnused(context.books, table, input.id)
      const entry = {
        ...newEntry(context, input),
        ...kind.defaults,
        ...given(input),
      }
      const after = checked(context.books, entry as EntryTables[Name])
      return entryOutcome(context, table, 'create', null, after)
    },
    undo: (at) => callOn(`${table}.delete`, at),
    uses,
  }

  const edited = (
    books: Books,
    before: EntryTables[Name],
    { baseVersion, ...changes }: z.output<typeof editTarget>,
  ): EntryTables[Name] =>
    checked(books, { ...before, ...given(changes), version: baseVersion + 1 })

  const edit: Command<typeof editTarget> = {
    ...ownRow(table),
    summary: `Change ${noun}`,
    method: 'PATCH',
    path: `/months/:monthId/${list}/:id`,
    input: editInput as never,
    decide: (context, input) => {
      const before = openForChange(kind, context, input)
      if (before.deleted) throw new Refusal('entry_deleted')
      if (before.version !== input.baseVersion)
        throw new Refusal('stale_version')
      const after = edited(context.books, before, input)
      return entryOutcome(context, table, 'update', before, after)
    },
    undo: (input, before, { books }) => {
      const old = entryAt(before, table, input) as EntryTables[Name]
      const baseVersion = baseVersionOf(
        edited(before, old, input),
        entryAt(books, table, input),
      )
      return [
        {
          name: `${table}.edit`,
          input: { ...pickChanged(old, input), baseVersion },
        },
      ]
    },
    uses,
  }

  return {
    add: add as never,
    edit: edit as never,
    ...trashCommands(kind),
  }
}
