import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { choiceKeys } from '../platform/focus'
import { tick } from '../platform/haptics'
import { pressedStyle, TARGET } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

interface Props<T extends string> {
  label: string
  choices: readonly T[]
  wordFor: (choice: T) => string
  value: T
  onChange: (value: T) => void
}

/** Switches between the two or three views of a screen. */
export const Segments = <T extends string>({
  label,
  choices,
  wordFor,
  value,
  onChange,
}: Props<T>): ReactElement => {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => (
        <Pressable
          key={choice}
          role="radio"
          aria-checked={choice === value}
          {...choiceKeys(choice === value)}
          onPress={() => {
            tick()
            onChange(choice)
          }}
          style={({ pressed }) => [
            styles.segment,
            choice === value && styles.selected,
            pressed && pressedStyle,
          ]}
        >
          <Text
            strong
            tone={choice === value ? 'accentText' : 'muted'}
            style={styles.word}
          >
            {wordFor(choice)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TARGET / 2,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: TARGET / 2,
    borderWidth: 3,
    borderColor: colors.fill,
  },
  selected: { backgroundColor: colors.card },
  word: { fontSize: 14, textAlign: 'center' },
}))
