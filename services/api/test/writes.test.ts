import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { outcome } from './support/http'
import { HOUSE, TODAY, openHouse, serveWorld } from './support/world'

const world = serveWorld()
let house
beforeEach(async () => {
  house = await openHouse(world)
})

const write = (method, path, ...rest) =>
  world.manager.send(method, `${house.month}/${path}`, ...rest)
const houseBalance = async () => (await house.balances()).houseBalance

describe('an idempotency key', () => {
  it('makes three taps on Save one deposit and one audit event', async () => {
    const [deposit, key] = [house.deposit(), randomUUID()]
    const save = () => write('POST', 'deposits', deposit, { key })
    const [first, ...others] = await Promise.all([save(), save(), save()])
    for (const { status, body } of [...others, await save()]) {
      expect([status, body]).toEqual([first.status, first.body])
    }
    expect(await houseBalance()).toBe(100_000)
    expect(await house.events('deposits')).toHaveLength(1)
  })

  it('makes one house of a repeated request', async () => {
    const key = randomUUID()
    const create = () => world.stranger.must('POST', '/houses', HOUSE, { key })
    expect(await create()).toEqual(await create())
    expect(await world.stranger.get('/houses')).toHaveLength(1)
  })

  it('is refused with another body', async () => {
    const key = randomUUID()
    await write('POST', 'deposits', house.deposit(), { key })
    const reply = await write('POST', 'deposits', house.deposit(), { key })
    expect(reply.status).toBe(422)
    expect(await houseBalance()).toBe(100_000)
  })

  it('is judged afresh after a refusal', async () => {
    const request = [
      'POST',
      `${house.month}/bazar`,
      house.receipt(),
      { key: randomUUID() },
    ]
    expect((await world.member.send(...request)).status).toBe(403)
    await house.grant('bazarEntry')
    expect(await outcome(world.member.send(...request))).toBe('ok')
  })

  it('belongs to one user', async () => {
    const key = randomUUID()
    await write('POST', 'deposits', house.deposit(), { key })
    await world.member.must('PUT', `${house.month}/meals`, house.lunch(), {
      key,
    })
    expect((await house.balances()).totalMeals).toBe(1)
  })

  it('is required', async () => {
    const reply = write('POST', 'deposits', house.deposit(), { key: null })
    expect(await outcome(reply)).toBe('400 bad_key')
  })

  it('that is new cannot add an entry a second time', async () => {
    const deposit = house.deposit()
    await write('POST', 'deposits', deposit)
    expect(await outcome(write('POST', 'deposits', deposit))).toBe(
      '409 duplicate_id',
    )
  })
})

describe('a receipt', () => {
  const add = async (fields = {}) => {
    const receipt = house.receipt(fields)
    await world.manager.must('POST', `${house.month}/bazar`, receipt)
    return `bazar/${receipt.id}`
  }

  it('keeps a new amount when an older copy is saved over it', async () => {
    const path = await add()
    await write('PATCH', path, { baseVersion: 1, amount: 45_000 })
    const redate = (baseVersion) =>
      outcome(write('PATCH', path, { baseVersion, date: '2026-03-02' }))
    expect(await redate(1)).toBe('409 stale_version')
    expect(await redate(2)).toBe('ok')
    expect(await houseBalance()).toBe(-45_000)
  })

  it('takes only one of two edits that arrive together', async () => {
    const path = await add()
    const outcomes = await Promise.all(
      [100, 200].map((amount) =>
        outcome(write('PATCH', path, { baseVersion: 1, amount })),
      ),
    )
    expect(outcomes.sort()).toEqual(['409 stale_version', 'ok'])
  })

  it('is not revived by an edit', async () => {
    const path = await add()
    await write('DELETE', path)
    const edit = write('PATCH', path, { baseVersion: 2, amount: 100 })
    expect(await outcome(edit)).toBe('409 entry_deleted')
  })

  it('gains one version from two deletes, and one from two restores', async () => {
    const path = await add()
    for (const request of [
      ['DELETE', path],
      ['POST', `${path}/restore`],
    ]) {
      expect(await outcome(write(...request))).toBe('ok')
      expect(await outcome(write(...request))).toBe('ok')
    }
    const actions = (await house.events('bazar')).map(({ action }) => action)
    expect(actions).toEqual(['restore', 'delete', 'create'])
    const edit = write('PATCH', path, { baseVersion: 3, amount: 100 })
    expect(await outcome(edit)).toBe('ok')
  })

  it("credits its shopper's pocket through an edit, a delete and a restore", async () => {
    const path = await add({ paidFrom: 'pocket' })
    const credit = async () => (await house.balances()).members[1].deposits
    await write('PATCH', path, { baseVersion: 1, amount: 45_000 })
    expect(await credit()).toBe(45_000)
    await write('DELETE', path)
    expect(await credit()).toBe(0)
    await write('POST', `${path}/restore`)
    expect(await credit()).toBe(45_000)
  })

  it.each([
    ['422 amount_zero', { amount: 0 }],
    ['422 amount_negative', { amount: -500 }],
    ['422 amount_fractional', { amount: 19.99 }],
    ['422 amount_too_large', { amount: 1_000_000_001 }],
    ['422 bad_date', { date: '2026-03-32' }],
    ['422 date_outside_month', { date: '2026-02-28' }],
    ['422 too_many_items', { items: Array(201).fill({ name: 'Rice' }) }],
    ['404 member_not_found', { shopperId: randomUUID() }],
  ])('that is refused with %s changes nothing', async (expected, fields) => {
    const before = await house.balances()
    expect(await outcome(write('POST', 'bazar', house.receipt(fields)))).toBe(
      expected,
    )
    expect(await house.balances()).toEqual(before)
  })
})

describe('a meal cell', () => {
  const at = (time) => `${TODAY}T${time}:00.000Z`
  const set = (count, fields = {}, key = randomUUID()) =>
    world.manager.must(
      'PUT',
      `${house.month}/meals`,
      house.lunch({ count }, fields),
      { key },
    )
  const count = async () => (await house.balances()).totalMeals

  it('keeps the later write though it came first, and both are in History', async () => {
    await set(2, { updatedAt: at('05:00') })
    await set(1, { updatedAt: at('04:00') })
    expect(await count()).toBe(2)
    expect(await house.events('meals')).toHaveLength(2)
  })

  it('goes to the greater command id when stamps are equal', async () => {
    for (const n of [2, 3, 1]) {
      await set(n, { updatedAt: at('05:00') }, n + randomUUID().slice(1))
    }
    expect(await count()).toBe(3)
  })

  it('keeps a typed 0 against a later fill', async () => {
    await set(0, { updatedAt: at('04:00') })
    await set(1, { updatedAt: at('05:00'), fill: true })
    expect(await count()).toBe(0)
  })

  it('takes a typed value that arrives after a later fill', async () => {
    await set(1, { updatedAt: at('05:00'), fill: true })
    await set(0.5, { updatedAt: at('04:00') })
    expect(await count()).toBe(0.5)
  })

  it('is not locked by a stamp from the future', async () => {
    await set(2, { updatedAt: '2030-01-01T00:00:00.000Z' })
    await set(1, { updatedAt: at('07:00') })
    expect(await count()).toBe(1)
  })

  it('is not written when another cell of its command is refused', async () => {
    const body = house.lunch()
    body.cells.push({ ...body.cells[0], memberId: randomUUID() })
    expect(await outcome(write('PUT', 'meals', body))).toBe(
      '404 member_not_found',
    )
    expect(await count()).toBe(0)
  })
})
