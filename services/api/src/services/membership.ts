import type { Head } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import type { Books } from '@mess/shared/ledger/books'
import { memberOfUser } from '@mess/shared/ledger/roster'
import type { Member } from '@mess/shared/ledger/rows'
import { readHead } from '../db/log'
import type { Db } from '../db/schema'
import type { BooksCache } from './booksCache'
import type { Services } from './services'

export interface Visitor {
  userId: string
  houseId: string
}

/** A member's view of their house, inside one transaction. */
export interface Visit {
  db: Db
  books: Books
  actor: Member
}

/** To a stranger or a former member, a house is one that does not exist. */
export const admit = async (
  db: Db,
  cache: BooksCache,
  { userId, houseId }: Visitor,
  head: Head | undefined,
): Promise<Visit> => {
  const books = head && (await cache.at(db, houseId, head))
  const actor = books && memberOfUser(books, userId)
  if (!books || !actor?.active) throw new Refusal('house_not_found')
  return { db, books, actor }
}

export const readAsMember = <Result>(
  { db, cache }: Services,
  visitor: Visitor,
  read: (visit: Visit) => Result | Promise<Result>,
): Promise<Result> =>
  db
    .transaction()
    .execute(async (trx) =>
      read(
        await admit(trx, cache, visitor, await readHead(trx, visitor.houseId)),
      ),
    )
