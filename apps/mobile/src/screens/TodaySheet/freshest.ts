import { mealCalls, type CellWrite } from '@mess/shared/commands/meals'
import type { Books } from '@mess/shared/ledger/books'
import { connection } from '../../store/connection'
import { store } from '../../store/store'

/** A quick second tap can land before the first has been drawn. */
export const freshest = (drawn: Books): Books =>
  store.getState().sync.books ?? drawn

export const callsFor = (
  books: Books,
  cells: readonly CellWrite[],
  fill = false,
): ReturnType<typeof mealCalls> =>
  mealCalls(books, connection().engine.now(), cells, fill)
