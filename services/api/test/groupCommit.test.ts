import { randomUUID } from 'node:crypto'
import { expect, it, onTestFinished, vi } from 'vitest'
import { checkedCall } from '@mess/shared/commands/registry'
import { openStore } from '../src/db/open'
import { runCommand } from '../src/services/commands'
import { createServices } from '../src/services/services'
import { newDatabase, serve } from './support/databases'
import { foundMess } from './support/mess'
import { openHouse } from './support/world'

/** Two houses, and a way to make writes that are sure to share a transaction. */
const setUp = async () => {
  const database = await newDatabase({ lasting: true })
  const server = await serve(database)
  const { house, manager, member } = await foundMess(server.url)
  const other = await openHouse({ manager, member })
  await server.close()

  const store = await openStore(database)
  onTestFinished(() => store.close())
  const services = createServices(store)
  const transactions = vi.spyOn(store.db, 'connection')
  const make = (name, input, options = {}) => {
    const { by = manager, key = randomUUID(), where = house } = options
    const call = { name, input: { monthId: house.currentMonthId, ...input } }
    return runCommand(services, { ...by, key }, where.id, checkedCall(call))
  }
  const stored = () =>
    store.db.selectFrom('deposits').select(['amount', 'version']).execute()
  return { house, other, manager, member, services, transactions, make, stored }
}

const outcomes = async (writes) =>
  (await Promise.allSettled(writes)).map(
    ({ value, reason }) => value?.seq ?? reason.problem?.code ?? 'fault',
  )

it('writes that arrive together share a transaction, each building on the last', async () => {
  const { house, other, member, transactions, make, stored } = await setUp()
  const deposit = house.deposit()
  const { id } = deposit
  const key = randomUUID()
  expect(
    await outcomes([
      make('deposits.add', deposit, { key }),
      make('deposits.add', deposit, { key }),
      make('deposits.add', other.deposit(), { key, where: other }),
      make('deposits.add', deposit),
      make('deposits.edit', { id, baseVersion: 1, amount: 450 }),
      make('deposits.edit', { id, baseVersion: 1, amount: 999 }),
      make('deposits.delete', { id }, { where: other }),
      make('bazar.add', house.receipt(), { by: member }),
      make('members.edit', { id: house.memberId, permissions: ['bazarEntry'] }),
      make('bazar.add', house.receipt(), { by: member }),
      make('bazar.add', other.receipt(), { where: other }),
    ]),
  ).toEqual([
    ...[3, 3, 'key_reused', 'duplicate_id', 4, 'stale_version'],
    ...['entry_not_found', 'forbidden', 5, 6, 3],
  ])
  expect(transactions).toHaveBeenCalledTimes(1)
  expect(await stored()).toEqual([{ amount: expect.anything(), version: 2 }])
  expect(Number((await stored())[0].amount)).toBe(450)
})

it('a write that faults fails alone', async () => {
  const { house, manager, services, make, stored } = await setUp()
  const faulty = {
    ...manager,
    key: randomUUID(),
    houseId: house.id,
    isShareable: true,
    decide: () => Promise.reject(new TypeError('A bug in one command')),
  }
  expect(
    await outcomes([
      make('deposits.add', house.deposit()),
      services.writer.make(faulty),
      make('deposits.add', house.deposit()),
    ]),
  ).toEqual([3, 'fault', 4])
  expect(await stored()).toHaveLength(2)
})
