import type { Day, Instant, MonthId } from './dates'
import type { Hundredths } from './money'

export const SLOTS = ['breakfast', 'lunch', 'dinner'] as const
export type Slot = (typeof SLOTS)[number]
/** A count for each meal of a day. */
export type Pattern = Record<Slot, number>

export const PERMISSIONS = [
  'mealEntry',
  'mealEdit',
  'bazarEntry',
  'managePeople',
] as const
export type Permission = (typeof PERMISSIONS)[number]

export const PRICING_MODES = ['fixed', 'calculated'] as const
export type PricingMode = (typeof PRICING_MODES)[number]

export interface House {
  id: string
  /** The six-character House ID that people see and type. */
  code: string
  name: string
  currency: string
  timeZone: string
  noManager: boolean
  currentMonthId: MonthId
  usual: Pattern
  /** Whether members may set their own meals for coming days. */
  selfPlanning: boolean
  createdAt: Instant
}

/** The secret half of the invite. It never enters the change feed. */
export interface Invite {
  id: 'current'
  token: string
}

export interface Member {
  id: string
  /** Null for someone who was added by name. */
  userId: string | null
  displayName: string
  role: 'manager' | 'member'
  permissions: Permission[]
  /** Joining order, from 1. It decides who gets left-over hundredths. */
  position: number
  joinedAt: Instant
  active: boolean
  /** Why an inactive member is so. `withdrawn` is an undone "add by name". */
  departure: 'removed' | 'left' | 'withdrawn' | 'merged' | null
  leftAt: Instant | null
  /** The row that took over this one's entries. */
  mergedInto: string | null
  /** On the open month's roster, as a former member is until they are square. */
  listed: boolean
  /** Whether they share the open month's utilities. */
  sharesUtilities: boolean
  /** Overrides the house's usual pattern. */
  usual: Pattern | null
  /** Days on which their usual is nothing. It may reach into unopened months. */
  away: { from: Day; to: Day } | null
}

export interface Month {
  id: MonthId
  /** `waiting` follows the open month; `skipped` waited and was passed over. */
  status: 'open' | 'closed' | 'waiting' | 'skipped'
  pricingMode: PricingMode
  fixedRate: Hundredths | null
  openingCash: Hundredths
  /** The rest is frozen at close, and null until then. */
  mealRate: Hundredths | null
  breakEvenRate: Hundredths | null
  carriedForward: boolean | null
  closedAt: Instant | null
}

/** A member asks for a permission, or to take over a name's row. */
export interface AccessRequest {
  id: string
  memberId: string
  permission: Permission | null
  claimedId: string | null
  status: 'pending' | 'approved' | 'denied'
  updatedAt: Instant
}

export interface Notice {
  id: string
  text: string
  pinned: boolean
  createdBy: string
  createdAt: Instant
}

/** The last notice that a member opened. Its id is the member's. */
export interface NoticeRead {
  id: string
  noticeId: string
  readAt: Instant
}

export interface Note {
  id: 'bazar'
  text: string
  updatedBy: string
  updatedAt: Instant
}

/** One person's premium, from one purchase. People are user ids here. */
export interface Grant {
  id: string
  buyerId: string
  userId: string
  productId: string
  expiresAt: Instant
}

export interface MonthRow {
  id: string
  monthId: MonthId
}

/** A place on a closed month's roster. */
export interface RosterPlace extends MonthRow {
  memberId: string
  position: number
  shares: boolean
}

export interface MealCell extends MonthRow {
  memberId: string
  date: Day
  slot: Slot
  /** Null once emptied. */
  count: number | null
  /** Nobody typed this value: a fill set it, or an undo put it back. */
  untouched: boolean
  /** What the member was down for before they lowered it themselves. */
  loweredFrom: number | null
  updatedBy: string
  updatedAt: Instant
  commandId: string
}

/** Who does the bazar on a day. Its id is the day. */
export interface Duty extends MonthRow {
  memberId: string | null
}

/** What every money entry has. People are member ids. */
export interface Entry extends MonthRow {
  date: Day
  version: number
  deleted: boolean
  createdBy: string
  createdAt: Instant
}

export interface ReceiptItem {
  name: string
  price?: Hundredths | null
}

export interface Receipt extends Entry {
  shopperId: string
  items: ReceiptItem[]
  amount: Hundredths
  paidFrom: 'fund' | 'pocket'
}

export interface Deposit extends Entry {
  memberId: string
  amount: Hundredths
  kind: 'cash' | 'refund' | 'adjustment' | 'carryForward'
  note: string | null
}

export interface Utility extends Entry {
  name: string
  amount: Hundredths
}

export interface SpecialMeal extends Entry {
  label: string
  totalCost: Hundredths
  participants: { memberId: string; portions: number }[]
}

/** A correction to cash in hand, and to nothing else. */
export interface CashCount extends Entry {
  /** What was found in the box; null for cash brought from a paper book. */
  counted: Hundredths | null
  amount: Hundredths
}

export interface HouseTables {
  members: Member
  months: Month
  requests: AccessRequest
  notices: Notice
  noticeReads: NoticeRead
  notes: Note
  grants: Grant
}

export interface EntryTables {
  bazar: Receipt
  deposits: Deposit
  utilities: Utility
  specialMeals: SpecialMeal
  cashCounts: CashCount
}

export interface MonthTables extends EntryTables {
  roster: RosterPlace
  duties: Duty
  meals: MealCell
}

export interface Tables extends HouseTables, MonthTables {
  house: House
  invites: Invite
}

export type HouseTable = keyof HouseTables
export type EntryTable = keyof EntryTables
export type MonthTable = keyof MonthTables

export const HOUSE_TABLES: readonly HouseTable[] = [
  'members',
  'months',
  'requests',
  'notices',
  'noticeReads',
  'notes',
  'grants',
]

export const ENTRY_TABLES: readonly EntryTable[] = [
  'bazar',
  'deposits',
  'utilities',
  'specialMeals',
  'cashCounts',
]

export const MONTH_TABLES: readonly MonthTable[] = [
  ...ENTRY_TABLES,
  'roster',
  'duties',
  'meals',
]

/** Whole rows by table. A row is only ever added or replaced, never removed. */
export type Rows = { [Name in keyof Tables]?: Tables[Name][] }
