import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FAB_CLEARANCE, MARGIN, MAX_WIDTH } from './metrics'
import { makeStyles } from './useTheme'

/** The props that lay out a full-screen FlatList as `Screen` lays out its content. */
export const useListStyles = () => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return {
    style: styles.ground,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: bottom + FAB_CLEARANCE },
    ],
    ListHeaderComponentStyle: styles.header,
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
