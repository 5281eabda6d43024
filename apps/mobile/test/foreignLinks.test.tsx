import { act, screen } from '@testing-library/react-native'
import { addEventListener } from 'expo-linking'
import { ASHA, openApp, press, signInAsAsha, type } from './support/app'
import { adapter, answer, SERVER } from './support/network'

jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}))
jest.mock('./support/network', () => {
  const actual = jest.requireActual('./support/network')
  return { ...actual, adapter: jest.fn(actual.adapter) }
})

const OTHER = 'https://other.test'
const LINK = `${OTHER}/join/their-invite`

const tapLink = (url: string) =>
  act(async () => addEventListener.mock.lastCall[1]({ url }))

/** Everything that a server was sent, as text. */
const heardBy = (server: string) =>
  JSON.stringify(
    adapter.mock.calls
      .filter(([{ baseURL }]) => baseURL === server)
      .map(([{ url, headers, data }]) => [url, headers, data]),
  )

beforeEach(async () => {
  answer('GET /config', { demo: false, publicUrl: null })
  answer('POST /auth/login', { token: 'our-token', user: ASHA })
  answer('GET /houses', [])
  await openApp()
  await signInAsAsha()
  await screen.findByText('Create a house')
  adapter.mockClear()
})

test.each([
  LINK,
  `mealmanager://join/their-invite?server=${encodeURIComponent(OTHER)}`,
])(
  '%s is joined with an account there, and neither server hears the other’s secret',
  async (link) => {
    await tapLink(link)
    expect(
      await screen.findByText(/link is for https:..other.test/),
    ).toBeOnTheScreen()
    expect(heardBy(OTHER)).toBe('[]')

    await press('Sign in there')
    expect(
      await screen.findByText(/a house on https:..other.test/),
    ).toBeOnTheScreen()
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(OTHER)
    answer('POST /auth/login', { token: 'their-token', user: ASHA })
    await press('I have an account', 'radio')
    type('Email', ASHA.email)
    type('Password', 'another one')
    await press('Sign in')
    await screen.findByText('Create a house')

    expect(heardBy(OTHER)).toMatch(/houses.join.*their-token.*their-invite/)
    expect(heardBy(OTHER)).not.toContain('our-token')
    expect(heardBy(SERVER)).toContain('our-token')
    expect(heardBy(SERVER)).not.toContain('their-')
  },
)

test('a pasted link of another server can be turned down', async () => {
  await press('Join a house')
  type('House ID or link', LINK)
  await press('Join')
  await press('Stay here')

  expect(await screen.findByText('Create a house')).toBeOnTheScreen()
  expect(heardBy(OTHER)).toBe('[]')
  expect(heardBy(SERVER)).not.toContain('their-invite')
})

test("a link to the server's public address is joined at the address in use", async () => {
  answer('GET /config', { demo: false, publicUrl: OTHER })
  await tapLink(LINK)
  await screen.findByText('Create a house')

  expect(heardBy(SERVER)).toContain('their-invite')
  expect(heardBy(OTHER)).toBe('[]')
})
