import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'
import { notifier } from '../platform/notifier'
import { askPermission, useReminders } from '../store/reminders'
import { Banner } from './Banner'

/** Says why no notification will come, and how to change that. */
export const NotificationHint = (): ReactElement | null => {
  const { t } = useTranslation()
  const { permission } = useReminders()
  if (!permission || permission === 'granted') return null

  const openSettings = {
    label: t('reminders.openSettings'),
    onPress: () => Linking.openSettings(),
  }
  const hints = {
    unasked: {
      text: t('reminders.unasked'),
      action: { label: t('reminders.allow'), onPress: askPermission },
    },
    denied: {
      text: t(`reminders.denied.${notifier.device}`),
      action: notifier.device === 'phone' ? openSettings : undefined,
    },
    unavailable: { text: t('reminders.unavailable') },
  }
  return <Banner icon="bell-off" {...hints[permission]} />
}
