import type { Change, Reply } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { groupBy, mergeRows, type Books } from '@mess/shared/ledger/books'
import { loadReads, type Wish } from '../db/books'
import { appendChanges, lockHouses, moveHeads } from '../db/log'
import { writeRows } from '../db/rows'
import type { ChangeRecord, Db } from '../db/schema'
import { BEGIN, COMMIT, orRollBack, run } from '../db/statements'
import type { BooksCache } from './booksCache'
import { earlierReply, recordsUnder } from './replies'
import { accept, type Accepted, type Write } from './write'

export interface Committed {
  /** One for each write, in order. */
  answers: (Reply | Refusal)[]
  /** What is new in each house. */
  changes: Map<string, Change[]>
}

/** Locks the writes' houses, and loads only the rows that they need. */
const begin = async (
  db: Db,
  cache: BooksCache,
  writes: readonly Write[],
): Promise<{ houses: Map<string, Books>; records: ChangeRecord[] }> => {
  const byHouse = groupBy(writes, ({ houseId }) => houseId)
  const [, heads, records] = await run(
    db,
    BEGIN,
    lockHouses(
      db,
      [...byHouse.keys()].map((id) => [id]),
    ),
    recordsUnder(db, writes),
  )
  const wishes: Wish[] = []
  for (const { house_id: houseId, ...head } of heads) {
    const books = await cache.locked(db, houseId, head)
    const own = byHouse.get(houseId) ?? []
    wishes.push({ books, reads: own.flatMap((w) => w.reads?.(books) ?? []) })
  }
  return { houses: await loadReads(db, wishes), records }
}

const finish = async (
  db: Db,
  accepted: Accepted[],
): Promise<Committed['changes']> => {
  const houses = [...groupBy(accepted, ({ record }) => record.house_id)]
  const heads = houses.map(([house_id, own]) => {
    const { seq, mark } = (own.at(-1) as Accepted).record
    return { house_id, seq, mark }
  })
  await run(
    db,
    moveHeads(db, heads),
    writeRows(
      db,
      houses.map(([id, own]) => [
        id,
        mergeRows(...own.map(({ rows }) => rows)),
      ]),
    ),
    appendChanges(
      db,
      accepted.map(({ record }) => record),
    ),
    COMMIT,
  )
  return new Map(
    houses.map(([id, own]) => [id, own.map(({ reply }) => reply.change)]),
  )
}

/**
 * Makes writes in one transaction, each on the result of those before it and
 * once for each key. A refusal stores nothing and leaves the rest alone.
 */
export const commit = (
  db: Db,
  cache: BooksCache,
  writes: readonly Write[],
): Promise<Committed> =>
  orRollBack(db, async (trx) => {
    const { houses, records } = await begin(trx, cache, writes)
    const accepted: Accepted[] = []

    const answer = async (write: Write): Promise<Reply> => {
      const earlier = earlierReply(records, write)
      if (earlier) return earlier
      const made = await accept(trx, write, houses.get(write.houseId))
      houses.set(write.houseId, made.books)
      records.push(made.record)
      accepted.push(made)
      return made.reply
    }

    const answers: Committed['answers'] = []
    for (const write of writes) {
      try {
        answers.push(await answer(write))
      } catch (error) {
        if (!(error instanceof Refusal)) throw error
        answers.push(error)
      }
    }
    return { answers, changes: await finish(trx, accepted) }
  })
