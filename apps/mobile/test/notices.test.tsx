import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { newId } from '../src/platform/ids'
import { store } from '../src/store/store'
import { openNewHouse, press, type } from './support/app'
import { sentTo } from './support/network'
import { device, tapNotification } from './support/notifications'
import { scriptChanges } from './support/socket'

const TEXT = 'No gas on Friday'

/** Babu pins a notice on his phone while Asha is on the Money tab. */
const hearOfNotice = async () => {
  const house = await openNewHouse()
  fireEvent.press(screen.getByLabelText('Money'))
  const [asha] = Object.values(store.getState().sync.books.members)
  const babu = { ...asha, id: newId(), userId: newId(), displayName: 'Babu' }
  const notice = {
    id: newId(),
    text: TEXT,
    pinned: true,
    createdBy: babu.id,
    createdAt: new Date().toISOString(),
  }
  const play = scriptChanges(house)
  await act(async () => play({ members: [{ ...babu, position: 1 }] }))
  await act(async () => play({ notices: [notice] }))
  await screen.findByText('New notice')
  const readRoute = `POST /houses/${house.id}/notices/${notice.id}/read`
  return { notice, play, readRoute }
}

test('a notice from the socket notifies, and a tap on that reads it', async () => {
  device.granted = true
  const { notice, readRoute } = await hearOfNotice()
  await waitFor(() => expect(device.scheduled.has(notice.id)).toBe(true))
  expect(sentTo(readRoute)).toEqual([])

  await act(async () => tapNotification(notice.id))
  expect(await screen.findByTestId('reader')).toHaveTextContent(/Asha/)
  expect(screen.getByTestId('non-reader')).toHaveTextContent(/Babu/)
  expect(screen.queryByText('New notice')).toBeNull()
  await waitFor(() => expect(sentTo(readRoute)).not.toEqual([]))
})

test('with notifications denied, the alert has a hint, and goes with its notice', async () => {
  device.canAskAgain = false
  const { notice, play } = await hearOfNotice()
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen()

  await act(async () => play({ notices: [{ ...notice, pinned: false }] }))
  await waitFor(() =>
    expect(screen.queryByText('New notice')).not.toBeOnTheScreen(),
  )
})

test('a blank notice is refused, and its author is not alerted to a real one', async () => {
  await openNewHouse()
  await press(/^Notice Board/)
  await press('Pin a notice')
  type('Notice', '  ')
  await press('Pin notice')
  expect(await screen.findByRole('alert')).toBeOnTheScreen()

  type('Notice', TEXT)
  await press('Pin notice')
  expect(await screen.findByText('Take down')).toBeOnTheScreen()
  expect(screen.queryByText('New notice')).toBeNull()
  expect(device.scheduled.size).toBe(0)
})

test('a notice that is undone is not among the past ones', async () => {
  await openNewHouse()
  await press(/^Notice Board/)
  await press('Pin a notice')
  type('Notice', TEXT)
  await press('Pin notice')
  await screen.findByText('Take down')
  await press('Undo')
  await waitFor(() => expect(screen.queryAllByText(TEXT)).toHaveLength(0))
})
