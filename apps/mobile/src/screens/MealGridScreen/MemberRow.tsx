import type { Day } from '@mess/shared/ledger/dates'
import { memo } from 'react'
import { View } from 'react-native'
import { DayCells, type MemberCells } from './DayCells'
import { useStyles } from './styles'

interface MemberRowProps extends MemberCells {
  top: number
  /** The days in view. */
  days: Day[]
}

export const MemberRow = memo(function MemberRow({
  top,
  days,
  ...member
}: MemberRowProps) {
  const styles = useStyles()
  return (
    <View style={[styles.row, { top }]}>
      {days.map((date) => (
        <DayCells key={date} date={date} {...member} />
      ))}
    </View>
  )
})
