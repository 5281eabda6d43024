import { expect, it } from 'vitest'
import { readAccountSettings } from '../src/accountSettings'
import { newDatabase, serveForTest } from './support/databases'
import { caller, outcome } from './support/http'

const FINGERPRINT = Array(32).fill('AB').join(':')
const read = (env) => readAccountSettings(env, 'https://meals.example.com')

it("takes every Google client ID, and an unmarked one as the web's", () => {
  const { google } = read({ GOOGLE_CLIENT_IDS: 'a.x, ios:b.x,android:c.x,d.x' })
  expect(google.audience).toEqual(['a.x', 'b.x', 'c.x', 'd.x'])
  expect(google.clients).toEqual({ web: 'a.x', ios: 'b.x', android: 'c.x' })
  expect(read({ GOOGLE_CLIENT_IDS: '' }).google).toBeUndefined()
})

it("sends mail from the public address's host unless told otherwise", () => {
  const SMTP_URL = 'smtp://127.0.0.1:2525'
  expect(read({ SMTP_URL }).mail.from).toContain('<no-reply@meals.example.com>')
  expect(read({ SMTP_URL, MAIL_FROM: 'a@example.com' }).mail.from).toBe(
    'a@example.com',
  )
})

it.each([
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['GOOGLE_CLIENT_IDS', 'windows:a.x'],
  ['SMTP_URL', 'user:secret@mail.example.com'],
  ['APPLE_APP_ID', 'com.example.meals'],
  ['ANDROID_APP', 'com.example.meals'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(
    new RegExp(`^${name} must (?!.*secret)`),
  )
})

it('vouches for the phone apps that it is told of, and no others', async () => {
  const serveWith = async (env) =>
    caller((await serveForTest({ ...(await newDatabase()), ...read(env) })).url)
  const told = await serveWith({
    APPLE_APP_ID: 'ABCDE12345.com.example.meals',
    ANDROID_APP: `com.example.meals,${FINGERPRINT.toLowerCase()}`,
  })
  const { applinks } = await told.get('/.well-known/apple-app-site-association')
  expect(applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.meals'],
      components: [{ '/': '/join/*' }],
    },
  ])
  expect(await told.get('/.well-known/assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'com.example.meals',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ])
  const untold = (await serveWith({})).send(
    'GET',
    '/.well-known/assetlinks.json',
  )
  expect(await outcome(untold)).toBe('404 not_found')
})
