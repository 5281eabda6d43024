import { ledgerOf } from '@mess/shared/ledger/books'
import { monthOf, type Day } from '@mess/shared/ledger/dates'
import type { Member } from '@mess/shared/ledger/rows'
import { useContext, type ReactElement } from 'react'
import { useWindowDimensions } from 'react-native'
import useLatestCallback from 'use-latest-callback'
import { Card } from '../../components/Card'
import { SheetContext } from '../../components/sheetContext'
import { useHouse } from '../../hooks/useHouse'
import { ResidentRow } from './ResidentRow'
import type { DayEdits } from './useDayEdits'

const LEAST_ROW_HEIGHT = 104
/** The sheet's title, day, headcount and footer. */
const LEAST_SURROUNDS = 220

interface Props {
  members: Member[]
  date: Day
  edits: DayEdits
  /** Called for a tap on a row that the reader may not change. */
  onRefused(memberId: string): void
}

/** A day's rows. Those below the screen's edge wait until the sheet has slid in. */
export const Residents = ({
  members,
  date,
  edits,
  onRefused,
}: Props): ReactElement => {
  const { books, house, me, names } = useHouse()
  const { meals } = ledgerOf(books, monthOf(date))
  const room = useWindowDimensions().height - LEAST_SURROUNDS
  const isOpening = useContext(SheetContext) === 'opening'
  const drawn = isOpening
    ? members.slice(0, Math.max(1, Math.ceil(room / LEAST_ROW_HEIGHT)))
    : members
  const handleStep = useLatestCallback(edits.step)
  const handleRefused = useLatestCallback(onRefused)
  return (
    <Card>
      {drawn.map((member) => (
        <ResidentRow
          key={member.id}
          house={house}
          cells={meals[member.id]}
          member={member}
          name={names[member.id] ?? ''}
          isMe={member.id === me.id}
          date={date}
          onStep={edits.mayEdit(member.id) ? handleStep : undefined}
          onRefused={handleRefused}
        />
      ))}
    </Card>
  )
}
