import type { TrendPoint } from '@mess/shared/ledger/analysis'
import type { Palette } from '@mess/shared/report/palette'
import type { ReactElement } from 'react'
import { Circle, G, Rect } from 'react-native-svg'

interface Props {
  points: TrendPoint[]
  palette: Palette
  /** The chart hands its scales to its children. */
  x?: (index: number) => number
  y?: (value: number) => number
}

/** Rates are round and real costs square, so colour is not the only clue. */
export const TrendMarks = ({
  points,
  palette,
  x,
  y,
}: Props): ReactElement | null => {
  if (!x || !y) return null
  return (
    <G>
      {points.map(({ monthId, isFixed, rate, cost }, i) => (
        <G key={monthId}>
          {isFixed && cost !== null && (
            <Rect
              x={x(i) - 5}
              y={y(cost) - 5}
              width={10}
              height={10}
              fill={palette.cost}
            />
          )}
          {rate !== null && (
            <Circle cx={x(i)} cy={y(rate)} r={5} fill={palette.rate} />
          )}
        </G>
      ))}
    </G>
  )
}
