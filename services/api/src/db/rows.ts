import type { Kysely } from 'kysely'
import type { Rows, Tables } from '@mess/shared/ledger/rows'

import {
  WRITE_ORDER,
  codecOf,
  type Codec,
  type Stored,
  type TableName,
} from './codec'
import type { Db } from './schema'
import { byKeys, overList, type Statements } from './statements'
import { memoised } from '@mess/shared/ledger/books'

/** The database as the codec sees it. */
const rowTables = (db: Db): Kysely<Record<string, Stored>> =>
  db as unknown as Kysely<Record<string, Stored>>

const select = (db: Db, houseId: string, name: TableName) =>
  rowTables(db)
    .selectFrom(codecOf(name).table)
    .selectAll()
    .where('house_id', '=', houseId)

export const rowsOfHouse = async <Name extends TableName>(
  db: Db,
  houseId: string,
  name: Name,
): Promise<Tables[Name][]> =>
  (await select(db, houseId, name).execute()).map(codecOf(name).decode)

export const rowsOfMonth = async <Name extends TableName>(
  db: Db,
  houseId: string,
  name: Name,
  monthId: string,
): Promise<Tables[Name][]> => {
  const query = select(db, houseId, name).where('month_id', '=', monthId)
  return (await query.execute()).map(codecOf(name).decode)
}

/** A row, or a row's id, with the house that it is in. */
export type Housed<Value> = [houseId: string, value: Value]

const statementsOf = memoised(({ table, columns }: Codec<unknown>) => ({
  byId: byKeys<Stored>(table, ['house_id', 'id']),
  upsert: overList((db, rows: Stored[]) =>
    rowTables(db)
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['house_id', 'id'])
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(
              columns
                .filter((column) => column !== 'id')
                .map((column) => [column, ref(`excluded.${column}`)]),
            ),
          ),
      ),
  ),
}))

export const rowsById = (
  db: Db,
  name: TableName,
  ids: readonly Housed<string>[],
): Statements<Stored> => statementsOf(codecOf(name)).byId(db, ids)

/** Writes the rows of several houses, with one statement a table. */
export const writeRows = (
  db: Db,
  houses: readonly Housed<Rows>[],
): Statements =>
  WRITE_ORDER.flatMap((name) => {
    const codec = codecOf(name)
    const stored = houses.flatMap(([house_id, rows]) =>
      (rows[name] ?? []).map((row) => ({ house_id, ...codec.encode(row) })),
    )
    return stored.length ? statementsOf(codec).upsert(db, stored) : []
  })
