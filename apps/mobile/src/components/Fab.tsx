import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useFocusEffect } from '@react-navigation/native'
import { useContext, type ReactElement } from 'react'
import { Pressable } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MARGIN, pressedStyle } from '../theme/metrics'
import { useGutter } from '../theme/useGutter'
import { makeStyles } from '../theme/useTheme'
import { Icon } from './Icon'
import { makeRoomForFab } from './ToastBar'

interface Props {
  label: string
  onPress: () => void
}

export const Fab = ({ label, onPress }: Props): ReactElement => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  // A tab bar already keeps its screens clear of the home bar.
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  useFocusEffect(makeRoomForFab)
  const place = {
    end: useGutter() + MARGIN,
    bottom: 24 + (isInTab ? 0 : insets.bottom),
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.fab, place, pressed && pressedStyle]}
    >
      <Icon name="plus" size={24} tone="onAccent" />
    </Pressable>
  )
}

const useStyles = makeStyles((colors) => ({
  fab: {
    position: 'absolute',
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.22)',
  },
}))
