import Feather from '@expo/vector-icons/Feather'
import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'
import type { Colors } from '../theme/colors'
import { useColors } from '../theme/useTheme'

export type IconName = ComponentProps<typeof Feather>['name']

interface Props {
  name: IconName
  size?: number
  tone?: keyof Colors
}

export const Icon = ({
  name,
  size = 20,
  tone = 'text',
}: Props): ReactElement => {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Feather name={name} size={size} color={colors[tone]} />
    </View>
  )
}
