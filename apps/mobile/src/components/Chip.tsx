import { memo, type Ref } from 'react'
import { Pressable, type View } from 'react-native'
import { choiceKeys } from '../platform/focus'
import { pressedStyle, TARGET } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  value: string
  label: string
  selected: boolean
  isCheckbox: boolean
  isTabStop: boolean
  /** In a row that scrolls, a long label is cut short and does not wrap. */
  isInRow?: boolean
  onPress(value: string): void
  ref?: Ref<View>
}

export const Chip = memo(function Chip({
  value,
  label,
  selected,
  isCheckbox,
  isTabStop,
  isInRow,
  onPress,
  ref,
}: Props) {
  const styles = useStyles()
  return (
    <Pressable
      ref={ref}
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      {...choiceKeys(isTabStop)}
      onPress={() => onPress(value)}
      style={({ pressed }) => [
        styles.chip,
        !isInRow && styles.fitted,
        selected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      {isCheckbox && (
        <Icon
          name={selected ? 'check-circle' : 'circle'}
          size={16}
          tone={selected ? 'accentText' : 'muted'}
        />
      )}
      <Text
        strong={selected && !isCheckbox}
        tone={selected ? 'accentText' : 'text'}
        numberOfLines={isInRow ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  )
})

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 280,
    flexDirection: 'row',
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: TARGET / 2,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  fitted: { maxWidth: '100%' },
  label: { flexShrink: 1, fontSize: 15 },
  selected: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
}))
