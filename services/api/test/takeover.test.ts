import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import { outcome } from './support/http'
import { MONTH, openHouse, serveWorld } from './support/world'

const world = serveWorld()
let house

beforeEach(async () => {
  house = await openHouse(world, { firstMonth: '2026-02' })
})

const add = (list, entry) =>
  world.manager.must('POST', `${house.month}/${list}`, entry)
const figuresOf = async (id, monthId) =>
  (await house.balances(monthId)).members.find(
    ({ memberId }) => memberId === id,
  )

describe('taking over a name', () => {
  let nameId

  beforeEach(async () => {
    nameId = randomUUID()
    await world.manager.must('POST', `${house.path}/members`, {
      id: nameId,
      displayName: 'Rafi bhai',
    })
  })

  const takeOver = (joinerId = house.memberId, by = world.manager) =>
    outcome(
      by.send('POST', `${house.path}/members/${nameId}/takeover`, { joinerId }),
    )
  const eat = (cell, hour) =>
    world.manager.must(
      'PUT',
      `${house.month}/meals`,
      house.lunch(cell, { updatedAt: `2026-02-15T${hour}:00:00Z` }),
    )
  const strangerJoins = async () => {
    await world.stranger.must('POST', '/houses/join', { code: house.code })
    return (await world.manager.get(`${house.path}/members`)).at(-1).id
  }

  it("moves the joiner's account, entries and cells to the name", async () => {
    await add('deposits', house.deposit({ memberId: nameId, amount: 5000 }))
    await add('deposits', house.deposit())
    await add('bazar', house.receipt({ paidFrom: 'pocket' }))
    await add('utilities', house.utility())
    await add('special-meals', house.specialMeal())
    await eat({ memberId: nameId, slot: 'dinner' }, 10)
    await eat({ count: 2 }, 10)

    expect(await takeOver()).toBe('ok')
    expect((await house.balances()).members).toMatchObject([
      { memberId: house.managerId, balance: -5000 },
      {
        memberId: nameId,
        deposits: 145_000,
        meals: 3,
        utilityShare: 5000,
        specialShare: 30_000,
        balance: 96_500,
      },
    ])
    const members = await world.member.get(`${house.path}/members`)
    expect(
      members.filter(({ userId }) => userId === world.member.user.id),
    ).toMatchObject([{ id: nameId, active: true }])
  })

  it('moves trashed and waiting entries too', async () => {
    const { must } = world.manager
    const trashed = house.deposit()
    await add('deposits', trashed)
    await must('DELETE', `${house.month}/deposits/${trashed.id}`)
    await must(
      'POST',
      `${house.path}/months/${MONTH}/deposits`,
      house.deposit({ date: `${MONTH}-02`, amount: 500 }),
    )

    expect(await takeOver()).toBe('ok')
    await must('POST', `${house.month}/deposits/${trashed.id}/restore`)
    await house.switchTo(MONTH)
    expect((await figuresOf(nameId, MONTH)).balance).toBe(100_500)
  })

  it.each([
    { loser: 'joiner', hour: 11, meals: 2 },
    { loser: 'name', hour: 13, meals: 0.5 },
  ])(
    'drops the earlier of two clashing cells, that of the $loser',
    async ({ hour, meals }) => {
      await eat({ memberId: nameId, count: 2 }, 12)
      await eat({ count: 0.5 }, hour)
      expect(await takeOver()).toBe('ok')
      expect((await figuresOf(nameId)).meals).toBe(meals)
      expect((await house.balances()).totalMeals).toBe(meals)
    },
  )

  it('is refused when both appear in a closed month', async () => {
    await house.switchTo(MONTH)
    const before = await house.balances(MONTH)
    expect(await takeOver()).toBe('409 both_in_closed_month')
    expect(await house.balances(MONTH)).toEqual(before)
  })

  it('leaves a closed month that holds only the name as it was', async () => {
    await add('deposits', house.deposit({ memberId: nameId }))
    await house.switchTo(MONTH)
    const { members } = await house.balances()
    expect(await takeOver(await strangerJoins())).toBe('ok')
    expect((await house.balances()).members).toEqual(members)
    expect((await figuresOf(nameId, MONTH)).balance).toBe(100_000)
  })

  it('needs the manager, and happens once', async () => {
    expect(await takeOver(house.memberId, world.member)).toBe(
      '403 forbidden manager',
    )
    expect(await takeOver()).toBe('ok')
    expect(await takeOver(await strangerJoins())).toBe('409 already_claimed')
  })
})

describe('readmitting', () => {
  const remove = () =>
    world.manager.must('DELETE', `${house.path}/members/${house.memberId}`)
  const readmit = (by = world.manager) =>
    outcome(by.send('POST', `${house.path}/members/${house.memberId}/readmit`))

  it('is the only way back, and restores access, balance and sharing', async () => {
    await add('deposits', house.deposit())
    await add('utilities', house.utility())
    await remove()
    expect((await figuresOf(house.memberId)).balance).toBe(100_000)
    expect(
      await outcome(
        world.member.send('POST', '/houses/join', { code: house.code }),
      ),
    ).toBe('403 removed_from_house managePeople')
    expect((await world.member.send('GET', house.path)).ok).toBe(false)

    expect(await readmit()).toBe('ok')
    expect(await outcome(world.member.send('GET', house.path))).toBe('ok')
    expect((await figuresOf(house.memberId)).balance).toBe(95_000)
  })

  it('needs Manage People, and gives no old permission back', async () => {
    await house.grant('managePeople')
    await remove()
    await world.stranger.must('POST', '/houses/join', { code: house.code })
    expect(await readmit(world.stranger)).toBe('403 forbidden managePeople')
    expect(await readmit()).toBe('ok')
    const [, member] = await world.manager.get(`${house.path}/members`)
    expect(member).toMatchObject({
      id: house.memberId,
      active: true,
      permissions: [],
    })
  })

  it('lists someone again who had dropped off, in the open month alone', async () => {
    await add('utilities', house.utility())
    await remove()
    await house.switchTo(MONTH)
    expect(await figuresOf(house.memberId, MONTH)).toBeUndefined()
    expect(await readmit()).toBe('ok')
    expect((await figuresOf(house.memberId, MONTH)).balance).toBe(0)
    expect((await figuresOf(house.memberId)).utilityShare).toBe(0)
  })
})
