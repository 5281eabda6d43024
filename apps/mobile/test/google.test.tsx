import { createHash } from 'node:crypto'
import { screen, waitFor } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'
import { ASHA, openApp, press, type } from './support/app'
import { answer, sentTo } from './support/network'

jest.mock('../src/platform/server', () => ({
  canChooseServer: true,
  defaultServer: () => 'https://meals.test',
}))
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  default: {
    expoConfig: {
      ios: { bundleIdentifier: 'com.example.ios' },
      android: { package: 'com.example.android' },
    },
  },
}))
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}))
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))

const BUTTON = 'Continue with Google'
const google = { web: 'for-web', ios: 'for-ios', android: 'for-android' }
const paramsOf = (query) =>
  Object.fromEntries(new URLSearchParams(query.split('?').pop()))

const chooserReturns = (query: string) =>
  openAuthSessionAsync.mockImplementation(async (url, redirect) => ({
    type: 'success',
    url: `${redirect}?state=${paramsOf(url).state}&${query}`,
  }))

/** The demo's button shows once the server has said what it offers. */
const openWith = async (clients) => {
  answer('GET /config', { demo: true, publicUrl: null, google: clients })
  await openApp()
  await screen.findByText('Try the demo house')
}

beforeEach(() => {
  Constants.executionEnvironment = 'standalone'
  globalThis.fetch = jest.fn(async () => {
    const tokens = { access_token: 'access', id_token: 'an-id-token' }
    return {
      ok: true,
      headers: new Map([['content-type', 'application/json']]),
      json: async () => tokens,
      text: async () => JSON.stringify(tokens),
    }
  })
})

test("a code is traded with PKCE under this platform's client, and its ID token signs in", async () => {
  answer('POST /auth/google', { token: 'a-token', user: ASHA })
  answer('GET /houses', [])
  chooserReturns('code=a-code')
  await openWith(google)
  await press(BUTTON)
  await screen.findByText('Create a house')

  const asked = paramsOf(openAuthSessionAsync.mock.lastCall[0])
  const traded = paramsOf(String(fetch.mock.lastCall[1].body))
  const client = {
    client_id: `for-${Platform.OS}`,
    redirect_uri: `com.example.${Platform.OS}:/oauthredirect`,
  }
  expect(traded).toMatchObject({ ...client, code: 'a-code' })
  expect(asked).toMatchObject({
    ...client,
    response_type: 'code',
    code_challenge: createHash('sha256')
      .update(traded.code_verifier)
      .digest('base64url'),
  })
  expect(sentTo('POST /auth/google')).toEqual([{ idToken: 'an-id-token' }])
})

test('a failed trade is said so, and backing out is no failure', async () => {
  fetch.mockRejectedValue(new Error('Network request failed'))
  chooserReturns('code=a-code')
  await openWith(google)
  await press(BUTTON)
  expect(await screen.findByText(/did not finish/)).toBeOnTheScreen()

  chooserReturns('error=access_denied')
  await press(BUTTON)
  await waitFor(() => expect(screen.queryByText(/did not finish/)).toBeNull())
  expect(sentTo('POST /auth/google')).toEqual([])
})

test('it is not offered without a client for this platform', async () => {
  await openWith({ web: 'for-web' })
  expect(screen.queryByText(BUTTON)).toBeNull()
})

test('it is not offered in Expo Go', async () => {
  Constants.executionEnvironment = 'storeClient'
  await openWith(google)
  expect(screen.queryByText(BUTTON)).toBeNull()
})

test("it is not offered for another server than the build's", async () => {
  await openWith(google)
  expect(screen.getByText(BUTTON)).toBeOnTheScreen()
  type('Server address', 'https://other.test')
  expect(screen.queryByText(BUTTON)).toBeNull()
})
