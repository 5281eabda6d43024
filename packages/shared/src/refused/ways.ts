import type { Need } from '../commands/access'
import { given, type Call } from '../commands/define'
import type { TypedCall } from '../commands/registry'
import { ledgerOf, type Books } from '../ledger/books'
import { nearestDayIn, type Day, type MonthId } from '../ledger/dates'
import { ENTRY_TABLES, type Entry, type EntryTable } from '../ledger/rows'
import type { RefusedGroup } from './groups'

/** An entry as it now stands, beside what a stale edit would make of it. */
export interface Conflict {
  theirs: Entry
  mine: Entry
  /** Puts mine over theirs. Empty where the two already agree. */
  redo: TypedCall[]
}

/** What can be done about a refusal, besides discarding it. */
export type Way =
  | { kind: 'retry' }
  | { kind: 'access'; need: NonNullable<Need> }
  | { kind: 'move'; call: TypedCall; date: Day }
  | { kind: 'compare'; conflict: Conflict }
  /** Its month is closed: only an adjustment can make up for it. */
  | { kind: 'late' }
  /** Its author is no longer in the house. */
  | { kind: 'stranded' }
  /** The books already say what it says. */
  | { kind: 'settled' }

/** The table and verb of a command on one money entry. */
export const entryCommandOf = (
  name: string,
): { table: EntryTable; verb: string } | null => {
  const [group, verb = ''] = name.split('.')
  const table = ENTRY_TABLES.find((one) => one === group)
  return table ? { table, verb } : null
}

/** What a run of commands on one entry comes to. */
const fold = (
  calls: readonly Call[],
): { fields: Record<string, unknown>; deleted: boolean } => {
  const fields = Object.assign({}, ...calls.map(({ input }) => given(input)))
  delete fields.baseVersion
  return { fields, deleted: !!calls.at(-1)?.name.endsWith('.delete') }
}

/** For a stale edit and the later commands on its entry. Null if that is gone. */
export const conflictOf = (
  books: Books,
  calls: readonly Call[],
): Conflict | null => {
  const table = entryCommandOf(calls[0]?.name ?? '')?.table
  const { fields, deleted } = fold(calls)
  const { monthId, id } = fields as { monthId: MonthId; id: string }
  const theirs = table && ledgerOf(books, monthId)[table][id]
  if (!theirs || theirs.deleted) return null

  const differs = Object.entries(fields).some(
    ([key, value]) =>
      JSON.stringify(value) !== JSON.stringify(theirs[key as keyof Entry]),
  )
  const input = { ...fields, baseVersion: theirs.version }
  const redo = [
    ...(differs ? [{ name: `${table}.edit`, input }] : []),
    ...(deleted ? [{ name: `${table}.delete`, input: { monthId, id } }] : []),
  ] as TypedCall[]
  return { theirs, mine: { ...theirs, ...fields, deleted }, redo }
}

/**
 * A moved entry keeps its id, and the rules take an id once in a house. So it
 * is stored before the refused one is dropped, and a repeat cannot double it.
 */
const moveOf = (books: Books, name: string, calls: readonly Call[]): Way => {
  const { fields, deleted } = fold(calls)
  if (deleted) return { kind: 'settled' }
  const monthId = books.house.currentMonthId
  const date = nearestDayIn(monthId, fields.date as Day)
  const call = { name, input: { ...fields, monthId, date } } as TypedCall
  return { kind: 'move', call, date }
}

/** Judged by the books as they are now, which may have moved since the refusal. */
export const wayOn = (
  books: Books | null,
  { causes: [cause], dependants }: RefusedGroup,
): Way => {
  const { name, input, refusal, houseId } = cause
  if (books?.house.id !== houseId) return { kind: 'stranded' }
  const calls = [cause, ...dependants]
  const command = entryCommandOf(name)
  const isClosed =
    typeof input.monthId === 'string' &&
    input.monthId < books.house.currentMonthId

  if (command?.verb === 'add') {
    const isThere = Object.values(books.ledgers).some(
      (ledger) => ledger[command.table][input.id as string],
    )
    if (isThere || refusal?.code === 'duplicate_id') return { kind: 'settled' }
    if (isClosed) return moveOf(books, name, calls)
  }
  if (isClosed) return { kind: 'late' }
  if (refusal?.permission) return { kind: 'access', need: refusal.permission }

  const conflict = command?.verb === 'edit' && conflictOf(books, calls)
  if (!conflict || conflict.theirs.version === input.baseVersion) {
    return { kind: 'retry' }
  }
  return conflict.redo.length
    ? { kind: 'compare', conflict }
    : { kind: 'settled' }
}
