import type { Reply, User } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import type { Instant } from '@mess/shared/ledger/dates'
import type { Rows } from '@mess/shared/ledger/rows'
import { changeOf, changesByKey } from '../db/log'
import type { ChangeRecord, Db } from '../db/schema'
import { sha256 } from './secrets'
import type { Statements } from '../db/statements'

// What makes a write happen once: its key, and the reply stored under it.

/** Who makes a write, and under which Idempotency-Key. */
export interface Author {
  user: User
  key: string
  madeAt?: Instant
}

export interface Intent extends Author {
  name: string
  /** What must be the same for a repeated key to count as the same write. */
  request: unknown
}

export const fingerprintOf = ({ name, request }: Intent): string =>
  sha256(JSON.stringify([name, request]))

export const replyOf = (record: ChangeRecord, rows?: Rows): Reply => ({
  ...(record.extras && (JSON.parse(record.extras) as object)),
  seq: record.seq,
  change: changeOf(record, rows),
})

export const recordsUnder = (
  db: Db,
  authors: readonly Author[],
): Statements<ChangeRecord> =>
  changesByKey(
    db,
    authors.map(({ user, key }) => [user.id, key]),
  )

/** The reply that this key was given before, if it is among `records`. */
export const earlierReply = (
  records: readonly ChangeRecord[],
  intent: Intent,
): Reply | undefined => {
  const record = records.find(
    ({ user_id, command_id }) =>
      command_id === intent.key && user_id === intent.user.id,
  )
  if (!record) return undefined
  if (record.fingerprint !== fingerprintOf(intent))
    throw new Refusal('key_reused')
  return replyOf(record)
}
