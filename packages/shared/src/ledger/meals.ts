import { ledgerOf, memoised, type Books, type ById } from './books'
import { dayNumber, monthOf, type Day } from './dates'
import { LIMITS } from './limits'
import { sumBy } from './money'
import {
  SLOTS,
  type House,
  type MealCell,
  type Member,
  type Pattern,
  type Slot,
} from './rows'

export interface CellAddress {
  memberId: string
  date: Day
  slot: Slot
}

export const cellId = ({ memberId, date, slot }: CellAddress): string =>
  `${date}/${slot}/${memberId}`

/** A meal's number in its month, from 0. */
export const placeOf = ({
  date,
  slot,
}: Omit<CellAddress, 'memberId'>): number =>
  (dayNumber(date) - 1) * SLOTS.length + SLOTS.indexOf(slot)

export const cellAt = (books: Books, at: CellAddress): MealCell | undefined =>
  ledgerOf(books, monthOf(at.date)).meals[at.memberId]?.[cellId(at)]

/** A tap goes 0, 0.5, 1, 2 … 9, 0, and from 1.5 on to the next whole number. */
export const countAfterTap = (count: number | null): number => {
  if (!count) return 0.5
  return count >= LIMITS.mealCount ? 0 : Math.floor(count) + 1
}

const NO_MEALS: Pattern = { breakfast: 0, lunch: 0, dinner: 0 }

export const isAway = ({ away }: Member, date: Day): boolean =>
  away !== null && away.from <= date && date <= away.to

/** What "everyone's usual" puts down for a member on a day. */
export const usualOf = (house: House, member: Member, date: Day): Pattern =>
  isAway(member, date) ? NO_MEALS : (member.usual ?? house.usual)

export const isTyped = (cell: MealCell | undefined): boolean =>
  cell !== undefined && !cell.untouched

/**
 * Whether a write takes a cell. A typed value beats a fill whichever came
 * first; between equals the later stamp wins, then the greater command id.
 */
export const overwrites = (
  write: Pick<MealCell, 'updatedAt' | 'commandId'>,
  isFill: boolean,
  existing: MealCell | undefined,
): boolean => {
  if (!existing) return true
  if (isFill !== existing.untouched) return !isFill
  return write.updatedAt === existing.updatedAt
    ? write.commandId > existing.commandId
    : write.updatedAt > existing.updatedAt
}

/** One member's meals for a month. */
export const totalOfCells = memoised((cells: ById<MealCell>): number =>
  sumBy(Object.values(cells), (cell) => cell.count ?? 0),
)

/** One member's meals on each day that has a count. */
export const totalsByDay = memoised((cells: ById<MealCell>): ById<number> => {
  const totals: Record<Day, number> = {}
  for (const { date, count } of Object.values(cells)) {
    if (count !== null) totals[date] = (totals[date] ?? 0) + count
  }
  return totals
})
