import { useCallback, useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { notifier } from '../../platform/notifier'
import type { Topic } from '../../platform/notifying'
import { useAppDispatch } from '../../store/store'
import { monthViewed } from '../../store/ui'
import { HEADER_HEIGHT } from '../../theme/metrics'
import { useHouseNavigation } from '../routes'
import { AlertCard } from './AlertCard'
import { useArrivedNotice } from './useArrivedNotice'
import { useDueReminder } from './useDueReminder'

/** Notices and reminders, laid over whichever screen of the house is open. */
export const HouseAlerts = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useHouseNavigation()
  const { top } = useSafeAreaInsets()
  const [notice, dismissNotice] = useArrivedNotice()
  const [slot, dismissReminder] = useDueReminder()

  const open = useCallback(
    (topic: Topic): void => {
      if (topic === 'notice') return navigation.navigate('Notices')
      dispatch(monthViewed(null))
      navigation.navigate('Tabs', { screen: 'Meals' }, { pop: true })
    },
    [navigation, dispatch],
  )
  useEffect(() => notifier.onOpen(open), [open])

  return (
    <View style={[styles.alerts, { top: top + HEADER_HEIGHT }]}>
      {notice && (
        <AlertCard
          icon="message-square"
          title={t('notices.alertTitle')}
          text={notice.text}
          action={t('notices.read')}
          onOpen={() => open('notice')}
          onDismiss={dismissNotice}
        />
      )}
      {slot && (
        <AlertCard
          icon="clock"
          title={t(`reminders.due.${slot}`)}
          text={t('reminders.dueBody')}
          action={t('reminders.openMeals')}
          onOpen={() => open('reminder')}
          onDismiss={dismissReminder}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  alerts: {
    position: 'absolute',
    left: 8,
    right: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
})
