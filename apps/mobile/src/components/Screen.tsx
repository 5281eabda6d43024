import { useRef, useState, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FAB_CLEARANCE, MARGIN, MAX_WIDTH } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'

interface Props {
  children: ReactNode
}

export const Screen = ({ children }: Props) => {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const frame = useRef<View>(null)
  // Keyboard avoidance needs the height of whatever header sits above.
  const [top, setTop] = useState(0)
  const handleLayout = () =>
    frame.current?.measureInWindow((_x, y) => setTop(y))

  return (
    <View ref={frame} onLayout={handleLayout} style={styles.ground}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.ground}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: bottom + FAB_CLEARANCE },
          ]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  content: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    padding: MARGIN,
    gap: MARGIN,
  },
}))
