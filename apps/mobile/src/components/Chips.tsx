import { useCallback, useEffect, useRef } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { tick } from '../platform/haptics'
import { pressedStyle, TARGET } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

interface Props<T extends string> {
  label: string
  options: readonly { value: T; label: string }[]
  value: T | null | undefined
  onChange: (value: T) => void
  /** One horizontal row that keeps the selected chip in view. */
  scroll?: boolean
}

export const Chips = <T extends string>({
  label,
  options,
  value,
  onChange,
  scroll,
}: Props<T>) => {
  const styles = useStyles()
  const scroller = useRef<ScrollView>(null)
  const offsets = useRef(new Map<T, number>())

  const reveal = useCallback(
    (animated: boolean) => {
      const x = value == null ? undefined : offsets.current.get(value)
      if (x === undefined) return
      scroller.current?.scrollTo({ x: Math.max(0, x - TARGET * 2), animated })
    },
    [value],
  )

  useEffect(() => {
    reveal(true)
  }, [reveal])

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !scroll && styles.wrap]}
    >
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={selected}
            onLayout={({ nativeEvent }) => {
              offsets.current.set(option.value, nativeEvent.layout.x)
              if (selected) reveal(false)
            }}
            onPress={() => {
              tick()
              onChange(option.value)
            }}
            style={({ pressed }) => [
              styles.chip,
              selected && styles.selected,
              pressed && pressedStyle,
            ]}
          >
            <Text strong={selected} tone={selected ? 'accentText' : 'text'}>
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )

  if (!scroll) return group
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => reveal(false)}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  )
}

const useStyles = makeStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: 8 },
  wrap: { flexWrap: 'wrap' },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 288,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: TARGET / 2,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
}))
