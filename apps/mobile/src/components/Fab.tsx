import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { MARGIN, pressedStyle } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Icon } from './Icon'

interface Props {
  label: string
  onPress: () => void
}

export const Fab = ({ label, onPress }: Props): ReactElement => {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.fab, pressed && pressedStyle]}
    >
      <Icon name="plus" size={24} tone="onAccent" />
    </Pressable>
  )
}

const useStyles = makeStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: MARGIN,
    bottom: 24,
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.22)',
  },
}))
