import type { Reply } from '@mess/shared/api/protocol'
import type { Call, Facts } from '@mess/shared/commands/define'
import { commandOf } from '@mess/shared/commands/registry'
import { memberOfUser } from '@mess/shared/ledger/roster'
import { ownPremiumUntil } from '../db/directory'
import type { Db } from '../db/schema'

import { newInvite } from './invites'
import { admit } from './membership'
import type { Author } from './replies'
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
): Promise<Reply> => {
  const command = commandOf(name)
  const userId = author.user.id
  return services.writer.make({
    ...author,
    name,
    houseId,
    request: [houseId, input],
    isShareable: command.offline,
    reads: (books) =>
      (memberOfUser(books, userId)?.active && command.reads?.(input, books)) ||
      [],
    decide: async (db, books, now) => {
      const admission = admit(books, userId)
      const facts = await factsFor(db, name, userId)
      return command.decide(
        { ...admission, now, commandId: author.key, facts },
        input,
      )
    },
  })
}
