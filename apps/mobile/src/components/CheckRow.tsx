import type { ReactElement } from 'react'
import { Pressable } from 'react-native'
import { choiceKeys } from '../platform/focus'
import { tick } from '../platform/haptics'
import { pressedStyle } from '../theme/metrics'
import { Icon } from './Icon'
import { Row } from './Row'

interface Props {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
}

export const CheckRow = ({
  label,
  hint,
  value,
  onChange,
}: Props): ReactElement => {
  const handlePress = (): void => {
    tick()
    onChange(!value)
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      {...choiceKeys()}
      onPress={handlePress}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <Row
        title={label}
        subtitle={hint}
        left={
          <Icon
            name={value ? 'check-square' : 'square'}
            size={22}
            tone={value ? 'accentText' : 'muted'}
          />
        }
      />
    </Pressable>
  )
}
