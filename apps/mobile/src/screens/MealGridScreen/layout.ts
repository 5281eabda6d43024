import { SLOTS } from '@mess/shared/ledger/rows'
import type { ReactNode, Ref } from 'react'
import { PixelRatio } from 'react-native'

/** The grid grows with the reader's text until the frozen part fills half a phone. */
export const MAX_TEXT_SCALE = 1.3
const scale = Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_TEXT_SCALE)

export const DAY_WIDTH = Math.round(48 * scale)
export const CELL_HEIGHT = Math.round(44 * scale)
export const ROW_PADDING = 3
/** One member: a line of cells for each meal. */
export const ROW_HEIGHT = CELL_HEIGHT * SLOTS.length + 2 * ROW_PADDING
export const SLOT_WIDTH = Math.round(56 * scale)
/** The frozen columns together: the name, and the meal types. */
export const NAME_WIDTH = 94 + SLOT_WIDTH
export const HEADER_HEIGHT = Math.round(68 * scale)
/** Room under the last row, so that it can scroll clear of the pill and the undo bar. */
export const END_ROOM = 132

export interface Scroller {
  scrollTo(x: number): void
  toTop(): void
}

/** What the native and web frames both take. */
export interface FrameProps {
  ref: Ref<Scroller>
  corner: ReactNode
  dates: ReactNode
  names: ReactNode
  /** The cells. */
  children: ReactNode
  bodyWidth: number
  bodyHeight: number
  startX: number
  onScroll(offset: { x?: number; y?: number }): void
}
