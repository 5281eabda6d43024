import { describe, expect, it } from 'vitest'
import { PASSWORD, caller, outcome, signUp } from './support/http'
import { HOUSE, openHouse, serveWorld } from './support/world'

const world = serveWorld()
const post = (path, body) => caller(world.url).send('POST', path, body)

describe('an account', () => {
  it("signs in whatever its email's letter case or surrounding spaces", async () => {
    const { user } = world.member
    const { body } = await post('/auth/login', {
      email: ` ${user.email.toUpperCase()} `,
      password: PASSWORD,
    })
    expect(body.user).toEqual(user)
    expect(JSON.stringify(body)).not.toMatch(/password|argon2/i)
    expect(await caller(world.url, body.token).get('/houses')).toEqual([])
  })

  it('gets one answer for a wrong password and for an unknown email', async () => {
    for (const email of [world.member.user.email, 'nobody@example.com']) {
      const reply = post('/auth/login', { email, password: 'not the one' })
      expect(await outcome(reply)).toBe('401 wrong_credentials')
    }
  })

  it('cannot take an email that is in use', async () => {
    const reply = post('/auth/register', {
      email: world.member.user.email.toUpperCase(),
      password: PASSWORD,
      displayName: 'Rafi',
    })
    expect(await outcome(reply)).toBe('409 email_taken')
  })

  it.each([
    ['bad_email', { email: 'nila' }],
    ['password_too_short', { password: 'short' }],
    ['name_blank', { displayName: '  ' }],
  ])('is refused with the cause %s', async (code, fields) => {
    const reply = await post('/auth/register', {
      email: 'nila@example.com',
      password: PASSWORD,
      displayName: 'Nila',
      ...fields,
    })
    expect(reply.headers.get('content-type')).toContain('problem+json')
    expect(reply.body).toMatchObject({
      status: 422,
      code,
      detail: expect.any(String),
    })
  })

  it('is needed to see houses', async () => {
    for (const token of ['', 'made-up']) {
      const reply = caller(world.url, token).send('GET', '/houses')
      expect(await outcome(reply)).toBe('401 unauthenticated')
    }
  })

  it('has no session left after signing out', async () => {
    const nila = await signUp(world.url, 'Nila')
    await nila.must('POST', '/auth/logout')
    expect(await outcome(nila.send('GET', '/houses'))).toBe(
      '401 unauthenticated',
    )
  })
})

describe('a house', () => {
  it('needs a rate to be priced at a fixed rate', async () => {
    const reply = world.manager.send('POST', '/houses', {
      ...HOUSE,
      fixedRate: undefined,
    })
    expect(await outcome(reply)).toBe('422 rate_required')
  })

  it('is joined once, by link or by a House ID in any case', async () => {
    const { path, code, joinToken } = await openHouse(world)
    const nila = await signUp(world.url, 'Nila')
    await nila.must('POST', '/houses/join', { joinToken })
    await nila.must('POST', '/houses/join', { code: ` ${code.toLowerCase()} ` })
    expect(await nila.get(`${path}/members`)).toMatchObject([
      { displayName: 'Mitu', role: 'manager' },
      { displayName: 'Rafi', role: 'member' },
      { displayName: 'Nila', userId: nila.user.id, permissions: [] },
    ])
  })

  it('is not found by an invite that has been replaced', async () => {
    const { path, code, joinToken } = await openHouse(world)
    await world.manager.must('POST', `${path}/invite`, {})
    for (const invite of [{ code }, { joinToken }]) {
      const reply = world.stranger.send('POST', '/houses/join', invite)
      expect(await outcome(reply)).toBe('404 house_not_found')
    }
  })
})
