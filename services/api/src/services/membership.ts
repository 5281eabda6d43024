import * as z from 'zod'
import { Refusal } from '@mess/shared/commands/refusal'
import type { Books } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import { memberOfUser } from '@mess/shared/ledger/roster'
import type { Member } from '@mess/shared/ledger/rows'
import { inSnapshot } from '../db/dialect'
import type { Db } from '../db/schema'
import type { Services } from './services'

/** A malformed id is a house that is not found, so any text passes. */
export const anyHouseId = z
  .string()
  .toLowerCase()
  .overwrite((id) => (/^[\da-f-]{36}$/.test(id) ? id : ''))

export interface Visitor {
  userId: string
  houseId: string
}

export interface Admission {
  books: Books
  actor: Member
}

/** A member's view of their house, with the database at that same moment. */
export interface Visit extends Admission {
  db: Db
}

/** To a stranger or a former member, a house is one that does not exist. */
export const admit = (books: Books | undefined, userId: string): Admission => {
  const actor = books && memberOfUser(books, userId)
  if (!books || !actor?.active) throw new Refusal('house_not_found')
  return { books, actor }
}

export const visit = <Result>(
  { db, cache }: Services,
  { userId, houseId }: Visitor,
  read: (visit: Visit) => Promise<Result>,
): Promise<Result> =>
  inSnapshot(db, async (snapshot) =>
    read({
      db: snapshot,
      ...admit(await cache.inSnapshot(snapshot, houseId), userId),
    }),
  )

/** A member's books as they stand, holding those of `monthsOf` that exist. */
export const booksFor = async (
  services: Services,
  visitor: Visitor,
  monthsOf?: (books: Books) => MonthId[],
): Promise<Books> => {
  const { db, cache } = services
  const lacking = (books: Books): MonthId[] =>
    (monthsOf?.(books) ?? []).filter(
      (id) => books.months[id] && !books.ledgers[id],
    )
  const cached = await cache.ifFresh(db, visitor.houseId)
  const fresh = monthsOf ? cached?.books : cached?.outline
  if (fresh && !lacking(fresh).length) return admit(fresh, visitor.userId).books
  return visit(services, visitor, ({ db: snapshot, books }) =>
    cache.withMonths(snapshot, books, lacking(books)),
  )
}
