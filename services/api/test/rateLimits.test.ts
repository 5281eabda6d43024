import { randomUUID } from 'node:crypto'
import { describe, expect, it, vi } from 'vitest'
import { readAccountSettings } from '../src/accountSettings'
import { networkOf } from '../src/http/network'
import { newDatabase, serveForTest } from './support/databases'
import { postFor } from './support/forwarded'
import { PASSWORD, caller, outcome, signUp } from './support/http'
import { openHouse, serveWorld } from './support/world'

const trusting = (TRUST_PROXY?) =>
  readAccountSettings({ TRUST_PROXY }, undefined)
const world = serveWorld(trusting())

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)))
const logIn = (email, password, url = world.url) =>
  outcome(caller(url).send('POST', '/auth/login', { email, password }))
const guessLink = (from, url = world.url) =>
  outcome(
    postFor(from, `${url}/auth/reset`, { token: 'guess', password: PASSWORD }),
  )
const newEmail = async (url = world.url) =>
  (await signUp(url, 'Nila')).user.email

describe('an account', () => {
  it('gets ten wrong passwords in ten minutes, even all at once', async () => {
    const email = await newEmail()
    const answers = await times(25, () => logIn(email, 'a guess'))
    expect(answers.sort()).toEqual([
      ...Array(10).fill('401 wrong_credentials'),
      ...Array(15).fill('429 too_fast'),
    ])
    expect(await logIn(email, PASSWORD)).toBe('429 too_fast')
    expect(await logIn(world.member.user.email, PASSWORD)).toBe('ok')

    vi.setSystemTime(Date.now() + 10 * 60_000 + 1000)
    expect(await logIn(email, 'a guess')).toBe('401 wrong_credentials')
    expect(await logIn(email, PASSWORD)).toBe('ok')
  })

  it('gets ten wrong House IDs', async () => {
    const { code } = await openHouse(world)
    const join = (code) =>
      outcome(world.stranger.send('POST', '/houses/join', { code }))
    expect(await times(10, () => join('000000'))).toEqual(
      Array(10).fill('404 house_not_found'),
    )
    expect(await join(code)).toBe('429 too_fast')
  })

  it('is still held back by another server process on the same database', async () => {
    const store = await newDatabase({ lasting: true })
    const first = await serveForTest(store)
    const email = await newEmail(first.url)
    await times(10, () => logIn(email, 'a guess', first.url))
    await first.close()
    const { url } = await serveForTest(store)
    expect(await logIn(email, PASSWORD, url)).toBe('429 too_fast')
  })
})

describe('an address', () => {
  it('lets a hostel of 200 sign up, mistype and join', async () => {
    const { code, path } = await openHouse(world)
    const post = (route, body, headers?) =>
      postFor('192.0.2.1', world.url + route, body, headers)
    const answers = await times(200, async (index) => {
      const { body } = await post('/auth/register', {
        email: `${randomUUID()}@example.com`,
        password: PASSWORD,
        displayName: `Resident ${index}`,
      })
      const session = { authorization: `Bearer ${body.token}` }
      if (index % 2) await post('/houses/join', { code: '000000' }, session)
      return outcome(post('/houses/join', { code }, session))
    })
    expect(answers).toEqual(Array(200).fill('ok'))
    expect(await world.manager.get(`${path}/members`)).toHaveLength(202)
  })

  it("is the one that the proxy saw, not the proxy's or one that the caller names", async () => {
    await times(200, (index) => guessLink(`198.51.100.${index}, 192.0.2.2`))
    expect(await guessLink('203.0.113.9, 192.0.2.2')).toBe('429 too_fast')
    expect(await guessLink('192.0.2.3')).toBe('422 reset_link_invalid')
  })

  it('is a whole /64 in IPv6', async () => {
    await times(200, (index) => guessLink(`2001:db8:0:1::${index}`))
    expect(await guessLink('2001:db8:0:1:ffff::')).toBe('429 too_fast')
    expect(await guessLink('2001:db8:0:2::1')).toBe('422 reset_link_invalid')
  })

  it.each(['none', '192.0.2.0/24'])(
    'is not taken from a stranger’s header with TRUST_PROXY=%s',
    async (setting) => {
      const { url } = await serveForTest({
        ...(await newDatabase()),
        ...trusting(setting),
      })
      await times(200, (index) => guessLink(`198.51.100.${index}`, url))
      expect(await guessLink('203.0.113.9', url)).toBe('429 too_fast')
    },
  )

  it('asks for 200 reset links, whatever the emails', async () => {
    const ask = () =>
      outcome(
        postFor('192.0.2.4', `${world.url}/auth/forgot`, {
          email: `${randomUUID()}@example.com`,
        }),
      )
    expect(await times(200, ask)).toEqual(Array(200).fill('ok'))
    expect(await ask()).toBe('429 too_fast')
  })

  it.each([
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['192.0.2.1:50123', '192.0.2.1'],
    ['[2001:DB8::1]:443', '2001:db8:0:0::/64'],
    ['2001:0db8::5:0:0:0:1', '2001:db8:0:5::/64'],
    ['fe80::1%eth0', 'fe80:0:0:0::/64'],
    ['anything', 'unknown'],
  ])('written %s is %s', (address, network) => {
    expect(networkOf(address)).toBe(network)
  })
})

it('refuses a request over 1 MB, and says so', async () => {
  const { month, deposit } = await openHouse(world)
  const note = 'x'.repeat(1_100_000)
  for (const [path, body] of [
    ['/auth/login', { email: note }],
    [`${month}/deposits`, deposit({ note })],
  ]) {
    expect((await world.manager.send('POST', path, body)).body).toMatchObject({
      status: 413,
      code: 'too_large',
      detail: expect.stringContaining('1 MB'),
    })
  }
})
