import { openFigures } from '@mess/shared/ledger/figures'
import { SLOTS } from '@mess/shared/ledger/rows'
import { describe, expect, it } from 'vitest'
import { times } from '../support/chance'
import { A_WHILE_MS, MONTH, TODAY, staged } from './stage'

const HOUR_MS = 3_600_000

const writesOf = (tab) => tab.requests.filter(({ method }) => method !== 'GET')
const keysOn = ({ disk }, kind) =>
  [...disk.records.keys()].filter((key) => key.startsWith(`${kind}|`))
const shown = (tab) => openFigures(tab.state.books).houseBalance

describe('a command is kept, shown as pending and tried again with backoff', () => {
  const always = (fault) => (world, _phone, isOn) => {
    world.odds = { [fault]: Number(isOn) }
  }
  it.each([
    ['with no network', (_world, phone, isOn) => (phone.isOffline = isOn)],
    ['behind a proxy’s 502', (world, _phone, isOn) => (world.isDown = isOn)],
    ['after a time-out', always('dropped request')],
    ['after a 429', always('429')],
    ['after a 500', always('500')],
    ['behind a Wi-Fi login page', always('Wi-Fi login page')],
  ])('%s', (_, turn) =>
    staged(async ({ world, time, phone, tab, make, deposit, banked }) => {
      turn(world, phone, true)
      expect(await make(tab, deposit(500))).toBe('saved')
      await time.pass(A_WHILE_MS)
      expect(tab.state).toMatchObject({ pending: [{}], notSaved: [] })
      expect([shown(tab), await banked()]).toEqual([500, 0])
      expect(writesOf(tab).length).toBeGreaterThan(3)
      expect(writesOf(tab).length).toBeLessThan(15)

      turn(world, phone, false)
      await time.pass(A_WHILE_MS)
      expect(tab.state).toMatchObject({ pending: [], online: true })
      expect([shown(tab), await banked()]).toEqual([500, 500])
      expect(keysOn(phone, 'outbox')).toEqual([])
    }),
  )
})

it('a 401 clears the cache and keeps the outbox, for that user alone', () =>
  staged(async ({ world, time, server, phone, tab, make, deposit, banked }) => {
    await server.call(phone.session, 'POST', '/auth/logout')
    await make(tab, deposit(500))
    await time.pass(5000)
    expect(tab.isSignedIn).toBe(false)
    expect(keysOn(phone, 'cache')).toEqual([])

    const other = await world.addDevice(server.users[1], phone.disk)
    await time.pass(A_WHILE_MS)
    expect(other.tabs[0].state).toMatchObject({ pending: [], notSaved: [] })
    expect([shown(other.tabs[0]), await banked()]).toEqual([0, 0])

    await phone.restart()
    await time.pass(5000)
    expect(await banked()).toBe(500)
  }))

it('a 403 goes to "Not saved" with what was missing, and the rest goes on', () =>
  staged(async ({ world, time, server, members, make, tap, balances }) => {
    const { id } = members[1]
    await world.write('PATCH', `/members/${id}`, { permissions: ['mealEntry'] })
    const phone = await world.addDevice(server.users[1])
    await time.pass(3000)
    phone.isOffline = true
    await tap(phone.tabs[0], 2)
    await tap(phone.tabs[0], 1, { memberId: id })
    await world.write('PATCH', `/members/${id}`, { permissions: [] })
    phone.isOffline = false
    await time.pass(A_WHILE_MS)

    const tab = await phone.restart()
    await time.pass(3000)
    expect(tab.state.notSaved).toMatchObject([
      { refusal: { code: 'forbidden', permission: 'mealEntry' } },
    ])
    expect((await balances()).totalMeals).toBe(1)
    expect(await make(tab, tab.state.notSaved[0])).toBe('forbidden')
  }))

it('Save tapped three times is one deposit and one audit event', () =>
  staged(async ({ world, time, tab, deposit, banked }) => {
    const call = deposit(500)
    const taps = Promise.allSettled(times(3, () => tab.engine.make(call)))
    await time.pass(3000)
    await taps
    const { events } = await world.read(`/audit?entityId=${call.input.id}`)
    expect([await banked(), events.length]).toEqual([500, 1])
    expect(tab.state.notSaved).toEqual([])
  }))

it("at 04:30 on the 1st in Dhaka, one's own breakfast is today's", () =>
  staged(async ({ world, time, server, members, tap }) => {
    time.skip(Date.parse('2026-03-31T22:30:00Z') - time.now())
    const { tabs } = await world.addDevice(server.users[1])
    await time.pass(3000)
    const breakfast = { memberId: members[1].id, slot: 'breakfast' }
    const on = (date) => tap(tabs[0], 1, { ...breakfast, date })
    expect(await on('2026-03-31')).toBe('forbidden')
    expect(await on('2026-04-01')).toBe('saved')
    await time.pass(3000)
    const { ledger } = await world.read('/months/2026-04')
    expect(ledger.meals[members[1].id]).toHaveLength(1)
  }))

describe('when storage is full', () => {
  it('the cache makes room for an entry', () =>
    staged(async ({ phone, tab, make, deposit }) => {
      phone.isOffline = true
      phone.disk.quota = [...phone.disk.records.values()].join('').length
      expect(await make(tab, deposit(500))).toBe('saved')
      expect(keysOn(phone, 'outbox')).toHaveLength(1)
    }))

  it('an entry that finds no room is refused, and neither shown nor sent', () =>
    staged(async ({ time, phone, tab, make, deposit, banked }) => {
      phone.disk.quota = 0
      expect(await make(tab, deposit(500))).toBe('storage_full')
      await time.pass(A_WHILE_MS)
      expect([shown(tab), await banked()]).toEqual([0, 0])
    }))
})

it("two tabs keep each other's entries, and each arrives once", () =>
  staged(async ({ time, phone, tab, make, deposit, banked }) => {
    phone.isOffline = true
    const second = await phone.launch()
    await time.pass(100)
    await make(tab, deposit(500))
    await make(second, deposit(20))
    await make(tab, deposit(3))
    tab.kill()
    phone.isOffline = false
    await time.pass(A_WHILE_MS)
    expect([shown(second), await banked()]).toEqual([523, 523])
  }))

it.each([
  ['a month fast', 720 * HOUR_MS],
  ['a month slow', -720 * HOUR_MS],
])('the later tap wins, though one phone is %s', (_, skew) =>
  staged(async ({ world, time, server, tab, tap, balances }) => {
    const wrong = await world.addDevice(server.users[0])
    wrong.skew = skew
    await time.pass(3000)
    const [other] = wrong.tabs
    for (const [first, second, count] of [
      [other, tab, 2],
      [tab, other, 3],
    ]) {
      for (const device of world.devices) device.isOffline = true
      await tap(first, 9)
      await time.pass(5000)
      await tap(second, count)
      for (const { device } of [second, first]) {
        device.isOffline = false
        await time.pass(A_WHILE_MS)
      }
      expect((await balances()).totalMeals).toBe(count)
    }
  }),
)

it('an online command repeats its key for a second try, but not hours later', () =>
  staged(async ({ world, time, tab, make }) => {
    const rename = { name: 'house.edit', input: { name: 'Mess 4A' } }
    world.odds = { 'lost reply': 1 }
    expect(await make(tab, rename)).toBe('unreachable')
    expect(await make(tab, rename)).toBe('unreachable')
    expect(world.answers.size).toBe(1)

    world.odds = {}
    await world.write('PATCH', '', { name: 'Mess 5C' })
    time.skip(3 * HOUR_MS)
    expect(await make(tab, rename)).toBe('saved')
    expect((await world.read('')).name).toBe('Mess 4A')
  }))

it('a day of 60 people is caught up in one request, however slow', () =>
  staged(async ({ world, time, phone }) => {
    phone.tabs[0].kill()
    const people = times(60, (i) => ({
      id: world.dice.uuid(),
      displayName: `Person ${i}`,
    }))
    await world.write('POST', '/member-lists', { people })
    for (const { id: memberId } of people) {
      for (const slot of SLOTS) {
        await world.write('PUT', `/months/${MONTH}/meals`, {
          cells: [{ memberId, date: TODAY, slot, count: 1 }],
          updatedAt: new Date().toISOString(),
        })
      }
    }
    world.odds = { delay: 1 }
    const tab = await phone.restart()
    await time.pass(A_WHILE_MS)
    expect(openFigures(tab.state.books).totalMeals).toBe(180)
    expect(tab.requests).toHaveLength(1)
  }))

it('the last tap on a cell stands, though the clock was put right between taps', () =>
  staged(async ({ time, phone, tab, tap, balances }) => {
    phone.isOffline = true
    phone.skew = HOUR_MS
    await tap(tab, 1)
    phone.skew = 0
    await tap(tab, 2)
    await time.pass(2000)
    tab.wake()
    await time.pass(2000)
    await tap(tab, 3)
    await time.pass(2000)
    phone.isOffline = false
    await time.pass(A_WHILE_MS)
    expect((await balances()).totalMeals).toBe(3)
  }))
