import type { Slot } from '@mess/shared/ledger/rows'

export type NotifyPermission = 'granted' | 'denied' | 'unasked' | 'unavailable'

/** What a notification is about. */
export type Topic = 'reminder' | 'notice'

/** The device's own notifications. Nothing goes through a push service. */
export interface Notifier {
  /** A browser notifies only while its page is open, and has no settings link. */
  device: 'phone' | 'browser'
  checkPermission(): Promise<NotifyPermission>
  requestPermission(): Promise<NotifyPermission>
  /** Daily at `time`, as HH:mm on the device's clock, in place of any other. */
  scheduleMealReminder(slot: Slot, time: string): Promise<void>
  cancel(slot: Slot): Promise<void>
  notifyNotice(noticeId: string): Promise<void>
  /** Tells of a tap on a notification. The result stops listening. */
  onOpen(listener: (topic: Topic) => void): () => void
}
