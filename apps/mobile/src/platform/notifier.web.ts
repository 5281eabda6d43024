import type { Slot } from '@mess/shared/ledger/rows'
import { t } from 'i18next'
import { everyDayAt } from './daily'
import type { Notifier, NotifyPermission, Topic } from './notifying'

const timers = new Map<Slot, () => void>()
const listeners = new Set<(topic: Topic) => void>()

/** A page on plain HTTP has no notifications, nor has a tab on an iPhone. */
const permission = (): NotifyPermission => {
  if (!window.isSecureContext || !('Notification' in window)) {
    return 'unavailable'
  }
  return Notification.permission === 'default'
    ? 'unasked'
    : Notification.permission
}

const show = async (
  topic: Topic,
  title: string,
  options: NotificationOptions,
): Promise<void> => {
  if (permission() !== 'granted') return
  try {
    const notification = new Notification(title, options)
    notification.onclick = () => {
      window.focus()
      notification.close()
      for (const listener of listeners) listener(topic)
    }
  } catch {
    // Browsers on Android notify only through a service worker.
    const worker = await navigator.serviceWorker.getRegistration()
    await worker?.showNotification(title, options)
  }
}

const stop = (slot: Slot): void => {
  timers.get(slot)?.()
  timers.delete(slot)
}

export const notifier: Notifier = {
  device: 'browser',
  checkPermission: async () => permission(),
  requestPermission: async () => {
    if (permission() === 'unasked') await Notification.requestPermission()
    return permission()
  },
  scheduleMealReminder: async (slot, time) => {
    const remind = (): void =>
      void show('reminder', t(`reminders.due.${slot}`), {
        body: t('reminders.dueBody'),
        // A second tab's notification takes the place of the first's.
        tag: `${slot} ${new Date().toDateString()}`,
      })
    stop(slot)
    timers.set(slot, everyDayAt(time, remind))
  },
  cancel: async (slot) => stop(slot),
  notifyNotice: (noticeId) =>
    show('notice', t('notices.alertTitle'), {
      body: t('notices.alertBody'),
      tag: noticeId,
    }),
  onOpen: (listener) => {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  },
}
