import type { Kysely } from 'kysely'
import type { Rows, Tables } from '@mess/shared/ledger/rows'
import { WRITE_ORDER, codecOf, type Stored, type TableName } from './codec'
import type { Db } from './schema'

/** Keeps a statement well below either database's limit on parameters. */
const BATCH = 500

const batches = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH) }, (_, i) =>
    items.slice(i * BATCH, (i + 1) * BATCH),
  )

/** The database as the codec sees it. */
export const rowTables = (db: Db): Kysely<Record<string, Stored>> =>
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

export const rowsById = async <Name extends TableName>(
  db: Db,
  houseId: string,
  name: Name,
  ids: readonly string[],
): Promise<Tables[Name][]> => {
  const found: Stored[] = []
  for (const batch of batches(ids)) {
    const query = select(db, houseId, name).where('id', 'in', batch)
    found.push(...(await query.execute()))
  }
  return found.map(codecOf(name).decode)
}

const upsert = async <Name extends TableName>(
  db: Db,
  houseId: string,
  name: Name,
  rows: readonly Tables[Name][],
): Promise<void> => {
  const { table, columns, encode } = codecOf(name)
  const replaced = columns.filter((column) => column !== 'id')
  for (const batch of batches(rows)) {
    await rowTables(db)
      .insertInto(table)
      .values(batch.map((row) => ({ house_id: houseId, ...encode(row) })))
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

export const writeRows = async (
  db: Db,
  houseId: string,
  rows: Rows,
): Promise<void> => {
  for (const name of WRITE_ORDER)
    await upsert(db, houseId, name, rows[name] ?? [])
}
