import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { residentsOn } from '@mess/shared/ledger/attendance'
import { unpackBooks } from '@mess/shared/ledger/packing'
import { outcome } from './support/http'
import { MONTH, TODAY, openHouse, serveWorld } from './support/world'

const world = serveWorld()
let house
let deposit

beforeEach(async () => {
  house = await openHouse(world, { firstMonth: '2026-02' })
  deposit = house.deposit()
  const { must } = world.manager
  await must('POST', `${house.month}/deposits`, deposit)
  await must('POST', `${house.month}/bazar`, house.receipt())
  await must(
    'PUT',
    `${house.month}/meals`,
    house.lunch({ memberId: house.managerId, count: 2 }),
  )
})

const balancesIn = async (monthId) =>
  (await house.balances(monthId)).members.map(({ balance }) => balance)
const depositOn = (date) =>
  world.manager.send(
    'POST',
    `${house.path}/months/${date.slice(0, 7)}/deposits`,
    house.deposit({ date, amount: 500 }),
  )

describe('a month switch', () => {
  it('carries balances and cash forward, at the new rate', async () => {
    expect(await outcome(house.switchTo(MONTH, { fixedRate: 5000 }))).toBe('ok')
    expect(await balancesIn(MONTH)).toEqual([-9000, 100_000])
    expect(await house.balances(MONTH)).toMatchObject({
      mealRate: 5000,
      totalMeals: 0,
      cashInHand: 60_000,
    })
  })

  it('takes settled balances out of the box when nothing is carried', async () => {
    await house.switchTo(MONTH, { carryForward: false })
    expect(await balancesIn(MONTH)).toEqual([0, 0])
    expect((await house.balances(MONTH)).cashInHand).toBe(60_000 - 91_000)
  })

  it('is refused if the ledger has moved since the preview', async () => {
    const { seq } = await house.balances()
    await depositOn('2026-02-20')
    expect(await outcome(house.switchTo(MONTH, { previewedSeq: seq }))).toBe(
      '409 stale_preview',
    )
  })

  it('goes only forward, and at most to next calendar month', async () => {
    expect(await outcome(house.switchTo('2026-01'))).toBe('409 month_not_later')
    expect(await outcome(house.switchTo('2026-05'))).toBe('422 month_too_far')
    expect(await outcome(house.switchTo('2026-04'))).toBe('ok')
  })

  it('counts the entries that waited for it, and cannot skip them', async () => {
    expect(await outcome(depositOn(TODAY))).toBe('ok')
    expect(await balancesIn('2026-02')).toEqual([-9000, 100_000])
    expect(await outcome(house.switchTo('2026-04'))).toBe(
      '409 month_holds_entries',
    )
    await house.switchTo(MONTH)
    expect(await balancesIn(MONTH)).toEqual([-9000, 100_500])
  })

  it('makes carried balances that nobody can delete', async () => {
    await house.switchTo(MONTH)
    const month = `${house.path}/months/${MONTH}`
    const [carried] = (await world.manager.get(month)).ledger.deposits
    const reply = world.manager.send(
      'DELETE',
      `${month}/deposits/${carried.id}`,
    )
    expect(await outcome(reply)).toBe('409 carry_forward_locked')
  })
})

describe('a closed month', () => {
  it('refuses every write', async () => {
    await house.switchTo(MONTH)
    const { month, path } = house
    for (const request of [
      ['PUT', `${month}/meals`, house.lunch()],
      ['POST', `${month}/bazar`, house.receipt()],
      ['POST', `${month}/deposits`, house.deposit()],
      ['POST', `${month}/utilities`, house.utility()],
      ['POST', `${month}/special-meals`, house.specialMeal()],
      [
        'PATCH',
        `${month}/deposits/${deposit.id}`,
        { baseVersion: 1, amount: 1 },
      ],
      ['DELETE', `${month}/deposits/${deposit.id}`],
      ['PATCH', path, { fixedRate: 5000, monthId: '2026-02' }],
    ]) {
      expect(await outcome(world.manager.send(...request))).toBe(
        '409 month_closed',
      )
    }
  })

  it('names a missing permission before it says that it is closed', async () => {
    await house.switchTo(MONTH)
    const reply = world.member.send(
      'POST',
      `${house.month}/bazar`,
      house.receipt(),
    )
    expect(await outcome(reply)).toBe('403 forbidden bazarEntry')
  })

  it('repeats its reply to a write that it took while open', async () => {
    const request = [
      'POST',
      `${house.month}/deposits`,
      house.deposit(),
      { key: randomUUID() },
    ]
    const first = await world.manager.must(...request)
    await house.switchTo(MONTH)
    expect(await world.manager.must(...request)).toEqual(first)
  })

  it('keeps its figures when the rate and the people change', async () => {
    const { must } = world.manager
    await must('POST', `${house.month}/utilities`, house.utility())
    const before = await house.balances()
    await house.switchTo(MONTH)
    await must('PATCH', house.path, { fixedRate: 9900 })
    await must('POST', `${house.path}/members`, {
      id: randomUUID(),
      displayName: 'Nila',
    })
    await must('DELETE', `${house.path}/members/${house.memberId}`)
    expect(await house.balances()).toEqual({
      ...before,
      seq: expect.any(Number),
    })
  })
})

it('a month that has not begun takes no entries', async () => {
  expect(await outcome(depositOn('2026-04-01'))).toBe('409 month_not_open')
})

it('a count of the box takes in the cash of entries that wait', async () => {
  const { must } = world.manager
  const waiting = `${house.path}/months/${MONTH}`
  await must(
    'POST',
    `${waiting}/deposits`,
    house.deposit({ date: TODAY, amount: 20_000 }),
  )
  await must(
    'POST',
    `${waiting}/bazar`,
    house.receipt({ date: TODAY, amount: 3000 }),
  )
  // 1,000 − 400 in the open month, 200 − 30 waiting, and 5 missing.
  await must('POST', `${house.month}/cash-counts`, {
    id: randomUUID(),
    counted: 76_500,
  })
  expect((await house.balances()).cashInHand).toBe(59_500)
  await house.switchTo(MONTH)
  expect((await house.balances(MONTH)).cashInHand).toBe(76_500)
})

it.each(['Asia/Dhaka', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'someone in %s who left before their removal is not expected after leaving',
  async (timeZone) => {
    const { path, memberId } = await openHouse(world, {
      firstMonth: '2026-02',
      timeZone,
    })
    const remove = (day) =>
      outcome(
        world.manager.send(
          'DELETE',
          `${path}/members/${memberId}?leftOn=${day}`,
        ),
      )
    expect(await remove('2026-01-31')).toBe('422 bad_leaving_day')
    expect(await remove('2026-03-17')).toBe('422 bad_leaving_day')
    expect(await remove('2026-02-20')).toBe('ok')
    const books = unpackBooks(await world.manager.get(`${path}/snapshot`))
    expect(
      ['2026-02-19', '2026-02-20', '2026-03-01'].map(
        (day) => residentsOn(books, day).length,
      ),
    ).toEqual([2, 1, 1])
  },
)
