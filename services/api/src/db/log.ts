import type { Change, ChangePage, Head } from '@mess/shared/api/protocol'
import type { Rows } from '@mess/shared/ledger/rows'
import type { ChangeRecord, Db } from './schema'
import { isPostgres } from './dialect'

const PAGE_CHANGES = 1000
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
  rows = JSON.parse(record.rows) as Rows,
): Change => ({
  entity: record.entity,
  id: record.entity_id,
  monthId: record.month_id,
  seq: record.seq,
  mark: record.mark,
  previous: record.previous,
  commandId: record.command_id,
  rows,
})

export const readHead = (db: Db, houseId: string): Promise<Head | undefined> =>
  db
    .selectFrom('heads')
    .select(['seq', 'mark'])
    .where('house_id', '=', houseId)
    .executeTakeFirst()

/**
 * Holds those of the houses that exist until the transaction ends, taking them
 * in one order so that two processes never wait for each other. On SQLite the
 * transaction holds the only connection already.
 */
export const lockHouses = async (
  db: Db,
  houseIds: string[],
): Promise<Map<string, Head>> => {
  const heads = await db
    .selectFrom('heads')
    .select(['house_id', 'seq', 'mark'])
    .where('house_id', 'in', houseIds)
    .orderBy('house_id')
    .$if(isPostgres(db), (query) => query.forUpdate())
    .execute()
  return new Map(heads.map(({ house_id, ...head }) => [house_id, head]))
}

/** Moves each house to its last record. A house's first record starts its log. */
export const moveHeads = async (
  db: Db,
  records: ChangeRecord[],
): Promise<void> => {
  const last = new Map(
    records.map(({ house_id, seq, mark }) => [
      house_id,
      { house_id, seq, mark },
    ]),
  )
  await db
    .insertInto('heads')
    .values([...last.values()])
    .onConflict((conflict) =>
      conflict.column('house_id').doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        mark: ref('excluded.mark'),
      })),
    )
    .execute()
}

export const appendChanges = async (
  db: Db,
  records: ChangeRecord[],
): Promise<void> => {
  await db.insertInto('changes').values(records).execute()
}

/** The changes that were made under any of these users' keys. */
export const changesByKey = (
  db: Db,
  keys: Pick<ChangeRecord, 'user_id' | 'command_id'>[],
): Promise<ChangeRecord[]> =>
  db
    .selectFrom('changes')
    .selectAll()
    .where((where) => where.or(keys.map((key) => where.and(key))))
    .execute()

/** The next changes after `since`: at least one if any, and never a huge page. */
export const changesAfter = async (
  db: Db,
  houseId: string,
  since: number,
  until?: number,
): Promise<Omit<ChangePage, 'diverged'>> => {
  const later = db
    .selectFrom('changes')
    .where('house_id', '=', houseId)
    .where('seq', '>', since)
    .$if(until !== undefined, (query) => query.where('seq', '<=', until ?? 0))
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
  return {
    changes: records.map((record) => changeOf(record)),
    more: count < sizes.length,
  }
}
