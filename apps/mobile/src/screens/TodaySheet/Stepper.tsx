import { LIMITS } from '@mess/shared/ledger/limits'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { disabledStyle, pressedStyle } from '../../theme/metrics'
import { useStyles } from './styles'

export type Direction = -1 | 1

export const stepped = (count: number, by: number): number =>
  Math.min(LIMITS.mealCount, Math.max(0, count + by))

interface Props {
  meal: string
  name: string
  value: number
  /** The value is only the usual, and has not been put down. */
  expected?: boolean
  /** The value is an exception to the usual. */
  marked?: boolean
  /** Left out where the reader may only look. */
  onStep?: (direction: Direction) => void
}

export const Stepper = ({
  meal,
  name,
  value,
  expected,
  marked,
  onStep,
}: Props): ReactElement | null => {
  const { t } = useTranslation()
  const styles = useStyles()
  const count = useFormat().count(value)

  const button = (direction: Direction) => {
    if (!onStep) return null
    const isUp = direction > 0
    const disabled = stepped(value, direction) === value
    return (
      <Pressable
        role="button"
        aria-label={t(isUp ? 'today.more' : 'today.less', { meal, name })}
        disabled={disabled}
        onPress={() => onStep(direction)}
        style={({ pressed }) => [
          styles.step,
          isUp && styles.stepUp,
          pressed && pressedStyle,
          disabled && disabledStyle,
        ]}
      >
        <Icon name={isUp ? 'plus' : 'minus'} size={18} />
      </Pressable>
    )
  }

  return (
    <View style={[styles.stepper, marked && styles.stepperMarked]}>
      {button(-1)}
      <Text
        strong={!expected}
        tone={expected ? 'muted' : marked ? 'accentText' : 'text'}
        maxFontSizeMultiplier={1.4}
        style={styles.count}
      >
        {expected && value > 0 ? `(${count})` : count}
      </Text>
      {button(1)}
    </View>
  )
}
