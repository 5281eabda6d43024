import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { BarChart } from 'react-native-svg-charts'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useMealsLabel } from '../../hooks/useMealsLabel'
import { MARGIN, pressedStyle, RADIUS, TARGET } from '../../theme/metrics'
import { useChartColors } from '../../theme/useChartColors'
import { makeStyles } from '../../theme/useTheme'

interface Props {
  name: string
  meals: number
  /** The count that fills the whole width. */
  most: number
  isFirst: boolean
  isLast: boolean
  onPress: () => void
}

/** One bar a row, so that a large house draws only the bars in view. */
export const MemberBar = ({
  name,
  meals,
  most,
  isFirst,
  isLast,
  onPress,
}: Props): ReactElement => {
  const styles = useStyles()
  const format = useFormat()
  const palette = useChartColors()
  const mealsLabel = useMealsLabel()
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Pressable
        role="button"
        aria-label={mealsLabel(name, meals)}
        onPress={onPress}
        style={({ pressed }) => [styles.row, pressed && pressedStyle]}
      >
        <View style={styles.words}>
          <Text style={styles.name}>{name}</Text>
          <Text strong>{format.count(meals)}</Text>
        </View>
        <BarChart
          horizontal
          style={styles.bar}
          data={[meals]}
          yMin={0}
          yMax={most}
          svg={{ fill: palette.meals }}
        />
      </Pressable>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card },
  first: {
    marginTop: 8,
    paddingTop: 8,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  last: {
    paddingBottom: 12,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  row: {
    minHeight: TARGET,
    gap: 2,
    paddingHorizontal: MARGIN,
    paddingVertical: 6,
  },
  words: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  name: { flex: 1, minWidth: 0 },
  bar: { height: 11 },
}))
