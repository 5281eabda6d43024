import type { CellAddress } from '@mess/shared/ledger/meals'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type LayoutChangeEvent } from 'react-native'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { CountSheet } from './CountSheet'
import { Grid } from './Grid'
import { useStyles } from './styles'
import { useCellWriter } from './useCellWriter'
import type { Size } from './useViewport'

export const MealGridScreen = (): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { house, entryDay } = useHouse()
  const { cycle } = useCellWriter()
  const [size, setSize] = useState<Size | null>(null)
  const [held, setHeld] = useState<CellAddress | null>(null)

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A hidden tab measures as nothing on the web.
    if (nativeEvent.layout.width > 0) setSize(nativeEvent.layout)
  }

  return (
    <View style={styles.screen}>
      <Text variant="caption" style={styles.hint}>
        {t('meals.hint')}
      </Text>
      <View style={styles.grid} onLayout={handleLayout}>
        {size && (
          // A new house or a new day opens on today again.
          <Grid
            key={`${house.id}/${entryDay}`}
            size={size}
            onTap={cycle}
            onHold={setHeld}
          />
        )}
      </View>
      {held && <CountSheet at={held} onClose={() => setHeld(null)} />}
    </View>
  )
}
