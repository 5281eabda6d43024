import type { Audit, Subject } from '../commands/define'
import type { ErrorCode } from '../commands/refusal'
import type { Instant, MonthId } from '../ledger/dates'
import type { Hundredths } from '../ledger/money'
import type { PackedLedger } from '../ledger/packing'
import type { House, Month, PricingMode, Rows } from '../ledger/rows'

/** On every reply. It corrects the phone's clock, and tells the API from a Wi-Fi login page. */
export const SERVER_TIME_HEADER = 'server-time'
export const KEY_HEADER = 'idempotency-key'
/** When a write was made on the phone, which History shows beside its arrival. */
export const MADE_AT_HEADER = 'made-at'

export interface User {
  id: string
  displayName: string
  email: string
  authProvider: 'email' | 'google'
  createdAt: Instant
}

export interface Session {
  token: string
  user: User
}

export interface HouseSummary {
  id: string
  name: string
  currentMonthId: MonthId
}

export interface HouseDetails extends House {
  pricingMode: PricingMode
  fixedRate: Hundredths | null
  /** The manager's user id. */
  managerId: string | null
  /** Only for those who may invite. */
  joinToken?: string
}

/**
 * A place in a house's history. Each change gets a random mark, so after a
 * restored backup the same `seq` no longer means the same history.
 */
export interface Head {
  seq: number
  mark: string
}

export interface Change extends Subject, Head {
  /** The mark of the change before it. */
  previous: string
  commandId: string
  rows: Rows
}

export interface Reply {
  seq: number
  change: Change
}

export interface ChangePage {
  changes: Change[]
  more: boolean
  /** The asker's history is not this server's, so it must load the house afresh. */
  diverged: boolean
}

export interface MonthReply {
  seq: number
  month: Month
  ledger: PackedLedger
}

export interface AuditEvent extends Audit {
  seq: number
  /** The command's name, or `house.create` or `house.join`. */
  command: string
  entity: Subject['entity']
  entityId: string
  monthId: MonthId
  /** The author, as a user and as a member. */
  actorId: string
  memberId: string
  madeAt: Instant
  at: Instant
}

export interface AuditPage {
  events: AuditEvent[]
  /** The `before` of the next page, or null on the last. */
  next: number | null
}

export interface AuditQuery {
  memberId?: string
  monthId?: MonthId
  entityId?: string
  before?: number
}

export type ClientMessage =
  { type: 'auth'; token: string } | { type: 'join'; houseId: string }

export type ServerMessage =
  | ({ type: 'joined' | 'head'; houseId: string } & Head)
  | ({ type: 'change'; houseId: string } & Change)
  | { type: 'error'; code: ErrorCode; detail: string }

/** The server repeats a room's head this often, so silence means a dead link. */
export const HEARTBEAT_MS = 25_000
