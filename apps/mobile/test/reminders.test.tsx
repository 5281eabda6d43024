import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState, Linking, Platform } from 'react-native'
import { everyDayAt } from '../src/platform/daily'
import { restoreReminders } from '../src/store/reminders'
import { openNewHouse, press } from './support/app'
import { device, tapNotification } from './support/notifications'

const turnOnLunch = async () => {
  await openNewHouse()
  await press(/^Settings/)
  await press('Lunch reminder', 'switch')
}

const lunchIsAt = (hour, minute) =>
  waitFor(() =>
    expect(device.scheduled.get('lunch')).toMatchObject({
      content: { title: 'Time to mark your lunch' },
      trigger: { type: 'daily', channelId: 'reminder', hour, minute },
    }),
  )

test('a reminder is set daily, moved, set again at launch and cancelled', async () => {
  await turnOnLunch()
  await lunchIsAt(11, 0)
  expect(device.channels.has('reminder')).toBe(Platform.OS === 'android')

  const picker = screen.getByLabelText('Time of the lunch reminder')
  await act(async () => fireEvent(picker, 'valueChange', '12:45'))
  await lunchIsAt(12, 45)
  expect([...device.scheduled.keys()]).toEqual(['lunch'])

  device.scheduled.clear()
  await act(restoreReminders)
  await lunchIsAt(12, 45)

  await press('Lunch reminder', 'switch')
  await waitFor(() => expect(device.scheduled.size).toBe(0))
})

test('a tap on the reminder opens Meals', async () => {
  await turnOnLunch()
  await lunchIsAt(11, 0)
  await act(async () => tapNotification('lunch'))

  expect(
    await screen.findByRole('heading', { name: 'Meals' }),
  ).toBeOnTheScreen()
})

test('a tap that launched the app opens its screen, and is then forgotten', async () => {
  const content = { data: { topic: 'notice' } }
  await openNewHouse()
  await press('Switch house')
  device.lastTap = { notification: { request: { content } } }
  await press(/Flat 3B/)

  expect(await screen.findByText('Nothing is pinned')).toBeOnTheScreen()
  expect(device.lastTap).toBeNull()
})

test('a denial gets a settings hint, and allowing it there sets the reminder', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  AppState.addEventListener.mockClear()
  device.allows = false
  await turnOnLunch()

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen()
  expect(device.scheduled.size).toBe(0)
  await press('Open settings')
  expect(openSettings).toHaveBeenCalled()

  device.granted = true
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('active')
    }
  })
  await lunchIsAt(11, 0)
  expect(screen.queryByText(/^Notifications are off/)).toBeNull()
})

test('signing out clears reminders', async () => {
  await turnOnLunch()
  await lunchIsAt(11, 0)
  await press('Sign out')

  await waitFor(() => expect(device.scheduled.size).toBe(0))
  expect(await AsyncStorage.getItem('reminders')).toBeNull()
})

test('the in-app clock rings once a day, and not hours late after a sleep', () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 15, 23, 50) })
  const ring = jest.fn()
  const stop = everyDayAt('00:00', ring)
  jest.advanceTimersByTime(25 * 3_600_000)
  jest.setSystemTime(new Date(2026, 2, 18, 6, 0))
  jest.advanceTimersByTime(60_000)
  stop()
  jest.useRealTimers()

  expect(ring).toHaveBeenCalledTimes(2)
})
