import type { TextStyle, ViewStyle } from 'react-native'
import type { Colors } from './colors'

export const TARGET = 44
export const MARGIN = 16
export const RADIUS = 14
export const HEADER_HEIGHT = 56
export const MAX_WIDTH = 640
export const DOUBLE_TAP_MS = 500
/** Space under scrolling content that keeps its end clear of a Fab. */
export const FAB_CLEARANCE = 88
/** A row of a card. */
export const rowStyle = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: MARGIN,
  paddingVertical: 10,
} as const
export const inputStyle = (colors: Colors): TextStyle & ViewStyle => ({
  minHeight: 46,
  paddingHorizontal: MARGIN,
  paddingVertical: 10,
  borderRadius: 23,
  borderWidth: 1,
  borderColor: colors.fieldEdge,
  outlineColor: colors.action,
  backgroundColor: colors.card,
  color: colors.text,
  fontSize: 16,
})
export const pressedStyle = { opacity: 0.7 } as const
export const disabledStyle = { opacity: 0.45 } as const
