import type { Reply } from '@mess/shared/api/protocol'
import type { Call, Facts } from '@mess/shared/commands/define'
import { commandOf } from '@mess/shared/commands/registry'
import { loadReads } from '../db/books'
import { ownPremiumUntil } from '../db/directory'
import type { Db } from '../db/schema'
import { commit, type Author } from './commit'
import { newInvite } from './invites'
import { admit } from './membership'
import type { Services } from './services'

const factsFor = async (
  db: Db,
  name: string,
  userId: string,
): Promise<Facts> => {
  if (name === 'invite.regenerate') return { invite: await newInvite(db) }
  if (name === 'premium.grant')
    return { premiumUntil: await ownPremiumUntil(db, userId) }
  return {}
}

/** Runs a member's command, whose input has already passed its schema. */
export const runCommand = (
  services: Services,
  author: Author,
  houseId: string,
  { name, input }: Call,
): Promise<Reply> =>
  commit(services, {
    ...author,
    name,
    houseId,
    request: [houseId, input],
    decide: async (db, head, now) => {
      const command = commandOf(name)
      const userId = author.user.id
      const visit = await admit(db, services.cache, { userId, houseId }, head)
      const reads = command.reads?.(input, visit.books) ?? []
      const books = await loadReads(db, visit.books, reads)
      const facts = await factsFor(db, name, userId)
      const context = {
        books,
        actor: visit.actor,
        now,
        commandId: author.key,
        facts,
      }
      return { books, outcome: command.decide(context, input) }
    },
  })
