import { foundHouse } from '@mess/shared/commands/founding'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '../../src/App'
import { newId } from '../../src/platform/ids'
import { signOut } from '../../src/store/connection'
import { store } from '../../src/store/store'
import { answer, resetNetwork, SERVER } from './network'
import { resetNotifications } from './notifications'

/** The fixed user, whom the stand-in server signs in with a fixed token. */
export const ASHA = {
  id: newId(),
  displayName: 'Asha',
  email: 'asha@example.com',
}

export const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text)

export const press = async (name: string | RegExp, role = 'button') => {
  const [control] = await screen.findAllByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}

export const openApp = async () => {
  render(<App />)
  await screen.findByLabelText('Email')
}

export const signInAsAsha = async () => {
  await press('I have an account', 'radio')
  type('Email', ASHA.email)
  type('Password', 'rice and dal')
  type('Server address', SERVER)
  await press('Sign in')
}

/** Opens a new house at 45 a meal, as its manager. */
export const openNewHouse = async () => {
  const { rows } = foundHouse(
    newId(),
    {
      name: 'Flat 3B',
      currency: '৳',
      pricingMode: 'fixed',
      fixedRate: 4500,
      timeZone: 'Asia/Dhaka',
    },
    { id: newId(), userId: ASHA.id, displayName: ASHA.displayName },
    { code: 'K7M2QX', token: 'invitation' },
    new Date().toISOString(),
  )
  const [house] = rows.house
  answer('POST /auth/login', { token: 'token', user: ASHA })
  answer('GET /houses', [house])
  answer(`GET /houses/${house.id}/snapshot`, {
    ...rows,
    house,
    seq: 1,
    mark: 'first',
    ledgers: { [house.currentMonthId]: { stamps: [], meals: {} } },
  })
  answer(`GET /houses/${house.id}/changes`, {
    changes: [],
    more: false,
    diverged: false,
  })
  await openApp()
  await signInAsAsha()
  await press(/Flat 3B/)
  await screen.findByTestId('house-id')
  return house
}

afterEach(async () => {
  if (store.getState().account.session) await act(signOut)
  await AsyncStorage.clear()
  resetNetwork()
  resetNotifications()
})
