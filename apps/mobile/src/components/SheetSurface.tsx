import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../theme/useTheme'

// The library's own two parts are announced as sliders, and in English.

export const SheetBackground = ({
  style,
}: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, useStyles().background]} />
)

export const SheetHandle = (): ReactElement => {
  const styles = useStyles()
  return (
    <View collapsable={false} style={styles.handle}>
      <View style={styles.grip} />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.ground,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  // A browser gives a touch near the title to the title, which ends the drag.
  handle: {
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 14,
    cursor: 'pointer',
  },
  grip: {
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.separator,
  },
}))
