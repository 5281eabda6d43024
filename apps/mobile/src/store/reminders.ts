import { SLOTS, type Slot } from '@mess/shared/ledger/rows'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { notifier } from '../platform/notifier'
import type { NotifyPermission } from '../platform/notifying'
import { createWatched, useWatched } from './watched'

export interface Reminder {
  enabled: boolean
  /** HH:mm on the device's clock. */
  time: string
}

interface ReminderState {
  reminders: Record<Slot, Reminder>
  /** Null until the device has said. */
  permission: NotifyPermission | null
}

const KEY = 'reminders'

const DEFAULTS: ReminderState['reminders'] = {
  breakfast: { enabled: false, time: '07:30' },
  lunch: { enabled: false, time: '11:00' },
  dinner: { enabled: false, time: '18:00' },
}

const state = createWatched<ReminderState>({
  reminders: DEFAULTS,
  permission: null,
})

const update = (changes: Partial<ReminderState>): void =>
  state.set({ ...state.get(), ...changes })

/** What belongs to this device alone, and never reaches the server. */
export const useReminders = (): ReminderState => useWatched(state)

let lastTask: Promise<void> = Promise.resolve()

/** One at a time, or a slow schedule could outlive the cancel that follows it. */
const inTurn = (task: () => Promise<void>): Promise<void> =>
  (lastTask = lastTask.then(task, task))

const reschedule = async (): Promise<void> => {
  for (const slot of SLOTS) {
    const { enabled, time } = state.get().reminders[slot]
    await (enabled && state.get().permission === 'granted'
      ? notifier.scheduleMealReminder(slot, time)
      : notifier.cancel(slot))
  }
}

const adopt = async (permission: NotifyPermission): Promise<void> => {
  if (permission === state.get().permission) return
  update({ permission })
  await inTurn(reschedule)
}

export const askPermission = async (): Promise<void> =>
  adopt(await notifier.requestPermission())

/** For a return to the app, perhaps from the device's settings. */
export const recheckPermission = async (): Promise<void> =>
  adopt(await notifier.checkPermission())

export const setReminder = async (
  slot: Slot,
  changes: Partial<Reminder>,
): Promise<void> => {
  const reminder = { ...state.get().reminders[slot], ...changes }
  update({ reminders: { ...state.get().reminders, [slot]: reminder } })
  await Promise.all([
    inTurn(async () => {
      await AsyncStorage.setItem(KEY, JSON.stringify(state.get().reminders))
      await reschedule()
    }),
    // Not after the write: a browser asks only in direct answer to a tap.
    changes.enabled && state.get().permission === 'unasked' && askPermission(),
  ])
}

export const restoreReminders = (): Promise<void> =>
  inTurn(async () => {
    const stored = JSON.parse(
      (await AsyncStorage.getItem(KEY)) ?? '{}',
    ) as Partial<ReminderState['reminders']>
    const permission = await notifier.checkPermission()
    update({ reminders: { ...DEFAULTS, ...stored }, permission })
    await reschedule()
  })

export const clearReminders = (): Promise<void> =>
  inTurn(async () => {
    update({ reminders: DEFAULTS })
    await Promise.all([reschedule(), AsyncStorage.removeItem(KEY)])
  })
