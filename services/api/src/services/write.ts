import type { Reply } from '@mess/shared/api/protocol'
import type { Outcome, Read } from '@mess/shared/commands/define'
import { applyRows, emptyBooks, type Books } from '@mess/shared/ledger/books'
import { toInstant, type Instant } from '@mess/shared/ledger/dates'
import { memberOfUser } from '@mess/shared/ledger/roster'
import type { House, Member, Rows } from '@mess/shared/ledger/rows'
import type { ChangeRecord, Db } from '../db/schema'
import { fingerprintOf, replyOf, type Intent } from './replies'
import { houseDetails } from './reports'
import { newMark } from './secrets'

export interface Write extends Intent {
  houseId: string
  /** Whether it reads by id alone, and so may share a transaction. */
  isShareable?: boolean
  reads?(books: Books): Read[]
  /** `books` is undefined where there is no such house. */
  decide(db: Db, books: Books | undefined, now: Instant): Promise<Outcome>
}

/** A write that the rules have accepted, ready to be stored. */
export interface Accepted {
  record: ChangeRecord
  rows: Rows
  reply: Reply
  /** The books with it in. */
  books: Books
}

const ANSWERED_WITH_HOUSE = [
  'house.create',
  'house.join',
  'house.edit',
  'invite.regenerate',
]

/** Decides a write and stores nothing. Throws its refusal. */
export const accept = async (
  db: Db,
  write: Write,
  found: Books | undefined,
): Promise<Accepted> => {
  const now = toInstant(Date.now())
  const { houseId, user, name, madeAt = now } = write
  const { subject, audit, rows } = await write.decide(db, found, now)
  // Every member reads the feed, so the join token stays out of it.
  const { invites, ...feed } = rows
  const before = found ?? emptyBooks(rows.house?.[0] as House)
  const head = { seq: before.seq + 1, mark: newMark() }
  const books = { ...applyRows(before, rows), ...head }
  const actor = memberOfUser(books, user.id) as Member
  const extras = ANSWERED_WITH_HOUSE.includes(name)
    ? await houseDetails({ db, books, actor }, invites?.[0])
    : null
  const feedJson = JSON.stringify(feed)
  const record: ChangeRecord = {
    house_id: houseId,
    ...head,
    previous: before.mark,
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
    size: feedJson.length,
    extras: extras && JSON.stringify(extras),
    audit: audit && JSON.stringify(audit),
    rows: feedJson,
  }
  return { record, rows, books, reply: replyOf(record, feed) }
}
