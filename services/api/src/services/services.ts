import type { Db } from '../db/schema'
import { BooksCache } from './booksCache'
import { GuessLimit } from './guessLimit'
import { Rooms } from './rooms'

/** Everything that one running server holds. */
export interface Services {
  db: Db
  cache: BooksCache
  rooms: Rooms
  signInLimit: GuessLimit
  joinLimit: GuessLimit
}

export const createServices = (db: Db): Services => ({
  db,
  cache: new BooksCache(),
  rooms: new Rooms(),
  signInLimit: new GuessLimit(db, 'wrong_credentials'),
  joinLimit: new GuessLimit(db, 'house_not_found'),
})
