import type { StyleProp, ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FAB_CLEARANCE, MARGIN, MAX_WIDTH } from './metrics'
import { makeStyles } from './useTheme'

type ListStyles = Record<
  'style' | 'contentContainerStyle' | 'ListHeaderComponentStyle',
  StyleProp<ViewStyle>
> & { windowSize: number }

/** How many screens of rows a list keeps drawn. The default is 21. */
const WINDOW_SIZE = 5

/** The props that lay out what scrolls on a screen: `Screen`, or a FlatList in its place. */
export const useListStyles = (): ListStyles => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return {
    style: styles.ground,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: bottom + FAB_CLEARANCE },
    ],
    ListHeaderComponentStyle: styles.header,
    windowSize: WINDOW_SIZE,
  }
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    padding: MARGIN,
  },
  header: { gap: MARGIN },
}))
