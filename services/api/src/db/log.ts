import type { Change, ChangePage, Head } from '@mess/shared/api/protocol'
import type { Rows } from '@mess/shared/ledger/rows'
import type { ChangeRecord, Db, HeadRecord } from './schema'
import { isPostgres } from './dialect'
import { byKeys, overList } from './statements'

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
export const lockHouses = overList((db, houses: [houseId: string][]) =>
  db
    .selectFrom('heads')
    .selectAll()
    .where('house_id', 'in', houses.flat())
    .orderBy('house_id')
    .$if(isPostgres(db), (query) => query.forUpdate()),
)

/** A house's first head starts its log. */
export const moveHeads = overList((db, heads: HeadRecord[]) =>
  db
    .insertInto('heads')
    .values(heads)
    .onConflict((conflict) =>
      conflict.column('house_id').doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        mark: ref('excluded.mark'),
      })),
    ),
)

export const appendChanges = overList((db, records: ChangeRecord[]) =>
  db.insertInto('changes').values(records),
)

export const changesByKey = byKeys<ChangeRecord>('changes', [
  'user_id',
  'command_id',
])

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
