import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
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
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Icon name="plus-circle" size={22} tone="accentText" />
      <Text variant="heading" tone="accentText">
        {t(`dashboard.${kind}`)}
      </Text>
    </Pressable>
  )
}
