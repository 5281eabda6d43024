import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { expect, it, vi } from 'vitest'
import { seeded, times } from './support/chance'
import { newDatabase } from './support/databases'
import { foundMess, wholeLog } from './support/mess'
import { spawnServer } from './support/process'

const ROUNDS = 50
const CLIENTS = 16

it(`no answered write is lost or doubled in ${ROUNDS} kills under load`, async () => {
  const { below } = seeded(4)
  const database = await newDatabase({ lasting: true })
  let server = await spawnServer(database)
  const { house, at } = await foundMess(server.url)
  const { seq: start } = await house.balances()
  const answered = new Map()
  let cutOff = []
  let interrupted = 0

  /** False if the server died first. */
  const send = async (write) => {
    const reply = await at(server.url)
      .send('POST', `${house.month}/deposits`, write.body, write)
      .catch(() => null)
    if (reply) expect(reply.status).toBe(200)
    if (reply) answered.set(write.key, { ...write, seq: reply.body.seq })
    else cutOff.push(write)
    return reply !== null
  }

  for (let round = 0; round < ROUNDS; round++) {
    const killAt = answered.size + 1 + below(60)
    const client = async () => {
      const next = () => ({
        key: randomUUID(),
        body: house.deposit({ amount: 1 + below(100_000) }),
      })
      while (await send(next())) {
        if (answered.size >= killAt) void server.kill()
      }
    }
    await Promise.all(times(CLIENTS, client))
    await server.kill()
    server = await spawnServer(database)

    // Only writes that had no answer are sent again, as a phone would.
    const unanswered = cutOff
    cutOff = []
    interrupted += unanswered.length
    await Promise.all(unanswered.map(send))
    expect(cutOff).toEqual([])
  }

  const api = at(server.url)
  const writes = [...answered.values()].sort((a, b) => a.seq - b.seq)
  const log = await wholeLog(api, house.path, start)
  expect(log.map(({ commandId, seq }) => [commandId, seq])).toEqual(
    writes.map(({ key, seq }) => [key, seq]),
  )
  const { houseBalance } = await api.get(`${house.month}/balances`)
  expect(houseBalance).toBe(writes.reduce((sum, w) => sum + w.body.amount, 0))
  console.log(
    `${ROUNDS} kills: ${writes.length} writes, ${interrupted} of them cut off and sent again.`,
  )
}, 300_000)

it('SIGTERM lets a request that is under way finish, then exits cleanly', async () => {
  const database = await newDatabase({ lasting: true })
  const server = await spawnServer(database)
  const { house, manager, at } = await foundMess(server.url)
  const slow = request(`${server.url}${house.month}/deposits`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${manager.token}`,
      'idempotency-key': randomUUID(),
      expect: '100-continue',
    },
  })
  await once(slow, 'continue')

  const exited = server.kill('SIGTERM')
  await vi.waitFor(() => expect(fetch(server.url)).rejects.toThrow(), 4000)
  slow.end(JSON.stringify(house.deposit({ amount: 12_345 })))
  const [reply] = await once(slow, 'response')
  expect(await json(reply)).toMatchObject({ change: { entity: 'deposits' } })
  expect(await exited).toBe(0)

  const { url } = await spawnServer(database)
  expect(await at(url).get(`${house.month}/balances`)).toMatchObject({
    houseBalance: 12_345,
  })
})
