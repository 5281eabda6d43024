import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { choiceKeys } from '../platform/focus'
import { tick } from '../platform/haptics'
import { MARGIN, pressedStyle, TARGET } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props<T extends string> {
  label: string
  options: readonly { value: T; label: string }[]
  /** A list makes them checkboxes, and `onChange` names the one to flip. */
  value: T | readonly T[] | null | undefined
  onChange: (value: T) => void
  /** One row, out to the edges of its screen or card, that keeps the selected chip in view. */
  scroll?: boolean
}

export const Chips = <T extends string>({
  label,
  options,
  value,
  onChange,
  scroll,
}: Props<T>): ReactElement => {
  const styles = useStyles()
  const scroller = useRef<ScrollView>(null)
  const offsets = useRef(new Map<T, number>())

  const reveal = useCallback(
    (animated: boolean) => {
      const x =
        typeof value === 'string' ? offsets.current.get(value) : undefined
      if (x === undefined) return
      scroller.current?.scrollTo({ x: Math.max(0, x - TARGET * 2), animated })
    },
    [value],
  )

  useEffect(() => {
    reveal(true)
  }, [reveal])

  const isList = Array.isArray(value)
  const chosen = new Set<unknown>([value].flat())
  // A radio group is one stop of the Tab key.
  const stop = options.find((one) => chosen.has(one.value)) ?? options[0]
  const group = (
    <View
      role={isList ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scroll ? styles.inset : styles.wrap]}
    >
      {options.map((option) => {
        const selected = chosen.has(option.value)
        return (
          <Pressable
            key={option.value}
            role={isList ? 'checkbox' : 'radio'}
            aria-label={option.label}
            aria-checked={selected}
            {...choiceKeys(isList || option === stop)}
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
              !scroll && styles.fitted,
              selected && styles.selected,
              pressed && pressedStyle,
            ]}
          >
            {isList && (
              <Icon
                name={selected ? 'check-circle' : 'circle'}
                size={16}
                tone={selected ? 'accentText' : 'muted'}
              />
            )}
            <Text
              strong={selected && !isList}
              tone={selected ? 'accentText' : 'text'}
              numberOfLines={scroll ? 1 : undefined}
              style={styles.label}
            >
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
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN },
  inset: { paddingHorizontal: MARGIN },
  group: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexWrap: 'wrap' },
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
