import type { Change, Reply } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { groupBy, mergeRows, type Books } from '@mess/shared/ledger/books'
import { loadReads, type Wish } from '../db/books'
import { appendChanges, lockHouses, moveHeads } from '../db/log'
import { writeRows } from '../db/rows'
import type { Db } from '../db/schema'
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
const openHouses = async (
  db: Db,
  cache: BooksCache,
  writes: readonly Write[],
): Promise<Map<string, Books>> => {
  const byHouse = groupBy(writes, ({ houseId }) => houseId)
  const wishes: Wish[] = []
  for (const [houseId, head] of await lockHouses(db, [...byHouse.keys()])) {
    const books = await cache.locked(db, houseId, head)
    const own = byHouse.get(houseId) ?? []
    wishes.push({ books, reads: own.flatMap((w) => w.reads?.(books) ?? []) })
  }
  return loadReads(db, wishes)
}

const store = async (
  db: Db,
  accepted: Accepted[],
): Promise<Committed['changes']> => {
  if (!accepted.length) return new Map()
  const records = accepted.map(({ record }) => record)
  const houses = [...groupBy(accepted, ({ record }) => record.house_id)]
  await moveHeads(db, records)
  await writeRows(
    db,
    houses.map(([id, own]) => [id, mergeRows(...own.map(({ rows }) => rows))]),
  )
  await appendChanges(db, records)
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
  db.transaction().execute(async (trx) => {
    const houses = await openHouses(trx, cache, writes)
    const records = await recordsUnder(trx, writes)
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
    return { answers, changes: await store(trx, accepted) }
  })
