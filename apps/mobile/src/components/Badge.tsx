import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Colors } from '../theme/colors'
import { useColors } from '../theme/useTheme'
import { Text } from './Text'

const TINTS: Partial<Record<keyof Colors, keyof Colors>> = {
  accentText: 'accentTint',
  warning: 'warningTint',
}

interface Props {
  label: string
  tone?: keyof Colors
}

export const Badge = ({ label, tone = 'muted' }: Props): ReactElement => {
  const colors = useColors()
  const ink = tone === 'accent' ? 'accentText' : tone
  return (
    <View
      style={[styles.badge, { backgroundColor: colors[TINTS[ink] ?? 'fill'] }]}
    >
      <Text variant="heading" tone={ink}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 11 },
})
