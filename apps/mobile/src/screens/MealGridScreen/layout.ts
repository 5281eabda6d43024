import { SLOTS } from '@mess/shared/ledger/rows'
import type { ReactNode, Ref } from 'react'
import { PixelRatio } from 'react-native'

/** The grid grows with the reader's text until a name and one day fill a phone. */
export const MAX_TEXT_SCALE = 1.4
const scale = Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_TEXT_SCALE)

export const CELL_WIDTH = Math.round(52 * scale)
export const DAY_WIDTH = CELL_WIDTH * SLOTS.length
export const NAME_WIDTH = 132
export const ROW_HEIGHT = Math.round(50 * scale)
export const HEADER_HEIGHT = Math.round(76 * scale)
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
