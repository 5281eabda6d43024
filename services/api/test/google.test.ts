import { randomUUID } from 'node:crypto'
import { UnsecuredJWT, generateKeyPair } from 'jose'
import { afterAll, expect, it, onTestFinished, vi } from 'vitest'
import { newDatabase, serveForTest } from './support/databases'
import { claimsWith, standInForGoogle } from './support/google'
import { PASSWORD, caller, outcome } from './support/http'
import { serveWorld } from './support/world'

let isDown = false
const { keyServer, keys, privateKey, google, sign } = await standInForGoogle(
  () => isDown,
)
afterAll(() => void keyServer.close())

const world = serveWorld({ google })

const post = (path, body, url = world.url) =>
  caller(url).send('POST', path, body)
const enter = async (idToken, url?) =>
  post('/auth/google', { idToken: await idToken }, url)

it('tells the app which platforms have it', async () => {
  expect((await caller(world.url).get('/config')).google).toEqual(
    google.clients,
  )
})

it('is one account for one sub, on any platform and after a change of email', async () => {
  const sub = randomUUID()
  const { body: first } = await enter(sign({ sub, email: 'Nila@Example.com' }))
  expect(first.user).toMatchObject({
    displayName: 'Nila',
    email: 'nila@example.com',
    authProvider: 'google',
  })
  expect(await caller(world.url, first.token).get('/houses')).toEqual([])

  const email = 'moved@example.com'
  const later = await enter(
    sign({ sub, email, aud: 'for-ios', iss: 'accounts.google.com' }),
  )
  expect(later.body.user).toEqual({ ...first.user, email })
  expect((await enter(sign({ email }))).body.user.id).not.toBe(first.user.id)
})

it('makes one account of first sign-ins that come at once', async () => {
  const idToken = await sign()
  const replies = await Promise.all([1, 2, 3, 4].map(() => enter(idToken)))
  expect(new Set(replies.map(({ body }) => body.user.id)).size).toBe(1)
})

it('neither enters nor is blocked by a password account of the same email', async () => {
  const { id, email } = world.member.user
  expect((await enter(sign({ email }))).body.user.id).not.toBe(id)
  const { body } = await post('/auth/login', { email, password: PASSWORD })
  expect(body.user.id).toBe(id)
})

it('neither blocks nor lets in a later password account', async () => {
  const { user } = (await enter(sign())).body
  const credentials = { email: user.email, password: PASSWORD }
  expect(await outcome(post('/auth/login', credentials))).toBe(
    '401 wrong_credentials',
  )
  const { body } = await post('/auth/register', {
    ...credentials,
    displayName: 'Rafi',
  })
  expect(body.user.id).not.toBe(user.id)
})

it.each([
  [undefined, 'a@example.com'],
  [' ', 'a@example.com'],
  ['ন'.repeat(90), 'ন'.repeat(80)],
])('makes a usable name of %j', async (name, displayName) => {
  const { body } = await enter(sign({ name, email: 'a@example.com' }))
  expect(body.user.displayName).toBe(displayName)
})

it.each([
  ["another app's audience", () => sign({ aud: 'someone-else' })],
  ['another issuer', () => sign({ iss: 'https://issuer.example.com' })],
  ['a past expiry', () => sign({ exp: Math.floor(Date.now() / 1000) - 60 })],
  ['no expiry', () => sign({ exp: undefined })],
  ['an unverified email', () => sign({ email_verified: false })],
  ['no word on its email', () => sign({ email_verified: undefined })],
  ['no sub', () => sign({ sub: undefined })],
  ['an unknown key', () => sign({}, privateKey, { kid: 'two' })],
  [
    'a wrong signature',
    async () => sign({}, (await generateKeyPair('RS256')).privateKey),
  ],
  ['a shared secret', () => sign({}, Buffer.from(keys[0].n), { alg: 'HS256' })],
  ['no signature', () => new UnsecuredJWT(claimsWith()).encode()],
  ['no shape', () => 'not.a.token'],
])('refuses a token with %s', async (_fault, make) => {
  expect(await outcome(enter(make()))).toBe('401 google_refused')
})

it('blames no token while the keys are out of reach, and recovers', async () => {
  const { url } = await serveForTest({ ...(await newDatabase()), google })
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {})
  onTestFinished(() => logged.mockRestore())
  isDown = true
  const whileDown = await outcome(enter(sign(), url))
  isDown = false
  expect(whileDown).toBe('503 google_unreachable')
  expect(await outcome(enter(sign(), url))).toBe('ok')
})

it('is neither offered nor taken by a server without client IDs', async () => {
  const { url } = await serveForTest(await newDatabase())
  expect((await caller(url).get('/config')).google).toEqual({})
  expect(await outcome(enter(sign(), url))).toBe('401 google_not_set_up')
})
