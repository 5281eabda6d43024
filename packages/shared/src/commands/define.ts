import type * as z from 'zod'
import type { Books } from '../ledger/books'
import type { Instant, MonthId } from '../ledger/dates'
import type { Member, MonthTable, Rows, Tables } from '../ledger/rows'

/** What only the server can know. A command that uses it is made online. */
export interface Facts {
  invite?: { code: string; token: string }
  /** When the premium that the actor bought for themselves runs out. */
  premiumUntil?: Instant | null
}

export interface Context {
  books: Books
  actor: Member
  now: Instant
  commandId: string
  facts: Facts
  /** Set on the phone, where `now` is when it was made and not when it arrives. */
  isForecast?: boolean
}

/** The month rows that the server loads: some by id, or a whole month. */
export type Read = { table: MonthTable; ids: string[] } | { monthId: MonthId }

export interface Subject {
  entity: keyof Tables
  id: string
  monthId: MonthId
}

export interface Audit {
  action: 'create' | 'update' | 'delete' | 'restore'
  before: unknown
  after: unknown
}

export interface Outcome {
  subject: Subject
  rows: Rows
  /** Null when the write had already been made, as a second delete has. */
  audit: Audit | null
}

/** A command by name, as the outbox stores it. */
export interface Call {
  name: string
  input: Record<string, unknown>
}

/**
 * One kind of write. The phone runs `decide` to show the result at once, and
 * the server runs the same function to make it so.
 */
export interface Command<Schema extends z.ZodObject = z.ZodObject> {
  summary: string
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Below `/houses/:houseId`. Its `:parameters` are fields of the input. */
  path: string
  input: Schema
  /**
   * Whether it may wait in the outbox. Such a command reads month rows by id
   * only, which also lets the server commit many of them together.
   */
  offline: boolean
  reads?(input: z.output<Schema>, books: Books): Read[]
  /** Checks who may and what is allowed, and returns the rows. Pure. */
  decide(context: Context, input: z.output<Schema>): Outcome
  /** The commands that take it back, given the books from before it. */
  undo?(
    input: z.output<Schema>,
    before: Books,
    context: Pick<Context, 'books' | 'now' | 'commandId'>,
  ): Call[]
  /** Ids of rows that it makes or changes, and ids that it builds on. */
  writes?(input: z.output<Schema>): string[]
  uses?(input: z.output<Schema>): string[]
  /** Commands in quick succession with the same key merge into the last. */
  burstKey?(input: z.output<Schema>): string | undefined
}

export const defineCommand = <Schema extends z.ZodObject>(
  command: Command<Schema>,
): Command<Schema> => command

export const pathParameters = (path: string): string[] =>
  (path.match(/:\w+/g) ?? []).map((parameter) => parameter.slice(1))

/** The subject of a write to a row that belongs to no month. */
export const subjectIn = (
  books: Books,
  entity: Subject['entity'],
  id: string,
): Subject => ({ entity, id, monthId: books.house.currentMonthId })

/** The fields of `source` that `changes` gives a value for. */
export const pickChanged = <Source extends object>(
  source: Source,
  changes: object,
): Partial<Source> =>
  Object.fromEntries(
    Object.entries(changes)
      .filter(([key, value]) => value !== undefined && key in source)
      .map(([key]) => [key, source[key as keyof Source]]),
  ) as Partial<Source>

/** `changes` without the fields that it leaves undefined. */
export const given = <Changes extends object>(
  changes: Changes,
): { [Key in keyof Changes]?: Exclude<Changes[Key], undefined> } =>
  pickChanged(changes, changes) as never
