import type { ById } from '@mess/shared/ledger/books'
import { dayNumber, type Day } from '@mess/shared/ledger/dates'
import { cellId } from '@mess/shared/ledger/meals'
import { SLOTS, type MealCell } from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { View } from 'react-native'
import { Cell } from './Cell'
import { DAY_WIDTH } from './layout'
import { useStyles } from './styles'
import { tileFor, type CellActions } from './tiles'
import type { CellWords } from './useCellWords'
import type { IsLocked } from './useLocks'

export interface MemberCells extends CellActions {
  memberId: string
  name: string
  cells?: ById<MealCell>
  /** Left out unless one of this row's cells is in it, so other rows stay put. */
  pendingIds?: ReadonlySet<string>
  words: CellWords
  isLocked: IsLocked
  isClosed: boolean
}

/** One member's three meals on one day. */
export const DayCells = memo(function DayCells({
  date,
  memberId,
  name,
  cells,
  pendingIds,
  words,
  isLocked,
  isClosed,
  ...actions
}: MemberCells & { date: Day }) {
  const styles = useStyles()
  return (
    <View style={[styles.day, { left: (dayNumber(date) - 1) * DAY_WIDTH }]}>
      {SLOTS.map((slot) => {
        const at = { memberId, date, slot }
        const cell = cells?.[cellId(at)]
        const count = cell?.count ?? null
        const text = words.count(count)
        const isPending = cell && pendingIds?.has(cell.commandId)
        return (
          <Cell
            key={slot}
            {...at}
            {...actions}
            label={words.label(name, at, text)}
            holdLabel={words.hold}
            tile={tileFor(count, isLocked(at), isClosed)}
            text={count === null ? null : text}
            pendingText={isPending ? words.pending : undefined}
          />
        )
      })}
    </View>
  )
})
