import type { Day, Instant } from '../ledger/dates'
import type { CellAddress } from '../ledger/meals'
import { todayIn } from '../ledger/months'
import type { House, Member, Permission, Receipt } from '../ledger/rows'
import type { Context } from './define'
import { Refusal } from './refusal'

/** What an action asks of its author; null when any member may. */
export type Need = Permission | 'manager' | null

export const isManager = (house: House, member: Member): boolean =>
  house.noManager || member.role === 'manager'

export const may = (house: House, member: Member, need: Need): boolean =>
  need === null ||
  isManager(house, member) ||
  (need !== 'manager' && member.permissions.includes(need))

export const demand = ({ books, actor }: Context, need: Need): void => {
  if (need !== null && !may(books.house, actor, need)) {
    throw new Refusal('forbidden', { permission: need })
  }
}

/** For changing what someone is down for on coming days. */
export const planningNeed = (
  house: House,
  actor: Member,
  memberId: string,
): Need => (memberId === actor.id && house.selfPlanning ? null : 'mealEdit')

export const mealNeed = (
  house: House,
  actor: Member,
  { memberId, date }: Omit<CellAddress, 'slot'>,
  today: Day,
): Need => {
  if (date === today) return memberId === actor.id ? null : 'mealEntry'
  return date > today ? planningNeed(house, actor, memberId) : 'mealEdit'
}

const OFFLINE_GRACE_MS = 48 * 3_600_000

/** The day an edit counts as made on: its own if it is fresh, otherwise today. */
export const dayOfEdit = (house: House, madeAt: Instant, now: Instant): Day => {
  const age = Date.parse(now) - Date.parse(madeAt)
  return todayIn(house, age >= 0 && age <= OFFLINE_GRACE_MS ? madeAt : now)
}

/** For adding a receipt, or for changing, deleting or restoring `receipt`. */
export const receiptNeed = (actor: Member, receipt?: Receipt): Need =>
  receipt && receipt.createdBy !== actor.id ? 'manager' : 'bazarEntry'
