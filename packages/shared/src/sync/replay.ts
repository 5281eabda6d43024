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
  }
  return applyRows(
    books,
    commandOf(command.name).decide(context, command.input).rows,
  )
}

/** Confirmed books with the outbox on top. What no longer fits is left to the server. */
export const replay = (
  confirmed: Books,
  userId: string,
  commands: readonly Envelope[],
): Books =>
  commands.reduce((books, command) => {
    try {
      return foresee(books, userId, command)
    } catch (error) {
      if (error instanceof Refusal) return books
      throw error
    }
  }, confirmed)
