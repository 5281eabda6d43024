import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { Button } from '../../components/Button'
import { Icon, type IconName } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { NotificationHint } from '../../components/NotificationHint'
import { Text } from '../../components/Text'
import { MARGIN, RADIUS } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'

interface AlertCardProps {
  icon: IconName
  title: string
  text: string
  action: string
  onOpen: () => void
  onDismiss: () => void
}

export const AlertCard = ({
  icon,
  title,
  text,
  action,
  onOpen,
  onDismiss,
}: AlertCardProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  // A phone's screen reader does not speak an alert by its role alone.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])
  const handleOpen = (): void => {
    onDismiss()
    onOpen()
  }
  return (
    <View role="alert" style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} tone="accentText" />
        <Text strong style={styles.title}>
          {title}
        </Text>
        <IconButton icon="x" label={t('common.close')} onPress={onDismiss} />
      </View>
      <View style={styles.body}>
        <Text numberOfLines={2}>{text}</Text>
        <NotificationHint />
        <Button label={action} onPress={handleOpen} />
      </View>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  card: {
    width: '100%',
    maxWidth: 480,
    marginTop: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.28)',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: MARGIN,
    paddingEnd: 4,
  },
  title: { flex: 1 },
  body: { gap: 12, padding: MARGIN, paddingTop: 0 },
}))
