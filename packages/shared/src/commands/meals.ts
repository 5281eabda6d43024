import * as z from 'zod'
import { groupBy, type Books } from '../ledger/books'
import { justAfter, laterOf, monthOf, type Instant } from '../ledger/dates'
import { LIMITS } from '../ledger/limits'
import { cellAt, cellId, overwrites, usualOf } from '../ledger/meals'
import { todayIn } from '../ledger/months'
import { currentRowOf } from '../ledger/roster'
import type { MealCell } from '../ledger/rows'
import { dayOfEdit, demand, mealNeed } from './access'
import { defineCommand, type Context } from './define'
import * as field from './fields'
import {
  checkDate,
  checkDistinct,
  checkStillThere,
  enterMonth,
  findListed,
} from './guards'

const cellWrite = z.object({
  memberId: field.reference,
  date: field.day,
  slot: field.slot,
  /** Null empties the cell. */
  count: field.mealCount.nullable(),
  /** An undo sets this to put back a value that nobody had typed. */
  untouched: z.boolean().optional(),
})
export type CellWrite = z.output<typeof cellWrite>

const input = z.object({
  monthId: field.monthId,
  cells: z.array(cellWrite).min(1).max(LIMITS.cells, 'too_many_cells'),
  updatedAt: field.instant,
  fill: z.boolean().optional(),
})
type Input = z.output<typeof input>

/** One version of a cell in History. `superseded` marks a write that lost. */
export type CellVersion = Pick<
  MealCell,
  'memberId' | 'date' | 'slot' | 'count'
> &
  Partial<Pick<MealCell, 'updatedBy' | 'updatedAt' | 'untouched'>> & {
    superseded?: true
  }

/** A write made before its member took over a name's row follows them there. */
const onCurrentRow = (books: Books, cell: CellWrite): CellWrite => ({
  ...cell,
  memberId: currentRowOf(books, cell.memberId)?.id ?? cell.memberId,
})

/** The commands that set `cells`: one a month, stamped later than what they replace. */
export const mealCalls = (
  books: Books,
  now: Instant,
  cells: readonly CellWrite[],
  fill = false,
): { name: 'meals.set'; input: Input }[] =>
  [...groupBy(cells, (cell) => monthOf(cell.date))].map(([monthId, own]) => {
    const updatedAt = own.reduce((stamp, cell) => {
      const existing = cellAt(books, cell)
      return existing ? laterOf(stamp, justAfter(existing.updatedAt)) : stamp
    }, now)
    return {
      name: 'meals.set',
      input: { monthId, cells: own, updatedAt, fill },
    }
  })

const demandCells = (
  context: Context,
  cells: CellWrite[],
  madeAt: Instant,
): void => {
  const { books, actor, now } = context
  const today = todayIn(books.house, now)
  const editDay = dayOfEdit(books.house, madeAt, now)
  for (const cell of cells) {
    const day = cell.date === today ? today : editDay
    demand(context, mealNeed(books.house, actor, cell, day))
  }
}

/** A stamp from the future comes back to now, still after what it replaces. */
const stampFor = (
  madeAt: Instant,
  now: Instant,
  existing?: MealCell,
): Instant => {
  if (madeAt <= now) return madeAt
  return existing ? laterOf(now, justAfter(existing.updatedAt)) : now
}

const buildCell = (
  { books, actor, now, commandId, isForecast }: Context,
  { monthId, updatedAt, fill = false }: Input,
  write: CellWrite,
): MealCell => {
  const { memberId, date, slot, count } = write
  checkDate(date, monthId)
  const member = findListed(books, memberId)
  if (count) checkStillThere(books, member, monthId)

  const existing = cellAt(books, write)
  const untouched = fill || count === null || write.untouched === true
  const expected =
    existing?.loweredFrom ??
    existing?.count ??
    usualOf(books.house, member, date)[slot]
  const isLowered =
    !untouched && memberId === actor.id && (count ?? 0) < expected
  return {
    id: cellId(write),
    monthId,
    memberId,
    date,
    slot,
    count,
    untouched,
    loweredFrom: isLowered ? expected : null,
    updatedBy: actor.id,
    // The phone keeps a stamp as it is sent, so that the next tap's is later.
    updatedAt: isForecast ? updatedAt : stampFor(updatedAt, now, existing),
    commandId,
  }
}

export const setMeals = defineCommand({
  summary: 'Set meal cells to absolute counts, or fill the untouched ones',
  method: 'PUT',
  path: '/months/:monthId/meals',
  input,
  offline: true,
  reads: ({ cells }, books) => [
    {
      table: 'meals',
      ids: cells.map((cell) => cellId(onCurrentRow(books, cell))),
    },
  ],
  decide: (context, request) => {
    const { books } = context
    const { monthId, updatedAt, fill = false } = request
    const asked = request.cells.map((cell) => onCurrentRow(books, cell))
    demandCells(context, asked, updatedAt)
    const monthRows = enterMonth(context, monthId)
    checkDistinct(request.cells.map(cellId))

    const meals: MealCell[] = []
    const before: CellVersion[] = []
    const after: CellVersion[] = []
    // Two cells meet in one only if a name was taken over; the later stands.
    for (const write of new Map(asked.map((c) => [cellId(c), c])).values()) {
      const cell = buildCell(context, request, write)
      const existing = cellAt(books, write)
      const wins = overwrites(cell, fill, existing)
      if (wins) meals.push(cell)
      const at = { memberId: cell.memberId, date: cell.date, slot: cell.slot }
      before.push({
        ...at,
        count: existing?.count ?? null,
        updatedBy: existing?.updatedBy,
        updatedAt: existing?.updatedAt,
      })
      after.push({
        ...at,
        count: cell.count,
        untouched: cell.untouched,
        superseded: wins ? undefined : true,
      })
    }
    const [first] = asked
    const id = first && asked.length === 1 ? cellId(first) : monthId
    const action = before.some((cell) => cell.updatedAt) ? 'update' : 'create'
    return {
      subject: { entity: 'meals', id, monthId },
      rows: { ...monthRows, meals },
      audit: { action, before, after },
    }
  },
  undo: ({ cells, fill }, before, { books, now, commandId }) => {
    const stillMine = cells.filter(
      (c) => cellAt(books, c)?.commandId === commandId,
    )
    const earlier = stillMine.map(({ memberId, date, slot }): CellWrite => {
      const old = cellAt(before, { memberId, date, slot })
      const untouched = old?.untouched ?? true
      return { memberId, date, slot, count: old?.count ?? null, untouched }
    })
    return mealCalls(books, now, earlier, fill)
  },
  uses: ({ cells }) => cells.map((cell) => cell.memberId),
  burstKey: ({ cells: [only, ...rest], fill }) =>
    only && !rest.length && !fill ? cellId(only) : undefined,
})
