import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { newDatabase, queryPostgres, serve } from '../support/databases'
import { outcome } from '../support/http'
import { foundMess, wholeLog } from '../support/mess'
import { runCli, spawnServer } from '../support/process'
import { relayTo } from '../support/relay'
import { eventually } from '../support/world'

/** It is in the audit event, which is written after the deposit's row. */
const COMMAND = 'deposits.add'

it.each([
  ['in mid-write', 0, (packet) => packet.indexOf(COMMAND)],
  [
    'with the commit on its way',
    1,
    (packet) => (packet.includes(COMMAND) ? packet.length : -1),
  ],
])(
  'a connection lost %s is a 503, no half write, and no restart',
  async (_when, stored, cutAt) => {
    const { databaseUrl } = await newDatabase()
    const relay = await relayTo(databaseUrl)
    const server = await spawnServer({ databaseUrl: relay.url })
    const { house, manager } = await foundMess(server.url)
    const before = await house.balances()
    const deposit = house.deposit()
    const key = randomUUID()
    const save = () =>
      outcome(manager.send('POST', `${house.month}/deposits`, deposit, { key }))

    relay.cutAt = cutAt
    expect(await save()).toBe('503 database_unavailable')
    expect(await outcome(manager.send('GET', house.path))).toBe(
      '503 database_unavailable',
    )
    expect(await outcome(manager.send('GET', '/health'))).toBe(
      '503 database_unavailable',
    )
    const written = `select (select count(*) from deposits)::int as deposits,
    (select max(seq) from changes) as log, (select seq from heads) as head`
    const seq = before.seq + stored
    await eventually(async () =>
      expect(await queryPostgres(databaseUrl, written)).toEqual([
        { deposits: stored, log: seq, head: seq },
      ]),
    )

    relay.mend()
    await eventually(async () => expect((await house.balances()).seq).toBe(seq))
    expect(await save()).toBe('ok')
    expect(await wholeLog(manager, house.path, before.seq)).toHaveLength(1)
    expect(server.output()).not.toContain(new URL(databaseUrl).password)
  },
)

it('a database that cannot be reached at the start is one line, without its password', async () => {
  const { databaseUrl } = await newDatabase()
  const url = new URL(databaseUrl)
  url.password = 'a-wrong-password'
  const { failed, err } = await runCli({ databaseUrl: url.href })
  expect(failed).toBe(true)
  expect(err).toMatch(/^Cannot use PostgreSQL \(DATABASE_URL\): [^\n]+$/)
  expect(err).not.toContain(url.password)
})

it('a database from a newer release is refused', async () => {
  const database = await newDatabase()
  await (await serve(database)).close()
  await queryPostgres(
    database.databaseUrl,
    "insert into kysely_migration values ('999-later', '2999-01-01')",
  )
  await expect(serve(database)).rejects.toThrow('newer Meal Manager')
})
