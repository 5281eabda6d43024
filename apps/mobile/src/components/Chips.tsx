import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import useLatestCallback from 'use-latest-callback'
import { tick } from '../platform/haptics'
import { hasMouse } from '../platform/scrolling'
import { MARGIN, MAX_WIDTH } from '../theme/metrics'
import { Chip } from './Chip'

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
  const scroller = useRef<ScrollView>(null)
  const row = useRef<View>(null)
  const selectedChip = useRef<View>(null)
  const room = Math.min(useWindowDimensions().width, MAX_WIDTH)

  const reveal = useCallback(
    (animated: boolean) => {
      if (!row.current || !scroller.current) return
      selectedChip.current?.measureLayout(row.current, (x, _y, width) =>
        scroller.current?.scrollTo({
          x: Math.max(0, x - (room - width) / 2),
          animated,
        }),
      )
    },
    [room],
  )
  useEffect(() => reveal(true), [reveal, value])

  const handlePress = useLatestCallback((pressed: T) => {
    tick()
    onChange(pressed)
  })

  const isList = Array.isArray(value)
  const chosen = new Set<unknown>([value].flat())
  // A radio group is one stop of the Tab key.
  const stop = options.find((one) => chosen.has(one.value)) ?? options[0]
  const group = (
    <View
      ref={row}
      role={isList ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scroll ? styles.inset : styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          ref={option.value === value ? selectedChip : undefined}
          {...option}
          selected={chosen.has(option.value)}
          isCheckbox={isList}
          isTabStop={isList || option === stop}
          isInRow={scroll}
          onPress={handlePress}
        />
      ))}
    </View>
  )

  if (!scroll) return group
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={hasMouse}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => reveal(false)}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN },
  inset: { paddingHorizontal: MARGIN },
  group: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrap: { flexWrap: 'wrap' },
})
