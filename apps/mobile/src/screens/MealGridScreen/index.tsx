import type { CellAddress } from '@mess/shared/ledger/meals'
import type { Day } from '@mess/shared/ledger/dates'
import { useCallback, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useHouse } from '../../hooks/useHouse'
import { TodaySheet } from '../TodaySheet'
import { CellSheet } from './CellSheet'
import { Grid } from './Grid'
import { useStyles } from './styles'
import { Toolbar } from './Toolbar'
import { useCellWriter } from './useCellWriter'
import { useLocks } from './useLocks'

export const MealGridScreen = (): ReactElement => {
  const styles = useStyles()
  const view = useHouse()
  const { house, entryDay, isClosed } = view
  const isLocked = useLocks(view)
  const { cycle } = useCellWriter()
  const [held, setHeld] = useState<CellAddress | null>(null)
  const [openDay, setOpenDay] = useState<Day | null>(null)
  const [query, setQuery] = useState<string | null>(null)

  const handleTap = useCallback(
    (at: CellAddress) => (isLocked(at) ? setHeld(at) : cycle(at)),
    [isLocked, cycle],
  )

  return (
    <View style={styles.screen}>
      <Toolbar isClosed={isClosed} query={query} onQuery={setQuery} />
      <View testID="meal-grid" style={styles.grid}>
        {/* A new house or a new day opens on today again. */}
        <Grid
          key={`${house.id}/${entryDay}`}
          query={query ?? ''}
          isLocked={isLocked}
          onOpenDay={isClosed ? undefined : setOpenDay}
          onTap={handleTap}
          onHold={setHeld}
        />
      </View>
      {held && <CellSheet at={held} onClose={() => setHeld(null)} />}
      {openDay && (
        <TodaySheet date={openDay} onClose={() => setOpenDay(null)} />
      )}
    </View>
  )
}
