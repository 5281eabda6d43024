import type { Kysely } from 'kysely'
import type { Rows, Tables } from '@mess/shared/ledger/rows'
import { batches } from './batches'
import { WRITE_ORDER, codecOf, type Stored, type TableName } from './codec'
import type { Db } from './schema'
import { groupBy } from '@mess/shared/ledger/books'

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

export const rowsById = async <Name extends TableName>(
  db: Db,
  name: Name,
  ids: readonly Housed<string>[],
): Promise<Housed<Tables[Name]>[]> => {
  const { table, decode } = codecOf(name)
  const found: Stored[] = []
  for (const batch of batches(ids)) {
    const byHouse = [...groupBy(batch, ([houseId]) => houseId)]
    const query = rowTables(db)
      .selectFrom(table)
      .selectAll()
      .where((where) =>
        where.or(
          byHouse.map(([houseId, own]) =>
            where('house_id', '=', houseId).and(
              'id',
              'in',
              own.map(([, id]) => id),
            ),
          ),
        ),
      )
    found.push(...(await query.execute()))
  }
  return found.map((stored) => [String(stored.house_id), decode(stored)])
}

const upsert = async <Name extends TableName>(
  db: Db,
  name: Name,
  rows: readonly Housed<Tables[Name]>[],
): Promise<void> => {
  const { table, columns, encode } = codecOf(name)
  const replaced = columns.filter((column) => column !== 'id')
  for (const batch of batches(rows)) {
    await rowTables(db)
      .insertInto(table)
      .values(batch.map(([house_id, row]) => ({ house_id, ...encode(row) })))
      .onConflict((conflict) =>
        conflict
          .columns(['house_id', 'id'])
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(
              replaced.map((column) => [column, ref(`excluded.${column}`)]),
            ),
          ),
      )
      .execute()
  }
}

/** Writes the rows of several houses, with one statement a table. */
export const writeRows = async (
  db: Db,
  houses: readonly Housed<Rows>[],
): Promise<void> => {
  for (const name of WRITE_ORDER) {
    const housed = houses.flatMap(([houseId, rows]) =>
      (rows[name] ?? []).map((row): Housed<typeof row> => [houseId, row]),
    )
    if (housed.length) await upsert(db, name, housed)
  }
}
