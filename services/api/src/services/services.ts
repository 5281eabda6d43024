import type { Db } from '../db/schema'
import type { Store } from '../db/store'
import { BooksCache } from './booksCache'
import { GuessLimit } from './guessLimit'
import { Rooms } from './rooms'
import { Writer } from './writer'

/** Everything that one running server holds. */
export interface Services {
  db: Db
  cache: BooksCache
  rooms: Rooms
  writer: Writer
  signInLimit: GuessLimit
  joinLimit: GuessLimit
}

export const createServices = (store: Omit<Store, 'close'>): Services => {
  const { db } = store
  const cache = new BooksCache()
  const rooms = new Rooms(store)
  return {
    db,
    cache,
    rooms,
    writer: new Writer(db, cache, rooms),
    signInLimit: new GuessLimit(db, 'wrong_credentials'),
    joinLimit: new GuessLimit(db, 'house_not_found'),
  }
}
