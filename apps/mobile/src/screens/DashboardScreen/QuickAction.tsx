import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { pressedStyle } from '../../theme/metrics'
import { useStyles } from './styles'

interface QuickActionProps {
  kind: 'addMeals' | 'addBazar' | 'addDeposit'
  onPress(): void
}

export const QuickAction = ({
  kind,
  onPress,
}: QuickActionProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      aria-label={t(`dashboard.${kind}Label`)}
      onPress={onPress}
      style={({ pressed }) => [styles.action, pressed && pressedStyle]}
    >
      <Icon name="plus" size={18} tone="onAccent" />
      <Text
        strong
        tone="onAccent"
        maxFontSizeMultiplier={1.5}
        style={styles.actionLabel}
      >
        {t(`dashboard.${kind}`)}
      </Text>
    </Pressable>
  )
}
