import type { MonthId } from './dates'
import {
  HOUSE_TABLES,
  MONTH_TABLES,
  type Entry,
  type EntryTable,
  type EntryTables,
  type House,
  type HouseTable,
  type HouseTables,
  type MealCell,
  type MonthRow,
  type MonthTable,
  type MonthTables,
  type Rows,
} from './rows'

export type ById<Row> = Readonly<Record<string, Row>>

type FlatMonthTable = Exclude<MonthTable, 'meals'>

/** One month's rows. Cells are kept by member, so a tap copies few of them. */
export type Ledger = {
  readonly [Name in FlatMonthTable]: ById<MonthTables[Name]>
} & { readonly meals: ById<ById<MealCell>> }

/**
 * What is known of a house. It is never changed in place: parts that a write
 * leaves alone keep their identity, which is what figures and screens memoise on.
 */
export type Books = {
  readonly [Name in HouseTable]: ById<HouseTables[Name]>
} & {
  readonly house: House
  /** How many changes the house has had, and the random mark of the last. */
  readonly seq: number
  readonly mark: string
  /** The months that have been loaded. */
  readonly ledgers: ById<Ledger>
}

const emptyTables = <Name extends string>(names: readonly Name[]) =>
  Object.fromEntries(names.map((name) => [name, {}])) as Record<
    Name,
    ById<never>
  >

export const EMPTY_LEDGER: Ledger = emptyTables(MONTH_TABLES)

export const emptyBooks = (house: House): Books => ({
  ...emptyTables(HOUSE_TABLES),
  house,
  seq: 0,
  mark: '',
  ledgers: {},
})

export const ledgerOf = (books: Books, monthId: MonthId): Ledger =>
  books.ledgers[monthId] ?? EMPTY_LEDGER

export const withLedger = (
  books: Books,
  monthId: MonthId,
  ledger: Ledger,
): Books => ({ ...books, ledgers: { ...books.ledgers, [monthId]: ledger } })

export const groupBy = <Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): Map<string, Item[]> => {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

const put = <Row extends { id: string }>(
  table: ById<Row> | undefined,
  rows: readonly Row[],
): ById<Row> => {
  const next = { ...table }
  for (const row of rows) next[row.id] = row
  return next
}

export const putInLedger = (
  ledger: Ledger,
  table: MonthTable,
  rows: readonly MonthRow[],
): Ledger => {
  if (table !== 'meals') {
    return { ...ledger, [table]: put<MonthRow>(ledger[table], rows) }
  }
  const meals = { ...ledger.meals }
  const byMember = groupBy(rows as MealCell[], (cell) => cell.memberId)
  for (const [memberId, cells] of byMember) {
    meals[memberId] = put(meals[memberId], cells)
  }
  return { ...ledger, meals }
}

/** Books with `rows` written in. Rows of a month that is not loaded are passed over. */
export const applyRows = (books: Books, rows: Rows): Books => {
  let next = rows.house?.[0] ? { ...books, house: rows.house[0] } : books
  for (const { id } of rows.months ?? []) {
    const isNew = !books.months[id] && !books.ledgers[id]
    if (isNew) next = withLedger(next, id, EMPTY_LEDGER)
  }
  for (const table of HOUSE_TABLES) {
    const changed = rows[table]
    if (!changed?.length) continue
    next = { ...next, [table]: put<{ id: string }>(next[table], changed) }
  }
  for (const table of MONTH_TABLES) {
    const byMonth = groupBy<MonthRow>(rows[table] ?? [], (row) => row.monthId)
    for (const [monthId, changed] of byMonth) {
      const ledger = next.ledgers[monthId]
      if (!ledger) continue
      next = withLedger(next, monthId, putInLedger(ledger, table, changed))
    }
  }
  return next
}

/** The rows of several writes as one, a later row replacing an earlier. */
export const mergeRows = (...parts: readonly Rows[]): Rows => {
  const tables = new Map<string, Map<string, unknown>>()
  for (const part of parts) {
    for (const [name, rows] of Object.entries(part)) {
      for (const row of rows) {
        const table = tables.get(name) ?? new Map<string, unknown>()
        tables.set(name, table.set(row.id, row))
      }
    }
  }
  return Object.fromEntries(
    [...tables].map(([name, table]) => [name, [...table.values()]]),
  )
}

export const entriesIn = <Name extends EntryTable>(
  ledger: Ledger,
  table: Name,
): ById<EntryTables[Name]> => ledger[table] as ById<EntryTables[Name]>

export const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b)

/** Oldest first, and in the same order on every phone. */
export const byDate = (a: Entry, b: Entry): number =>
  compareText(a.date, b.date) ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.id, b.id)

/** As `byDate` or its reverse, but entries made together go in joining order. */
export const byDateIn = (members: Books['members'], direction = 1) => {
  const placeOf = ({ memberId = '' }: Entry & { memberId?: string }): number =>
    members[memberId]?.position ?? 0
  return (a: Entry, b: Entry): number =>
    (a.createdAt === b.createdAt &&
      a.date === b.date &&
      placeOf(a) - placeOf(b)) ||
    direction * byDate(a, b)
}

/** Remembers a pure function's result for as long as its argument lives. */
export const memoised = <Key extends object, Value>(
  compute: (key: Key) => Value,
): ((key: Key) => Value) => {
  const known = new WeakMap<Key, Value>()
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key))
    return known.get(key) as Value
  }
}

const liveIn = memoised((table: ById<Entry>) =>
  Object.values(table).filter((entry) => !entry.deleted),
)

/** The entries of a table that are not in the trash. */
export const liveEntries = <Row extends Entry>(table: ById<Row>): Row[] =>
  liveIn(table).slice() as Row[]

export const cellsOf = (ledger: Ledger): MealCell[] =>
  Object.values(ledger.meals).flatMap((cells) => Object.values(cells))
