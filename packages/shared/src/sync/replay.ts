import type { Envelope } from '../api/commands'
import { Refusal } from '../commands/refusal'
import { commandOf } from '../commands/registry'
import { applyRows, type Books } from '../ledger/books'
import { memberOfUser } from '../ledger/roster'

/** The books as they will be once the server takes a command. Throws its refusal. */
export const foresee = (
  books: Books,
  userId: string,
  command: Envelope,
): Books => {
  const actor = memberOfUser(books, userId)
  if (!actor?.active) throw new Refusal('house_not_found')
  const context = {
    books,
    actor,
    now: command.madeAt,
    commandId: command.id,
    facts: {},
    isForecast: true,
  }
  return applyRows(
    books,
    commandOf(command.name).decide(context, command.input).rows,
  )
}

export interface Replayed {
  books: Books
  /** The commands that no longer fit, which are left to the server. */
  skipped: ReadonlySet<string>
}

/** Confirmed books with the outbox on top. */
export const replay = (
  confirmed: Books,
  userId: string,
  commands: readonly Envelope[],
): Replayed => {
  const skipped = new Set<string>()
  let books = confirmed
  for (const command of commands) {
    try {
      books = foresee(books, userId, command)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      skipped.add(command.id)
    }
  }
  return { books, skipped }
}

/** Whether the books hold the very row that a command would add. */
export const isAddedAlready = (
  books: Books,
  userId: string,
  command: Envelope,
): boolean => {
  try {
    foresee(books, userId, command)
    return false
  } catch (error) {
    return error instanceof Refusal && error.problem.code === 'duplicate_id'
  }
}
