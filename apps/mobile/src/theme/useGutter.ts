import { useWindowDimensions } from 'react-native'
import { MAX_WIDTH } from './metrics'

/** The empty space on either side of the content, in a wide window. */
export const useGutter = (): number =>
  Math.max(0, (useWindowDimensions().width - MAX_WIDTH) / 2)
