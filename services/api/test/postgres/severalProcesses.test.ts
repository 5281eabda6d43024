import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { times } from '../support/chance'
import { newDatabase, queryPostgres } from '../support/databases'
import { caller, outcome } from '../support/http'
import { foundMess, wholeLog } from '../support/mess'
import { spawnServer } from '../support/process'
import { listenAt } from '../support/socket'
import { HOUSE, eventually, openHouse } from '../support/world'

/** Two processes that start together on an empty database. */
const setUp = async () => {
  const database = await newDatabase()
  const [a, b] = await Promise.all(times(2, () => spawnServer(database)))
  const mess = await foundMess(a.url)
  const { house, member, at } = mess
  const pay = (server, deposit = house.deposit(), options = {}) =>
    at(server.url).must('POST', `${house.month}/deposits`, deposit, options)
  const dropListeners = async () => {
    const dropped = await queryPostgres(
      database.databaseUrl,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and query in ('listen meal_manager', 'select')`,
    )
    expect(dropped).toHaveLength(2)
  }
  const room = await listenAt(b.url, member.token, house.id)
  return { ...mess, a, b, pay, room, dropListeners }
}

it('writes through both make one log, which a socket on either hears in order', async () => {
  const { a, b, house, manager, member, at, pay, room } = await setUp()
  const other = await openHouse({ manager, member })
  const { seq } = await house.balances()
  await Promise.all(
    times(60, async (i) => {
      // Each write goes to both at once, as a retry through a balancer may.
      const args = [house.deposit({ amount: 100 }), { key: randomUUID() }]
      const elsewhere = at([a, b][i % 2].url)
      const [first, second] = await Promise.all([
        pay(a, ...args),
        pay(b, ...args),
        elsewhere.must('POST', `${other.month}/deposits`, other.deposit()),
      ])
      expect(second).toEqual(first)
    }),
  )
  const log = await wholeLog(manager, house.path, seq)
  expect(log).toHaveLength(60)
  await eventually(() => expect(room.changes()).toMatchObject(log))
  for (const { url } of [a, b]) {
    expect((await at(url).get(`${house.month}/balances`)).houseBalance).toBe(
      6000,
    )
  }
})

it('a house that is created through both under one key is one house', async () => {
  const { a, b, at } = await setUp()
  for (const key of times(10, () => randomUUID())) {
    const [first, second] = await Promise.all(
      [a, b].map(({ url }) => at(url).must('POST', '/houses', HOUSE, { key })),
    )
    expect(second).toEqual(first)
  }
  expect(await at(b.url).get('/houses')).toHaveLength(11)
})

describe.each([
  ['while LISTEN is up', false],
  ['after LISTEN has dropped', true],
])('%s', (_when, drops) => {
  const ready = async () => {
    const mess = await setUp()
    if (drops) await mess.dropListeners()
    return mess
  }

  it('a change crosses to the other process', async () => {
    const { a, pay, room } = await ready()
    const { change } = await pay(a)
    await eventually(() => expect(room.changes()).toMatchObject([change]))
    const next = (await pay(a)).change
    await eventually(() => expect(room.changes()).toMatchObject([change, next]))
  })

  it('a removal closes the socket there before it hears any more', async () => {
    const { b, house, manager, member, pay, room } = await ready()
    await manager.must('DELETE', `${house.path}/members/${house.memberId}`)
    await pay(b)
    await eventually(() => expect(room.isClosed()).toBe(true))
    expect(room.changes()).toEqual([])
    expect(
      await outcome(caller(b.url, member.token).send('GET', house.month)),
    ).toBe('404 house_not_found')
  })

  it('signing out closes the socket there', async () => {
    const { member, room } = await ready()
    await member.must('POST', '/auth/logout')
    await eventually(() => expect(room.isClosed()).toBe(true))
    expect(room.messages.at(-1)).toMatchObject({ code: 'unauthenticated' })
  })
})
