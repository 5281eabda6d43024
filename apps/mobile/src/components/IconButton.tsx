import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useFormat } from '../hooks/useFormat'
import { pressedStyle, TARGET } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  icon: IconName
  label: string
  onPress: () => void
  badge?: number
}

export const IconButton = ({
  icon,
  label,
  onPress,
  badge = 0,
}: Props): ReactElement => {
  const styles = useStyles()
  const { count } = useFormat()
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityValue={badge > 0 ? { text: count(badge) } : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      <Icon name={icon} size={22} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="heading" tone="onAccent" maxFontSizeMultiplier={1.2}>
            {badge > 99 ? `${count(99)}+` : count(badge)}
          </Text>
        </View>
      )}
    </Pressable>
  )
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: 11,
    alignItems: 'center',
    backgroundColor: colors.accent,
  },
}))
