import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { outcome } from './support/http'
import {
  TODAY,
  TOMORROW,
  YESTERDAY,
  openHouse,
  serveWorld,
} from './support/world'

const world = serveWorld()

const PERMISSIONS = ['mealEntry', 'mealEdit', 'bazarEntry', 'managePeople']

const meal = (whose, date) => (house) => [
  'PUT',
  `${house.month}/meals`,
  house.lunch({ memberId: house[whose], date }),
]
const adding = (list, kind) => (house) => [
  'POST',
  `${house.month}/${list}`,
  house[kind](),
]
const onManagersReceipt = (method, suffix, body) => async (house) => {
  const receipt = house.receipt()
  await world.manager.must('POST', `${house.month}/bazar`, receipt)
  return [method, `${house.month}/bazar/${receipt.id}${suffix}`, body]
}
const nameOnly = () => ({ id: randomUUID(), displayName: 'Nila' })

const ACTIONS = [
  ['Planning your own meals', 'mealEdit', meal('memberId', TOMORROW)],
  ['Changing your own past meals', 'mealEdit', meal('memberId', YESTERDAY)],
  ["Entering another's meals today", 'mealEntry', meal('managerId', TODAY)],
  ["Changing another's past meals", 'mealEdit', meal('managerId', YESTERDAY)],
  ["Planning another's meals", 'mealEdit', meal('managerId', TOMORROW)],
  ['Adding a receipt', 'bazarEntry', adding('bazar', 'receipt')],
  [
    'Adding a name',
    'managePeople',
    ({ path }) => ['POST', `${path}/members`, nameOnly()],
  ],
  [
    'Replacing the invite',
    'managePeople',
    ({ path }) => ['POST', `${path}/invite`, {}],
  ],
  [
    'Removing someone',
    'managePeople',
    async ({ path }) => {
      const person = nameOnly()
      await world.manager.must('POST', `${path}/members`, person)
      return ['DELETE', `${path}/members/${person.id}`]
    },
  ],
  [
    "Changing another's receipt",
    'manager',
    onManagersReceipt('PATCH', '', { baseVersion: 1, amount: 100 }),
  ],
  ["Deleting another's receipt", 'manager', onManagersReceipt('DELETE', '')],
  [
    "Restoring another's receipt",
    'manager',
    onManagersReceipt('POST', '/restore'),
  ],
  ['Adding a deposit', 'manager', adding('deposits', 'deposit')],
  ['Adding a utility', 'manager', adding('utilities', 'utility')],
  ['Adding a special meal', 'manager', adding('special-meals', 'specialMeal')],
  [
    'Changing the rate',
    'manager',
    ({ path }) => ['PATCH', path, { fixedRate: 5000 }],
  ],
  [
    'Renaming the house',
    'manager',
    ({ path }) => ['PATCH', path, { name: 'Mess 4A' }],
  ],
  [
    'Granting permissions',
    'manager',
    ({ path, memberId }) => [
      'PATCH',
      `${path}/members/${memberId}`,
      { permissions: PERMISSIONS },
    ],
  ],
  [
    'Handing over',
    'manager',
    ({ path, memberId }) => ['PUT', `${path}/manager`, { memberId }],
  ],
  [
    'Switching the month',
    'manager',
    async ({ path, balances }) => [
      'POST',
      `${path}/months`,
      {
        id: '2026-04',
        carryForward: true,
        previewedSeq: (await balances()).seq,
      },
    ],
  ],
]

const attempt = async (person, request) =>
  outcome(person.send(...(await request)))

describe.each(ACTIONS)('%s', (_action, need, request) => {
  it(`needs ${need}, and no other permission will do`, async () => {
    const house = await openHouse(world)
    await house.grant(...PERMISSIONS.filter((one) => one !== need))
    expect(await attempt(world.member, request(house))).toBe(
      `403 forbidden ${need}`,
    )

    if (need !== 'manager') await house.grant(need)
    const allowed = need === 'manager' ? world.manager : world.member
    expect(await attempt(allowed, request(house))).toBe('ok')
  })

  it('is open to every member of a no-manager house', async () => {
    const house = await openHouse(world, { noManager: true })
    expect(await attempt(world.member, request(house))).toBe('ok')
  })

  it('finds no house for a stranger', async () => {
    const house = await openHouse(world)
    expect(await attempt(world.stranger, request(house))).toBe(
      '404 house_not_found',
    )
  })
})

describe('a member', () => {
  it('enters their own meals today with no permission', async () => {
    const house = await openHouse(world)
    expect(await attempt(world.member, meal('memberId', TODAY)(house))).toBe(
      'ok',
    )
  })

  it('plans their own meals, and only theirs, once the house allows it', async () => {
    const house = await openHouse(world)
    await world.manager.must('PATCH', house.path, { selfPlanning: true })
    const plan = (whose) => attempt(world.member, meal(whose, TOMORROW)(house))
    expect(await plan('memberId')).toBe('ok')
    expect(await plan('managerId')).toBe('403 forbidden mealEdit')
  })

  it("has an offline edit count as its own day's for 48 hours", async () => {
    const house = await openHouse(world)
    const madeOn = (date) =>
      attempt(world.member, [
        'PUT',
        `${house.month}/meals`,
        house.lunch({ date }, { updatedAt: `${date}T07:00:00Z` }),
      ])
    expect(await madeOn(YESTERDAY)).toBe('ok')
    expect(await madeOn('2026-03-12')).toBe('403 forbidden mealEdit')
  })

  it('changes, deletes and restores a receipt that they added', async () => {
    const house = await openHouse(world)
    await house.grant('bazarEntry')
    const receipt = house.receipt()
    const path = `${house.month}/bazar/${receipt.id}`
    await world.member.must('POST', `${house.month}/bazar`, receipt)
    await world.member.must('PATCH', path, { baseVersion: 1, amount: 45_000 })
    await world.member.must('DELETE', path)
    await world.member.must('POST', `${path}/restore`)
    expect((await house.balances()).houseBalance).toBe(-45_000)
  })

  it('never removes the manager', async () => {
    const house = await openHouse(world)
    await house.grant('managePeople')
    const request = ['DELETE', `${house.path}/members/${house.managerId}`]
    expect(await attempt(world.member, request)).toBe(
      '403 manager_protected manager',
    )
  })

  it('loses access when removed, cannot rejoin, and keeps their balance', async () => {
    const house = await openHouse(world)
    await world.manager.must('POST', `${house.month}/deposits`, house.deposit())
    await world.manager.must(
      'DELETE',
      `${house.path}/members/${house.memberId}`,
    )
    expect(await attempt(world.member, ['GET', house.path])).toBe(
      '404 house_not_found',
    )
    const rejoin = ['POST', '/houses/join', { code: house.code }]
    expect(await attempt(world.member, rejoin)).toMatch(
      '403 removed_from_house',
    )
    expect((await house.balances()).members[1].balance).toBe(100_000)
  })
})

it('a stranger can read nothing of a house', async () => {
  const { path, month } = await openHouse(world)
  const lists = ['members', 'snapshot', 'audit', 'changes?since=0']
  for (const url of [
    path,
    month,
    `${month}/balances`,
    ...lists.map((list) => `${path}/${list}`),
  ]) {
    expect(await attempt(world.stranger, ['GET', url]), url).toBe(
      '404 house_not_found',
    )
  }
})

it("an entry cannot be reached through another house's path", async () => {
  const [first, second] = [await openHouse(world), await openHouse(world)]
  const receipt = first.receipt()
  await world.manager.must('POST', `${first.month}/bazar`, receipt)
  const request = ['DELETE', `${second.month}/bazar/${receipt.id}`]
  expect(await attempt(world.manager, request)).toBe('404 entry_not_found')
})

it('a switch made from old permissions gives back none that was withdrawn since', async () => {
  const house = await openHouse(world)
  await house.grant('bazarEntry')
  const { change } = await world.manager.must(
    'PATCH',
    `${house.path}/members/${house.memberId}`,
    {
      basePermissions: ['mealEdit'],
      permissions: ['mealEdit', 'mealEntry'],
    },
  )
  expect(change.rows.members[0].permissions).toEqual([
    'mealEntry',
    'bazarEntry',
  ])
})

it("History has no page for another house's member", async () => {
  const [house, other] = [await openHouse(world), await openHouse(world)]
  const reply = await world.manager.send(
    'GET',
    `${house.path}/audit?memberId=${other.memberId}`,
  )
  expect(reply.status).toBe(404)
})
