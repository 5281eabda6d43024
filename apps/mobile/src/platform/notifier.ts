import * as Notifications from 'expo-notifications'
import { t } from 'i18next'
import { Platform } from 'react-native'
import { partsOfTime } from './daily'
import type { Notifier, NotifyPermission, Topic } from './notifying'

const topicOf = ({ request }: Notifications.Notification): Topic =>
  request.content.data?.topic === 'notice' ? 'notice' : 'reminder'

Notifications.setNotificationHandler({
  handleNotification: async (notification) => ({
    // An open app draws its own alert for a notice, with the notice's words.
    shouldShowBanner: topicOf(notification) === 'reminder',
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Android 13 asks for permission only once the app has a channel. */
const createChannels = async (): Promise<void> => {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync('reminder', {
    name: t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  })
  await Notifications.setNotificationChannelAsync('notice', {
    name: t('notices.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  })
}

// Android 13 says "denied" before it has asked, so the status alone misleads.
const permissionIn = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotifyPermission => {
  if (granted) return 'granted'
  return canAskAgain ? 'unasked' : 'denied'
}

export const notifier: Notifier = {
  device: 'phone',
  checkPermission: async () =>
    permissionIn(await Notifications.getPermissionsAsync()),
  requestPermission: async () => {
    await createChannels()
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
      android: {},
    })
    return granted ? 'granted' : 'denied'
  },
  scheduleMealReminder: async (slot, time) => {
    await createChannels()
    await Notifications.scheduleNotificationAsync({
      identifier: slot,
      content: {
        title: t(`reminders.due.${slot}`),
        body: t('reminders.dueBody'),
        sound: true,
        data: { topic: 'reminder' },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: 'reminder',
        ...partsOfTime(time),
      },
    })
  },
  cancel: (slot) => Notifications.cancelScheduledNotificationAsync(slot),
  notifyNotice: async (noticeId) => {
    await createChannels()
    await Notifications.scheduleNotificationAsync({
      identifier: noticeId,
      content: {
        title: t('notices.alertTitle'),
        body: t('notices.alertBody'),
        sound: true,
        data: { topic: 'notice' },
      },
      trigger: Platform.OS === 'android' ? { channelId: 'notice' } : null,
    })
  },
  onOpen: (listener) => {
    const open = (tap: Notifications.NotificationResponse | null): void => {
      if (!tap) return
      Notifications.clearLastNotificationResponse()
      listener(topicOf(tap.notification))
    }
    // The tap that launched the app came before anything listened.
    open(Notifications.getLastNotificationResponse())
    const taps = Notifications.addNotificationResponseReceivedListener(open)
    return () => taps.remove()
  },
}
