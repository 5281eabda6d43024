import type { ById } from '@mess/shared/ledger/books'
import { chunksOf } from '@mess/shared/ledger/chunks'
import {
  dayNumber,
  daysOf,
  type Day,
  type MonthId,
} from '@mess/shared/ledger/dates'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { BarChart } from 'react-native-svg-charts'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useMealsLabel } from '../../hooks/useMealsLabel'
import { useChartColors } from '../../theme/useChartColors'
import { makeStyles } from '../../theme/useTheme'

const WEEK = 7
const BAR_HEIGHT = 44
const GAP = 0.4
/** Seven columns on a small phone have no room for more. */
const MOST_SCALE = 1.3
const LABEL_HEIGHT = 30

interface Props {
  monthId: MonthId
  meals: ById<number>
}

/** Seven days a row on one scale, which leaves room to label every bar. */
export const DayBars = ({ monthId, meals }: Props): ReactElement => {
  const styles = useStyles()
  const format = useFormat()
  const palette = useChartColors()
  const mealsLabel = useMealsLabel()
  const most = Math.max(1, ...Object.values(meals))
  const weeks = chunksOf(daysOf(monthId), WEEK)
  const mealsOn = (day: Day): number => meals[day] ?? 0

  const column = (day: Day): ReactElement => (
    <View
      key={day}
      accessible
      role="img"
      aria-label={mealsLabel(format.day(day), mealsOn(day))}
      style={styles.column}
    >
      <View style={styles.plot}>
        <Text
          variant="heading"
          tone="text"
          maxFontSizeMultiplier={MOST_SCALE}
          style={[
            styles.label,
            { marginBottom: (mealsOn(day) / most) * BAR_HEIGHT },
          ]}
        >
          {day in meals ? format.count(mealsOn(day)) : ''}
        </Text>
      </View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MOST_SCALE}
        style={[styles.label, styles.date]}
      >
        {format.count(dayNumber(day))}
      </Text>
    </View>
  )

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_SCALE}
            style={[styles.label, styles.column]}
          >
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View
          key={days[0]}
          style={[styles.row, { width: `${(days.length / WEEK) * 100}%` }]}
        >
          <View aria-hidden style={styles.bars}>
            <BarChart
              style={styles.chart}
              data={days.map(mealsOn)}
              yMin={0}
              yMax={most}
              spacingInner={GAP}
              spacingOuter={GAP / 2}
              svg={{ fill: palette.meals }}
            />
          </View>
          {days.map(column)}
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  plot: { height: LABEL_HEIGHT + BAR_HEIGHT, justifyContent: 'flex-end' },
  bars: { position: 'absolute', top: LABEL_HEIGHT, left: 0, right: 0 },
  chart: { height: BAR_HEIGHT },
  label: { textAlign: 'center' },
  date: { borderTopWidth: 1, borderTopColor: colors.separator },
}))
