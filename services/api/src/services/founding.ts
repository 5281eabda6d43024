import { randomUUID } from 'node:crypto'
import type * as z from 'zod'
import type { Reply } from '@mess/shared/api/protocol'
import {
  foundHouse,
  joinHouse,
  type joinInput,
  type NewHouse,
  type Newcomer,
} from '@mess/shared/commands/founding'
import { Refusal } from '@mess/shared/commands/refusal'
import { cleanCode } from '@mess/shared/input/invite'

import { houseWithCode, houseWithToken } from '../db/directory'
import type { Db } from '../db/schema'
import { run } from '../db/statements'
import { newInvite } from './invites'
import { earlierReply, recordsUnder, type Author, type Intent } from './replies'
import { derivedUuid } from './secrets'
import type { Services } from './services'

type Invitation = z.output<typeof joinInput>

const newcomerOf = ({ user }: Author): Newcomer => ({
  id: randomUUID(),
  userId: user.id,
  displayName: user.displayName,
})

export const createHouse = (
  services: Services,
  author: Author,
  input: NewHouse,
): Promise<Reply> => {
  // A retry that overtakes the first try then collides with it, and makes no second house.
  const houseId = derivedUuid(author.user.id, author.key)
  return services.writer.make({
    ...author,
    name: 'house.create',
    houseId,
    request: input,
    decide: async (db, _books, now) =>
      foundHouse(houseId, input, newcomerOf(author), await newInvite(db), now),
  })
}

const invitedTo = async (
  db: Db,
  { code = '', joinToken }: Invitation,
): Promise<string | undefined> => {
  const typed = joinToken || cleanCode(code)
  if (!/^\w+$/.test(typed)) return undefined
  return joinToken ? houseWithToken(db, typed) : houseWithCode(db, typed)
}

export const joinByInvite = async (
  services: Services,
  author: Author,
  invitation: Invitation,
  address: string,
): Promise<Reply> => {
  if (!invitation.code && !invitation.joinToken)
    throw new Refusal('invitation_required', { field: 'code' })
  const intent: Intent = { ...author, name: 'house.join', request: invitation }
  // A retry gets its reply even if the invite has been replaced since.
  const [records] = await run(services.db, recordsUnder(services.db, [author]))
  const earlier = earlierReply(records, intent)
  if (earlier) return earlier

  const houseId = await services.joinLimit.attempt(
    { account: author.user.id, address },
    () => invitedTo(services.db, invitation),
  )
  return services.writer.make({
    ...intent,
    houseId,
    decide: async (db, books, now) => {
      const stillStands = (await invitedTo(db, invitation)) === houseId
      if (!books || !stillStands) throw new Refusal('house_not_found')
      return joinHouse(books, newcomerOf(author), now)
    },
  })
}
