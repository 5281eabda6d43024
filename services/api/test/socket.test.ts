import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { listenAt } from './support/socket'
import { MONTH, eventually, openHouse, serveWorld } from './support/world'

const world = serveWorld()

const listen = (token, houseId) => listenAt(world.url, token, houseId)

const addDeposit = (house, key = randomUUID()) =>
  world.manager.must('POST', `${house.month}/deposits`, house.deposit(), {
    key,
  })

it('a member hears a write with its seq, its command id and its rows', async () => {
  const house = await openHouse(world)
  const { seq } = await house.balances()
  const room = await listen(world.member.token, house.id)
  expect(room.messages).toMatchObject([
    { type: 'joined', houseId: house.id, seq },
  ])

  const commandId = randomUUID()
  const { id } = (await addDeposit(house, commandId)).change
  await eventually(() =>
    expect(room.changes()).toMatchObject([
      {
        entity: 'deposits',
        id,
        monthId: MONTH,
        seq: seq + 1,
        commandId,
        rows: { deposits: [{ id, amount: 100_000 }] },
      },
    ]),
  )
})

it('writes made together are heard in order, as the changes list gives them', async () => {
  const [house, other] = [await openHouse(world), await openHouse(world)]
  const { seq } = await house.balances()
  const room = await listen(world.member.token, house.id)
  await addDeposit(other)
  await Promise.all(Array.from({ length: 20 }, () => addDeposit(house)))

  const { changes } = await world.member.get(
    `${house.path}/changes?since=${seq}`,
  )
  expect(changes.map((change) => change.seq - seq)).toEqual(
    Array.from({ length: 20 }, (_, i) => i + 1),
  )
  await eventually(() => expect(room.changes()).toMatchObject(changes))
})

it('a stranger, a bad token and a removed member hear no writes', async () => {
  const house = await openHouse(world)
  const tokens = [world.stranger.token, 'made-up', world.member.token]
  const outsiders = await Promise.all(
    tokens.map((token) => listen(token, house.id)),
  )
  await world.manager.must('DELETE', `${house.path}/members/${house.memberId}`)
  const insider = await listen(world.manager.token, house.id)
  await addDeposit(house)
  await eventually(() => expect(insider.changes()).toHaveLength(1))
  await house.balances()

  const [stranger, badToken, removed] = outsiders
  expect(stranger.messages).toMatchObject([{ code: 'house_not_found' }])
  expect(badToken.messages.map(({ type }) => type)).not.toContain('joined')
  expect(badToken.changes()).toEqual([])
  expect(removed.changes().map(({ entity }) => entity)).not.toContain(
    'deposits',
  )
})
