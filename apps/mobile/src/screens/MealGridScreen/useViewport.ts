import { useCallback, useDeferredValue, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useHasPainted } from '../../hooks/useHasPainted'
import {
  DAY_WIDTH,
  HEADER_HEIGHT,
  NAME_WIDTH,
  ROW_HEIGHT,
  type FrameProps,
} from './layout'

/** Indexes from `from` up to, but without, `to`. */
interface Span {
  from: number
  to: number
}

interface Viewport {
  days: Span
  rows: Span
  /** The sideways offset at which the grid opens. */
  homeX: number
  /** Where the home day lies once it has left the screen. */
  homeSide: 'left' | 'right' | null
  onScroll: FrameProps['onScroll']
}

/** The least that the header, the toolbar and the tabs take of the window. */
const SURROUNDS = 156
const SPARE_DAYS = 2
const SPARE_ROWS = 1

/**
 * What is in view is drawn at once. The spare ones around it follow between
 * frames, so neither opening nor scrolling waits for them.
 */
const useSpan = (first: number, shown: number, spare: number): Span => {
  const hasPainted = useHasPainted()
  const settled = useDeferredValue(first)
  if (!hasPainted) return { from: first, to: first + Math.ceil(shown) }
  const start = Math.min(Math.max(settled, first - spare), first + spare)
  return {
    from: Math.max(0, start - spare),
    to: start + Math.ceil(shown) + spare + 1,
  }
}

/** Which days and rows are worth drawing. It changes by steps, not by pixels. */
export const useViewport = (dayCount: number, homeIndex: number): Viewport => {
  const { width, height } = useWindowDimensions()
  const bodyWidth = width - NAME_WIDTH
  const daysShown = bodyWidth / DAY_WIDTH
  // Mostly days gone by, which are the ones that hold something.
  const daysBefore = Math.max(0, Math.floor(daysShown) - 2)
  const maxX = dayCount * DAY_WIDTH - bodyWidth
  const homeX = Math.max(
    0,
    Math.min((homeIndex - daysBefore) * DAY_WIDTH, maxX),
  )

  const [firstDay, setFirstDay] = useState(Math.floor(homeX / DAY_WIDTH))
  const [firstRow, setFirstRow] = useState(0)
  const onScroll = useCallback<Viewport['onScroll']>(({ x, y }) => {
    if (x !== undefined) setFirstDay(Math.floor(Math.max(0, x) / DAY_WIDTH))
    if (y !== undefined) setFirstRow(Math.floor(Math.max(0, y) / ROW_HEIGHT))
  }, [])

  const isPast = firstDay > homeIndex
  const isAhead = firstDay + daysShown < homeIndex
  return {
    days: useSpan(firstDay, daysShown, SPARE_DAYS),
    rows: useSpan(
      firstRow,
      Math.max(1, (height - SURROUNDS - HEADER_HEIGHT) / ROW_HEIGHT),
      SPARE_ROWS,
    ),
    homeX,
    homeSide: isPast ? 'left' : isAhead ? 'right' : null,
    onScroll,
  }
}
