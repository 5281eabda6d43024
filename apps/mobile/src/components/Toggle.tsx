import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { choiceKeys } from '../platform/focus'
import { tick } from '../platform/haptics'
import { knob } from '../theme/colors'
import { pressedStyle, rowStyle } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

interface Props {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
}

/** The whole row is the switch, so the track is drawn, not a second control. */
export const Toggle = ({
  label,
  hint,
  value,
  onChange,
}: Props): ReactElement => {
  const styles = useStyles()
  const handlePress = () => {
    tick()
    onChange(!value)
  }
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      {...choiceKeys()}
      onPress={handlePress}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  )
}

const useStyles = makeStyles((colors) => ({
  row: rowStyle,
  words: { flex: 1 },
  track: {
    width: 50,
    padding: 2,
    borderRadius: 15,
    backgroundColor: colors.separator,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: knob,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)',
  },
}))
