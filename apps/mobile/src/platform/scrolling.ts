import type { ViewStyle } from 'react-native'

export interface Clearance {
  top: number
  bottom: number
}

/** Stops a browser from scrolling a clipped box to reach a focused field. */
export const unscrollable: ViewStyle = {}

/** Keeps a focused field clear of what floats over a scroller, in a browser. */
export const focusClearance: (room: Clearance) => ViewStyle = () => ({})

/** A mouse needs a bar to scroll sideways. */
export const hasMouse = false
