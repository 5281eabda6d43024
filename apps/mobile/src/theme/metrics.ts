export const TARGET = 44
export const MARGIN = 16
export const RADIUS = 14
export const MAX_WIDTH = 640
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
export const pressedStyle = { opacity: 0.7 } as const
export const disabledStyle = { opacity: 0.45 } as const
