import type { Change, ChangePage, Head } from '@mess/shared/api/protocol'
import type { Rows } from '@mess/shared/ledger/rows'
import type { ChangeRecord, Db } from './schema'

const PAGE_CHANGES = 200
const PAGE_CHARACTERS = 2_000_000

const FEED_COLUMNS = [
  'seq',
  'mark',
  'previous',
  'command_id',
  'entity',
  'entity_id',
  'month_id',
  'rows',
] as const

export const changeOf = (
  record: Pick<ChangeRecord, (typeof FEED_COLUMNS)[number]>,
): Change => ({
  entity: record.entity,
  id: record.entity_id,
  monthId: record.month_id,
  seq: record.seq,
  mark: record.mark,
  previous: record.previous,
  commandId: record.command_id,
  rows: JSON.parse(record.rows) as Rows,
})

export const readHead = (db: Db, houseId: string): Promise<Head | undefined> =>
  db
    .selectFrom('heads')
    .select(['seq', 'mark'])
    .where('house_id', '=', houseId)
    .executeTakeFirst()

export const startLog = async (db: Db, houseId: string): Promise<void> => {
  await db
    .insertInto('heads')
    .values({ house_id: houseId, seq: 0, mark: '' })
    .onConflict((conflict) => conflict.column('house_id').doNothing())
    .execute()
}

/** Holds the house until the transaction ends. Undefined if there is none. */
export const lockHouse = (db: Db, houseId: string): Promise<Head | undefined> =>
  db
    .updateTable('heads')
    .set(({ ref }) => ({ seq: ref('seq') }))
    .where('house_id', '=', houseId)
    .returning(['seq', 'mark'])
    .executeTakeFirst()

export const appendChange = async (
  db: Db,
  record: ChangeRecord,
): Promise<void> => {
  await db.insertInto('changes').values(record).execute()
  await db
    .updateTable('heads')
    .set({ seq: record.seq, mark: record.mark })
    .where('house_id', '=', record.house_id)
    .execute()
}

export const changeByKey = (
  db: Db,
  userId: string,
  key: string,
): Promise<ChangeRecord | undefined> =>
  db
    .selectFrom('changes')
    .selectAll()
    .where('user_id', '=', userId)
    .where('command_id', '=', key)
    .executeTakeFirst()

export const markAt = async (
  db: Db,
  houseId: string,
  seq: number,
): Promise<string | undefined> => {
  const found = await db
    .selectFrom('changes')
    .select('mark')
    .where('house_id', '=', houseId)
    .where('seq', '=', seq)
    .executeTakeFirst()
  return found?.mark
}

/** The next changes after `since`: at least one if any, and never a huge page. */
export const changesAfter = async (
  db: Db,
  houseId: string,
  since: number,
): Promise<Omit<ChangePage, 'diverged'>> => {
  const later = db
    .selectFrom('changes')
    .where('house_id', '=', houseId)
    .where('seq', '>', since)
    .orderBy('seq')
  const sizes = await later
    .select('size')
    .limit(PAGE_CHANGES + 1)
    .execute()
  let count = 0
  let characters = 0
  for (const { size } of sizes) {
    if (count === PAGE_CHANGES || characters >= PAGE_CHARACTERS) break
    count += 1
    characters += size
  }
  const records = count
    ? await later.select(FEED_COLUMNS).limit(count).execute()
    : []
  return { changes: records.map(changeOf), more: count < sizes.length }
}
