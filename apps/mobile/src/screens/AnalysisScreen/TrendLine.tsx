import type { TrendPoint } from '@mess/shared/ledger/analysis'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Grid, LineChart } from 'react-native-svg-charts'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useChartColors } from '../../theme/useChartColors'
import { useColors } from '../../theme/useTheme'
import { SeriesLabel } from './SeriesLabel'
import { TrendMarks } from './TrendMarks'

const LEAST_COLUMN = 92
/** Room above and below the line, so that a small change looks small. */
const HEADROOM = 0.1

interface Props {
  points: TrendPoint[]
}

/** A column a month. It scrolls sideways, and opens on the latest. */
export const TrendLine = ({ points }: Props): ReactElement => {
  const { t } = useTranslation()
  const { money, month } = useFormat()
  const palette = useChartColors()
  const { separator } = useColors()
  const { fontScale } = useWindowDimensions()
  const scroller = useRef<ScrollView>(null)
  const [room, setRoom] = useState(0)

  // A whole number of columns fits, so that it opens with no label cut.
  const fitting = Math.max(1, Math.floor(room / (LEAST_COLUMN * fontScale)))
  const width = (room || LEAST_COLUMN) / Math.min(fitting, points.length)
  const hasFixed = points.some(({ isFixed }) => isFixed)
  const values = points
    .flatMap(({ rate, cost }) => [rate, cost])
    .filter((value) => value !== null)
  const costLine = {
    data: points.map(({ cost }) => cost),
    svg: { stroke: palette.cost, strokeWidth: 2, strokeDasharray: [6, 4] },
  }
  const rateLine = {
    data: points.map(({ rate }) => rate),
    svg: { stroke: palette.rate, strokeWidth: 2 },
  }

  const column = (point: TrendPoint): ReactElement => {
    const words = {
      month: month(point.monthId),
      rate: money(point.rate),
      cost: money(point.cost),
    }
    return (
      <View
        key={point.monthId}
        accessible
        role="img"
        aria-label={t(
          point.isFixed ? 'analysis.fixedPointLabel' : 'analysis.pointLabel',
          words,
        )}
        style={[styles.column, { width }]}
      >
        <View>
          <SeriesLabel series="rate" text={words.rate} />
          {point.isFixed && <SeriesLabel series="cost" text={words.cost} />}
        </View>
        <Text variant="caption" style={styles.month}>
          {words.month.replace(' ', '\n')}
        </Text>
      </View>
    )
  }

  return (
    <Card padded>
      <View aria-hidden style={styles.legend}>
        <SeriesLabel series="rate" text={t('analysis.rate')} />
        {hasFixed && <SeriesLabel series="cost" text={t('analysis.cost')} />}
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        snapToInterval={width}
        tabIndex={0}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={() =>
          scroller.current?.scrollToEnd({ animated: false })
        }
      >
        <View style={{ width: width * points.length }}>
          <View aria-hidden>
            <LineChart
              style={styles.chart}
              data={hasFixed ? [costLine, rateLine] : [rateLine]}
              xMin={-0.5}
              xMax={points.length - 0.5}
              yMin={values.length ? Math.min(...values) * (1 - HEADROOM) : 0}
              yMax={Math.max(1, ...values) * (1 + HEADROOM)}
              numberOfTicks={4}
              contentInset={{ top: 8, bottom: 8 }}
            >
              <Grid
                direction={Grid.Direction.HORIZONTAL}
                belowChart
                svg={{ stroke: separator, strokeWidth: 0.5 }}
              />
              <TrendMarks points={points} palette={palette} />
            </LineChart>
          </View>
          <View style={styles.columns}>{points.map(column)}</View>
        </View>
      </ScrollView>
    </Card>
  )
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  chart: { height: 150 },
  columns: { flexDirection: 'row', paddingVertical: 6 },
  column: { alignItems: 'center', justifyContent: 'space-between', gap: 2 },

  month: { paddingHorizontal: 4, textAlign: 'center' },
})
