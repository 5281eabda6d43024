import { screen } from '@testing-library/react-native'
import { getItemAsync } from 'expo-secure-store'
import { ASHA, openApp, press, signInAsAsha, type } from './support/app'
import { answer, sentTo } from './support/network'

beforeEach(openApp)

test('each bad field gets its cause, and nothing is sent or lost', async () => {
  type('Email', 'asha')
  type('Password', 'short')
  type('Server address', 'not an address')
  await press('Create account')

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen()
  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen()
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen()
  expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha')
  expect(sentTo('POST /auth/register')).toEqual([])
})

test('a wrong password is said so', async () => {
  answer('POST /auth/login', { code: 'wrong_credentials', status: 401 }, 401)
  await signInAsAsha()

  expect(await screen.findByText(/password is wrong/)).toBeOnTheScreen()
})

test('a server out of reach is said so, and the form is kept', async () => {
  await signInAsAsha()

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ASHA.email)
})

test('signing in opens the House Picker and keeps the token in the secure store', async () => {
  answer('POST /auth/login', { token: 'a-token', user: ASHA })
  answer('GET /houses', [])
  await signInAsAsha()

  expect(await screen.findByText('Create a house')).toBeOnTheScreen()
  expect(await getItemAsync('session')).toContain('a-token')
})

test('a forgotten password asks for a link with the email already typed', async () => {
  await signInAsAsha()
  answer('POST /auth/forgot', { delivery: 'mail' })
  await press('Forgot password?')
  await press('Send reset link')

  expect(await screen.findByText('Check your mail')).toBeOnTheScreen()
  expect(sentTo('POST /auth/forgot')).toEqual([
    { email: ASHA.email, language: 'en' },
  ])
  await press('Back to sign in')
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(ASHA.email)
})
