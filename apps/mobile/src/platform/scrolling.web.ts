import type { ViewStyle } from 'react-native'
import type { Clearance } from './scrolling'

export const unscrollable = {
  overflowX: 'clip',
  overflowY: 'clip',
} as ViewStyle

export const focusClearance = ({ top, bottom }: Clearance): ViewStyle =>
  ({ scrollPaddingTop: top, scrollPaddingBottom: bottom }) as ViewStyle

export const hasMouse = matchMedia('(pointer: fine)').matches
