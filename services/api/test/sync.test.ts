import { mealCalls } from '@mess/shared/commands/meals'
import { openFigures } from '@mess/shared/ledger/figures'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { openPhone } from './support/phone'
import {
  MONTH,
  TODAY,
  eventually,
  openHouse,
  serveWorld,
} from './support/world'

vi.setConfig({ testTimeout: 30_000 })

const world = serveWorld()
let house
let phone

beforeEach(async () => {
  house = await openHouse(world)
  phone = await openPhone(world.url, world.manager, house.id)
})

const make = (name, input, on = phone) =>
  on.engine.make({ name, input: { monthId: MONTH, ...input } })
const addReceipts = async (...amounts) => {
  for (const amount of amounts)
    await make('bazar.add', house.receipt({ amount }))
}
const tap = (count, on = phone) =>
  on.engine.make(
    ...mealCalls(on.state.books, on.engine.now(), [
      { memberId: house.memberId, date: TODAY, slot: 'lunch', count },
    ]),
  )
const shown = (on = phone) => openFigures(on.state.books)
const causes = (on = phone) =>
  on.state.notSaved.map(({ refusal }) => refusal.code)

const expectInStep = (on) =>
  eventually(async () => {
    const { seq, members, houseBalance, cashInHand } = await house.balances()
    expect(on.state.books.seq).toBe(seq)
    expect(shown(on)).toMatchObject({ members, houseBalance, cashInHand })
  })

describe('entries made offline', () => {
  it('show at once, survive a restart and arrive once', async () => {
    phone.disconnect()
    await addReceipts(12_000, 12_000, 26_000)
    expect(shown().totals.bazar).toBe(50_000)

    await phone.restart()
    expect(phone.state.pending).toHaveLength(3)
    expect(shown().totals.bazar).toBe(50_000)
    expect((await house.balances()).houseBalance).toBe(0)

    await phone.reconnect()
    await phone.restart()
    await phone.synced()
    await expectInStep(phone)
    expect(shown().totals.bazar).toBe(50_000)
    expect(await house.events('bazar')).toHaveLength(3)
  })

  it('are sent when the network returns, with nothing to wake the app', async () => {
    phone.disconnect()
    await addReceipts(12_000)
    await eventually(() => expect(phone.state.online).toBe(false))
    phone.network = 'up'
    await phone.synced()
    expect((await house.balances()).houseBalance).toBe(-12_000)
  })

  it('stay in "Not saved" if the month has closed, while later ones go on', async () => {
    phone.disconnect()
    await addReceipts(12_000, 12_000, 26_000)
    await phone.engine.make({
      name: 'members.edit',
      input: { id: house.memberId, displayName: 'Rafiq' },
    })
    await house.switchTo('2026-04')
    await phone.reconnect()

    const members = await world.manager.get(`${house.path}/members`)
    expect(members[1].displayName).toBe('Rafiq')
    expect(await house.events('bazar')).toEqual([])
    await phone.restart()
    expect(causes()).toEqual(Array(3).fill('month_closed'))
    await phone.engine.discard(phone.state.notSaved[0].id)
    expect(causes()).toHaveLength(2)
  })

  it('are refused with the entry that they build on, and retried with it', async () => {
    await house.grant('bazarEntry')
    const other = await openPhone(world.url, world.member, house.id)
    other.disconnect()
    const receipt = house.receipt()
    await make('bazar.add', receipt, other)
    await make(
      'bazar.edit',
      { id: receipt.id, baseVersion: 1, amount: 45_000 },
      other,
    )
    await house.grant()
    await other.reconnect()
    expect(causes(other)).toEqual(['forbidden', 'depends_on_refused'])
    expect(shown(other).totals.bazar).toBe(0)

    await house.grant('bazarEntry')
    await other.engine.retry(other.state.notSaved[0].id)
    await other.synced()
    expect(causes(other)).toEqual([])
    expect((await house.balances()).houseBalance).toBe(-45_000)
  })

  it("never undo someone else's edit", async () => {
    const receipt = house.receipt()
    await make('bazar.add', receipt)
    await phone.synced()
    phone.disconnect()
    await world.manager.must('PATCH', `${house.month}/bazar/${receipt.id}`, {
      baseVersion: 1,
      amount: 45_000,
    })
    await make('bazar.edit', { ...receipt, baseVersion: 1, date: '2026-03-02' })
    await phone.reconnect()
    await expectInStep(phone)
    expect(causes()).toEqual(['stale_version'])
    expect(shown().totals.bazar).toBe(45_000)
  })
})

it('a deposit whose reply was lost is saved once, though the month then closed', async () => {
  phone.disconnect('deaf')
  await make('deposits.add', house.deposit())
  await eventually(async () =>
    expect(await house.events('deposits')).toHaveLength(1),
  )
  expect(phone.state.pending).toHaveLength(1)
  await house.switchTo('2026-04')
  await phone.restart()
  await phone.reconnect()
  expect(causes()).toEqual([])
  expect((await house.balances()).houseBalance).toBe(100_000)
  expect(shown().members[1].balance).toBe(100_000)
})

it('a burst of taps on one cell is one audit event', async () => {
  for (const count of [0.5, 1, 2, 3]) {
    await tap(count)
    expect(shown().totalMeals).toBe(count)
  }
  await phone.synced()
  expect(await house.events('meals')).toMatchObject([{ after: [{ count: 3 }] }])
})

describe('undo', () => {
  it('puts back the count from before a whole burst', async () => {
    await tap(1)
    await phone.synced()
    await tap(2)
    const { undo } = await tap(3)
    await phone.synced()
    await undo()
    await phone.synced()
    expect((await house.balances()).totalMeals).toBe(1)
  })

  it('takes back a tap that has not been sent yet', async () => {
    await tap(1)
    await phone.synced()
    const { undo } = await tap(2)
    await undo()
    await phone.synced()
    await expectInStep(phone)
    expect(shown().totalMeals).toBe(1)
  })

  it('takes back a delete, an edit and an add', async () => {
    const deposit = house.deposit()
    const { id } = deposit
    const undone = async (made) => {
      await (await made).undo()
      await phone.synced()
      return (await house.balances()).houseBalance
    }
    const added = await make('deposits.add', deposit)
    expect(await undone(make('deposits.delete', { id }))).toBe(100_000)
    expect(
      await undone(make('deposits.edit', { id, baseVersion: 3, amount: 5 })),
    ).toBe(100_000)
    expect(await undone(added)).toBe(0)
  })
})

describe('a second phone', () => {
  it('shows the same balances live, whichever phone writes', async () => {
    const other = await openPhone(world.url, world.member, house.id)
    await make('deposits.add', house.deposit())
    await eventually(() =>
      expect(shown(other).members[1].balance).toBe(100_000),
    )
    await tap(2, other)
    await eventually(() => expect(shown().members[1].balance).toBe(91_000))
    await Promise.all([phone, other].map(expectInStep))
  })

  it('catches up on what it missed', async () => {
    const other = await openPhone(world.url, world.member, house.id)
    other.disconnect()
    await addReceipts(12_000, 26_000)
    await phone.synced()
    expect(shown(other).totals.bazar).toBe(0)
    await other.reconnect()
    expect(shown(other).totals.bazar).toBe(38_000)
  })

  it('drops the house when its owner is removed', async () => {
    const other = await openPhone(world.url, world.member, house.id)
    await phone.engine.make({
      name: 'members.remove',
      input: { id: house.memberId },
    })
    await eventually(() =>
      expect(other.state).toMatchObject({ status: 'gone', books: null }),
    )
  })
})
