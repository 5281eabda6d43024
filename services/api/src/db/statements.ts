import { CompiledQuery, sql, type Compilable, type RawBuilder } from 'kysely'
import { memoised } from '@mess/shared/ledger/books'
import { isPostgres } from './dialect'
import type { Db } from './schema'

// A write's cost is in building its queries and in its round trips. Here each
// query is built once, and those that do not wait on each other travel together.

/** Keeps a statement well below either database's limit on parameters. */
const BATCH = 500
const LONGEST_KEPT = 64

export type Statements<Row = unknown> = CompiledQuery<Row>[]

/**
 * A query over a list, compiled once for each length. Its parameters must be
 * the items' values, in order, and nothing else.
 */
export const overList = <Item extends object, Row>(
  build: (db: Db, items: Item[]) => Compilable<Row>,
): ((db: Db, items: readonly Item[]) => Statements<Row>) => {
  const compiledFor = memoised(
    (_dialect: object) => new Map<number, CompiledQuery<Row>>(),
  )
  const statement = (db: Db, items: Item[]): CompiledQuery<Row> => {
    const kept = compiledFor(db.getExecutor().adapter)
    const query =
      kept.get(items.length) ??
      CompiledQuery.raw(build(db, items).compile().sql)
    if (items.length <= LONGEST_KEPT) kept.set(items.length, query)
    return {
      ...query,
      parameters: items.flatMap((item) => Object.values(item)),
    }
  }
  return (db, items) =>
    Array.from({ length: Math.ceil(items.length / BATCH) }, (_, i) =>
      statement(db, items.slice(i * BATCH, (i + 1) * BATCH)),
    )
}

/** The rows of a table that have any of some two-column keys. */
export const byKeys = <Row>(
  table: string,
  [first, second]: [string, string],
): ((db: Db, keys: readonly [string, string][]) => Statements<Row>) =>
  overList((db, keys: [string, string][]) => {
    const pairs = sql.join(keys.map(([a, b]) => sql`(${a}, ${b})`))
    const query: RawBuilder<Row> = sql`select found.*
      from (values ${pairs}) as wanted cross join ${sql.table(table)} as found
      where ${sql.ref(first)} = wanted.column1 and ${sql.ref(second)} = wanted.column2`
    return { compile: () => query.compile(db) }
  })

type RowsOf<Lists> = {
  [I in keyof Lists]: Lists[I] extends Statements<infer Row> ? Row[] : never
}

/** Runs lists of statements in order, and resolves to each list's rows. */
export const run = <Lists extends Statements[]>(
  db: Db,
  ...lists: Lists
): Promise<RowsOf<Lists>> =>
  db.getExecutor().provideConnection(async (connection) => {
    const results: Promise<{ rows: unknown[] }>[] = []
    for (const statement of lists.flat()) {
      const result = connection.executeQuery(statement)
      results.push(result)
      // After a failure PostgreSQL refuses the rest itself; SQLite may not.
      if (!isPostgres(db)) await result
    }
    const answers = await Promise.all(results)
    return lists.map(({ length }) =>
      answers.splice(0, length).flatMap(({ rows }) => rows),
    ) as RowsOf<Lists>
  })

export const BEGIN: Statements = [CompiledQuery.raw('begin')]
export const COMMIT: Statements = [CompiledQuery.raw('commit')]

/** For a task that runs BEGIN and COMMIT among its own statements. */
export const orRollBack = <Result>(
  db: Db,
  task: (connection: Db) => Promise<Result>,
): Promise<Result> =>
  db.connection().execute(async (connection) => {
    try {
      return await task(connection)
    } catch (error) {
      // It fails only where the transaction has ended already.
      await sql`rollback`.execute(connection).catch(() => {})
      throw error
    }
  })
