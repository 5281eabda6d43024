// Stands in for expo-notifications: a device whose state tests read and set.
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types'
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'

const fresh = () => ({
  granted: false,
  canAskAgain: true,
  /** What its user answers when asked. */
  allows: true,
  channels: new Set(),
  scheduled: new Map(),
  lastTap: null,
})

export const device = fresh()
const listeners = new Set()

export const resetNotifications = () => void Object.assign(device, fresh())

export const tapNotification = (identifier) => {
  device.lastTap = {
    notification: { request: device.scheduled.get(identifier) },
  }
  for (const listener of listeners) listener(device.lastTap)
}

export const setNotificationHandler = () => {}

export const getPermissionsAsync = async () => ({ ...device })

export const requestPermissionsAsync = async () => {
  if (device.canAskAgain) device.granted = device.allows
  device.canAskAgain = false
  return { ...device }
}

export const setNotificationChannelAsync = async (id) =>
  void device.channels.add(id)

export const scheduleNotificationAsync = async (request) =>
  void device.scheduled.set(request.identifier, request)

export const cancelScheduledNotificationAsync = async (identifier) =>
  void device.scheduled.delete(identifier)

export const getLastNotificationResponse = () => device.lastTap

export const clearLastNotificationResponse = () => {
  device.lastTap = null
}

export const addNotificationResponseReceivedListener = (listener) => {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}
