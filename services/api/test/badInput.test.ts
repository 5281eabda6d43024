import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { beforeAll, expect, it } from 'vitest'
import { caller, PASSWORD, signUp } from './support/http'
import {
  ACCOUNT_ROUTES,
  HOUSE_ROUTES,
  OPEN_ROUTES,
  furnishedHouse,
  inputFor,
  requestTo,
} from './support/routes'
import { connect, listenAt } from './support/socket'
import { HOUSE, eventually, serveWorld } from './support/world'

const world = serveWorld()
const SEED = 20_260_315

const AWKWARD = [
  ...[null, undefined, true, [], {}, [[]], [null], { length: 1e9 }],
  ...[-1, 0, 0.3, 2 ** 31, 2 ** 53, 1e308, '1e99', '2147483648'],
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '..', "';--", 'x'.repeat(5000)],
  ...['__proto__', 'constructor', 'toString', '2026-02-30', '0000-01-01'],
  ...['2026-13', '9999-12-31T23:59:59+23:59', '0000-01-01T00:00:00+01:00'],
]
const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
)

/** Copies of `value`, each with one part of it replaced by `bad`. */
const spoilt = (value, bad) => {
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([key, part]) =>
    [bad, ...spoilt(part, bad)].map((changed) =>
      Object.assign(structuredClone(value), { [key]: changed }),
    ),
  )
}

const variantsOf = (input) =>
  [...AWKWARD, ...fc.sample(junk, { seed: SEED, numRuns: 4 })].flatMap((bad) =>
    spoilt(input, bad),
  )

const expectAnswered = ({ status, body }, request) => {
  const told = JSON.stringify(request).slice(0, 400)
  expect(status, told).toBeLessThan(500)
  if (status >= 400)
    expect(body, told).toMatchObject({ code: expect.any(String), status })
}

it.each(Object.keys(HOUSE_ROUTES))(
  '%s answers spoilt input without a fault, and a refusal changes nothing',
  async (route) => {
    const house = await furnishedHouse(world)
    const { houseId, ...input } = inputFor(route, house)
    let { seq } = house
    for (const variant of [
      ...variantsOf(input),
      ...['\0', '__proto__', 'x'.repeat(600)].map((id) => ({
        ...input,
        houseId: id,
      })),
    ]) {
      const request = requestTo(route, { houseId, ...variant })
      const reply = await world.manager.send(...request)
      expectAnswered(reply, request)
      // Some junk is good input, as any text is for a note.
      if (reply.body.change) seq += 1
    }
    const after = await world.member.get(`${house.path}/snapshot`)
    expect(after.seq).toBe(seq)
    const figures = await house.balances(after.house.currentMonthId)
    expect(figures.houseBalance).toBe(
      figures.members.reduce((sum, m) => sum + m.balance, figures.mealSurplus),
    )
  },
)

const ACCOUNT_INPUT = {
  'POST /auth/register': {
    email: 'a@example.com',
    password: 'short',
    displayName: 'A',
  },
  'POST /auth/login': { email: 'not an email', password: PASSWORD },
  'POST /auth/google': { idToken: 'a.b.c' },
  'POST /auth/forgot': { email: 'nobody@example.com' },
  'POST /auth/reset': { token: 'abc', password: PASSWORD },
  'POST /houses': {
    ...HOUSE,
    firstMonth: '2026-02',
    usual: { breakfast: 0, lunch: 1, dinner: 1 },
  },
  'POST /houses/join': { code: 'ABCDEF', joinToken: '' },
}

it.each(Object.entries(ACCOUNT_INPUT))(
  '%s answers spoilt input without a fault',
  async (route, input) => {
    let api = await signUp(world.url, 'Someone')
    for (const variant of variantsOf(input)) {
      const request = requestTo(route, variant)
      const reply = await api.send(...request)
      expectAnswered(reply, request)
      const isOutOfGuesses = reply.status === 429 && route.includes('join')
      if (isOutOfGuesses) api = await signUp(world.url, 'Someone')
    }
  },
)

let house
beforeAll(async () => {
  house = await furnishedHouse(world)
})

it('a body that is no JSON object is refused on every route', async () => {
  const { token } = world.manager
  const routes = [
    ...OPEN_ROUTES,
    ...ACCOUNT_ROUTES,
    ...Object.keys(HOUSE_ROUTES),
  ]
  const bodies = [
    '{',
    '[]',
    'null',
    '7',
    '{"__proto__":{"a":1}}',
    Buffer.from([0xff, 0]),
  ]
  for (const route of routes.filter((one) =>
    /^(P\w+) (?!\S*logout)/.test(one),
  )) {
    const input = route in HOUSE_ROUTES ? inputFor(route, house) : {}
    const [method, path] = requestTo(route, input)
    for (const body of bodies) {
      const { status } = await fetch(world.url + path, {
        method,
        body,
        headers: {
          authorization: `Bearer ${token}`,
          'idempotency-key': randomUUID(),
        },
      })
      expect([400, 422], `${route} ${body}`).toContain(status)
    }
  }
  expect((await house.balances()).seq).toBe(house.seq)
})

it('a socket that is sent junk is told why and closed, and others go on', async () => {
  const { token } = world.member
  const healthy = await listenAt(world.url, token, house.id)
  const messages = [
    ...fc.sample(fc.oneof(fc.json(), fc.uint8Array()), {
      seed: SEED,
      numRuns: 30,
    }),
    ...[
      { type: 'auth', token },
      { type: 'join', houseId: house.id },
    ]
      .flatMap(variantsOf)
      .map((message) => JSON.stringify(message)),
  ]
  await Promise.all(
    messages.map(async (message) => {
      const line = await connect(world.url)
      line.socket.send(JSON.stringify({ type: 'auth', token }))
      line.socket.send(message)
      await eventually(() => expect(line.isClosed()).toBe(true))
      const isOverLimit = Buffer.byteLength(message) > 4096
      if (isOverLimit) return
      expect(line.messages).toMatchObject([{ type: 'error' }])
      expect(line.messages[0].code, String(message)).not.toBe('server_error')
    }),
  )
  expect((await caller(world.url).send('GET', '/health')).ok).toBe(true)
  await world.manager.must('POST', `${house.month}/deposits`, house.deposit())
  await eventually(() =>
    expect(healthy.changes()).toMatchObject([{ seq: house.seq + 1 }]),
  )
})
