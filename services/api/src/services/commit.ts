import type { Head, Reply, User } from '@mess/shared/api/protocol'
import type { Outcome } from '@mess/shared/commands/define'
import { Refusal } from '@mess/shared/commands/refusal'
import { applyRows, type Books } from '@mess/shared/ledger/books'
import { toInstant, type Instant } from '@mess/shared/ledger/dates'
import { memberOfUser } from '@mess/shared/ledger/roster'
import type { Member, Rows } from '@mess/shared/ledger/rows'
import {
  appendChange,
  changeByKey,
  changeOf,
  lockHouse,
  startLog,
} from '../db/log'
import { writeRows } from '../db/rows'
import type { ChangeRecord, Db } from '../db/schema'
import { houseDetails } from './reports'
import { randomToken, sha256 } from './secrets'
import type { Services } from './services'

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

export interface Decision {
  /** The books that it was decided on. */
  books: Books
  outcome: Outcome
}

export interface Write extends Intent {
  houseId: string
  decide(db: Db, head: Head | undefined, now: Instant): Promise<Decision>
}

const ANSWERED_WITH_HOUSE = [
  'house.create',
  'house.join',
  'house.edit',
  'invite.regenerate',
]

const fingerprintOf = ({ name, request }: Intent): string =>
  sha256(JSON.stringify([name, request]))

const replyOf = (record: ChangeRecord): Reply => ({
  ...(JSON.parse(record.extras ?? '{}') as object),
  seq: record.seq,
  change: changeOf(record),
})

/** The reply that this key was given before, if it has succeeded. */
export const earlierReply = async (
  db: Db,
  intent: Intent,
): Promise<Reply | undefined> => {
  const record = await changeByKey(db, intent.user.id, intent.key)
  if (!record) return undefined
  if (record.fingerprint !== fingerprintOf(intent))
    throw new Refusal('key_reused')
  return replyOf(record)
}

/** Every member reads the feed, so the join token stays out of it. */
const feedRows = (rows: Rows): Rows =>
  Object.fromEntries(
    Object.entries(rows).filter(([table]) => table !== 'invites'),
  )

const store = async (
  db: Db,
  write: Write,
  { books, outcome }: Decision,
  now: Instant,
): Promise<ChangeRecord> => {
  const { houseId, user, name, madeAt = now } = write
  const { subject, audit } = outcome
  await writeRows(db, houseId, outcome.rows)

  const { house, members, months } = outcome.rows
  const after = applyRows(books, { house, members, months })
  const actor = memberOfUser(after, user.id) as Member
  const extras = ANSWERED_WITH_HOUSE.includes(name)
    ? await houseDetails({ db, books: after, actor })
    : null
  const rows = JSON.stringify(feedRows(outcome.rows))
  const record: ChangeRecord = {
    house_id: houseId,
    seq: books.seq + 1,
    mark: randomToken(9),
    previous: books.mark,
    user_id: user.id,
    command_id: write.key,
    fingerprint: fingerprintOf(write),
    command: name,
    entity: subject.entity,
    entity_id: subject.id,
    month_id: subject.monthId,
    member_id: actor.id,
    made_at: madeAt < now ? madeAt : now,
    at: now,
    action: audit?.action ?? null,
    size: rows.length,
    extras: extras && JSON.stringify(extras),
    audit: audit && JSON.stringify(audit),
    rows,
  }
  await appendChange(db, record)
  return record
}

/** Makes a write in one transaction, once for each key. A refusal stores nothing. */
export const commit = async (
  { db, rooms }: Services,
  write: Write,
): Promise<Reply> => {
  const { reply, isNew } = await db.transaction().execute(async (trx) => {
    if (write.name === 'house.create') await startLog(trx, write.houseId)
    const head = await lockHouse(trx, write.houseId)
    const earlier = await earlierReply(trx, write)
    if (earlier) return { reply: earlier, isNew: false }
    const now = toInstant(Date.now())
    const record = await store(
      trx,
      write,
      await write.decide(trx, head, now),
      now,
    )
    return { reply: replyOf(record), isNew: true }
  })
  if (isNew) rooms.publish(write.houseId, reply.change)
  return reply
}
