import { useRef, useState, type ReactElement } from 'react'
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native'
import { disabledStyle, pressedStyle, TARGET } from '../theme/metrics'
import { useColors } from '../theme/useTheme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

const KINDS = {
  primary: { surface: 'accent', tone: 'onAccent' },
  secondary: { surface: 'fill', tone: 'text' },
  plain: { surface: null, tone: 'action' },
  danger: { surface: 'fill', tone: 'owes' },
} as const

/** Most saves are over sooner, and need no spinner drawn. */
const BUSY_AFTER_MS = 100

interface Props {
  label: string
  /** Return a promise to keep the button busy until it settles. */
  onPress: () => unknown
  kind?: keyof typeof KINDS
  icon?: IconName
  disabled?: boolean
}

export const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
}: Props): ReactElement => {
  const colors = useColors()
  const [busy, setBusy] = useState(false)
  // A second tap can land before the busy state has rendered.
  const running = useRef(false)
  const { surface, tone } = KINDS[kind]

  const handlePress = () => {
    if (running.current) return
    const result = onPress()
    if (!isThenable(result)) return
    running.current = true
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS)
    void Promise.resolve(result).finally(() => {
      running.current = false
      clearTimeout(timer)
      setBusy(false)
    })
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        surface ? { backgroundColor: colors[surface] } : styles.plain,
        (pressed || busy) && pressedStyle,
        disabled && disabledStyle,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text
        strong
        tone={tone}
        style={[styles.label, !surface && styles.plainLabel]}
      >
        {label}
      </Text>
    </Pressable>
  )
}

const isThenable = (value: unknown): value is PromiseLike<unknown> =>
  typeof value === 'object' && value !== null && 'then' in value

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 10,
    borderRadius: 24,
  },
  plain: { paddingHorizontal: 8 },
  plainLabel: { fontSize: 15 },
  label: { flexShrink: 1, textAlign: 'center' },
})
