import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { outcome } from './support/http'
import { MONTH, TODAY, openHouse, serveWorld } from './support/world'

const world = serveWorld()

const snapshotOf = ({ path }) => world.member.get(`${path}/snapshot`)

it('the note and the duties need Bazar Entry', async () => {
  const house = await openHouse(world)
  const writes = [
    ['PUT', `${house.path}/bazar-note`, { text: 'Salt' }],
    ['PUT', `${house.month}/duties/${TODAY}`, { memberId: house.memberId }],
  ]
  for (const write of writes) {
    expect(await outcome(world.member.send(...write))).toBe(
      '403 forbidden bazarEntry',
    )
  }
  await house.grant('bazarEntry')
  for (const write of writes) await world.member.must(...write)
})

it('the note is kept as typed, audited, and outlasts the month', async () => {
  const house = await openHouse(world)
  const path = `${house.path}/bazar-note`
  const text = 'চাল 5 kg\n<b>oil</b>'
  await world.manager.must('PUT', path, { text: 'Salt' })
  await world.manager.must('PUT', path, { text })
  const tooLong = { text: 'x'.repeat(4001) }
  expect((await world.manager.send('PUT', path, tooLong)).status).toBe(422)
  await house.switchTo('2026-04')

  expect((await snapshotOf(house)).notes).toMatchObject([{ text }])
  expect((await house.events('notes'))[0]).toMatchObject({
    before: { text: 'Salt' },
    after: { text },
  })
})

it('a day has one person on duty, or nobody', async () => {
  const house = await openHouse(world)
  for (const memberId of [house.managerId, house.memberId, null]) {
    await world.manager.must('PUT', `${house.month}/duties/${TODAY}`, {
      memberId,
    })
    expect((await snapshotOf(house)).ledgers[MONTH].duties).toEqual([
      { id: TODAY, monthId: MONTH, memberId },
    ])
  }
  expect(await house.events('duties')).toHaveLength(3)
})

it('a duty is refused for a stranger, another month and a closed month', async () => {
  const house = await openHouse(world)
  const refusal = async (date, memberId = house.memberId) => {
    const path = `${house.month}/duties/${date}`
    return (await world.manager.send('PUT', path, { memberId })).body.code
  }
  expect(await refusal(TODAY, randomUUID())).toBe('member_not_found')
  expect(await refusal('2026-04-01')).toBe('date_outside_month')
  await house.switchTo('2026-04')
  expect(await refusal(TODAY)).toBe('month_closed')
})
