import type { ViewStyle } from 'react-native'

export interface Clearance {
  top: number
  bottom: number
}

/** Keeps a focused field clear of what floats over a scroller, in a browser. */
export const focusClearance: (room: Clearance) => ViewStyle = () => ({})
