import { randomBytes, randomInt } from 'node:crypto'
import type { Facts } from '@mess/shared/commands/define'
import { CODE_ALPHABET, CODE_LENGTH } from '@mess/shared/input/invite'
import { houseWithCode } from '../db/directory'
import type { Db } from '../db/schema'

const randomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('')

/** The token is hex because chat apps cut a link short at a closing - or _. */
export const newInvite = async (
  db: Db,
): Promise<NonNullable<Facts['invite']>> => {
  let code = randomCode()
  while (await houseWithCode(db, code)) code = randomCode()
  return { code, token: randomBytes(16).toString('hex') }
}
