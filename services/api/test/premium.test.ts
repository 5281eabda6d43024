import { randomUUID } from 'node:crypto'
import { expect, test, vi } from 'vitest'
import { caller, outcome, signUp } from './support/http'
import { openHouse, serveWorld } from './support/world'

const DAY_MS = 86_400_000
const world = serveWorld()

const newPair = async () => {
  const manager = await signUp(world.url, 'Asha')
  const member = await signUp(world.url, 'Babu')
  return { manager, member, house: await openHouse({ manager, member }) }
}

const buy = (buyer, house, beneficiaryIds, options) =>
  outcome(
    buyer.send(
      'POST',
      `${house.path}/premium`,
      {
        id: options?.key ?? randomUUID(),
        productId: beneficiaryIds ? 'premium.family' : 'premium.single',
        beneficiaryIds,
      },
      options,
    ),
  )

const premiumOf = (person) => person.get('/me/premium')
const daysLeft = async (person) =>
  Math.round(
    (Date.parse((await premiumOf(person)).expiresAt) - Date.now()) / DAY_MS,
  )

/** Goes forward in steps, since a session that is left unused ends. */
const passDays = async (days, ...people) => {
  for (let left = days; left > 0; left -= 60) {
    vi.setSystemTime(Date.now() + Math.min(left, 60) * DAY_MS)
    await Promise.all(people.map(premiumOf))
  }
}

test('any member can buy a year, for themselves alone, and a retry adds none', async () => {
  const { manager, member, house } = await newPair()
  const key = randomUUID()
  expect(await buy(member, house, undefined, { key })).toBe('ok')
  expect(await buy(member, house, undefined, { key })).toBe('ok')
  expect(await daysLeft(member)).toBe(365)
  expect(await house.events('grants')).toHaveLength(1)
  expect(await premiumOf(manager)).toEqual({
    status: 'none',
    expiresAt: null,
    terms: [],
  })
  expect((await caller(world.url).send('GET', '/me/premium')).status).toBe(401)
})

test('housemates join a purchase made in another house, and end with it', async () => {
  const { manager, house } = await newPair()
  const cousin = await signUp(world.url, 'Chaya')
  const other = await openHouse({ manager, member: cousin })
  expect(await buy(manager, other, [other.memberId])).toMatch(
    'premium_required',
  )
  await buy(manager, house)
  await passDays(30, manager, cousin)
  expect(await buy(manager, other, [other.memberId])).toBe('ok')
  expect(await daysLeft(cousin)).toBe(335)
  expect((await premiumOf(manager)).terms).toHaveLength(2)
  expect(await buy(cousin, other, [other.managerId])).toMatch(
    'premium_required',
  )
})

test('only a present housemate with an account can be added, and only once', async () => {
  const { manager, house } = await newPair()
  const { house: elsewhere } = await newPair()
  const nameOnly = randomUUID()
  await manager.must('POST', `${house.path}/member-lists`, {
    people: [{ id: nameOnly, displayName: 'Dipu' }],
  })
  await buy(manager, house)
  const add = (...ids) => buy(manager, house, ids)
  expect(await add(elsewhere.memberId)).toMatch('member_not_found')
  expect(await add(house.memberId, nameOnly)).toMatch('account_required')
  expect(await add(house.managerId)).not.toBe('ok')
  expect(await add()).toMatch('nothing_to_change')
  expect(await buy(manager, elsewhere)).toMatch('house_not_found')
  expect(await add(house.memberId)).toBe('ok')
  expect(await add(house.memberId)).toMatch('nothing_to_change')
})

test('someone who is removed keeps their premium, but gets no more', async () => {
  const { manager, member, house } = await newPair()
  await buy(manager, house)
  await buy(manager, house, [house.memberId])
  await manager.must('DELETE', `${house.path}/members/${house.memberId}`)
  await buy(manager, house)
  expect(await buy(manager, house, [house.memberId])).toMatch('member_inactive')
  expect(await daysLeft(member)).toBe(365)
  expect(await daysLeft(manager)).toBe(730)
})

test('premium expires for buyer and housemate, and a new year starts that day', async () => {
  const { manager, member, house } = await newPair()
  const statuses = async () => [
    (await premiumOf(manager)).status,
    (await premiumOf(member)).status,
  ]
  await buy(manager, house)
  await buy(manager, house, [house.memberId])
  await passDays(364, manager, member)
  expect(await statuses()).toEqual(['active', 'active'])
  await passDays(10, manager, member)
  expect(await statuses()).toEqual(['expired', 'expired'])
  expect(await buy(manager, house, [house.memberId])).toMatch(
    'premium_required',
  )
  await buy(manager, house)
  expect(await daysLeft(manager)).toBe(365)
  expect(await statuses()).toEqual(['active', 'expired'])
})
