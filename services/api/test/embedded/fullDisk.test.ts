import { randomUUID } from 'node:crypto'
import Sqlite from 'better-sqlite3'
import { expect, it, vi } from 'vitest'
import { serveForTest, temporaryFolder } from '../support/databases'
import { outcome } from '../support/http'
import { foundMess, wholeLog } from '../support/mess'

it('a full disk refuses a write whole, keeps reads going, and needs no restart', async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {})
  const pragma = vi.spyOn(Sqlite.prototype, 'pragma')
  const { url } = await serveForTest({ dataDir: temporaryFolder() })
  const [database] = pragma.mock.contexts
  const { house, manager } = await foundMess(url)
  const before = await house.balances()

  // The deposit's row fits in a page that is there, and its audit event does not.
  database.pragma('max_page_count = 1')
  const deposit = house.deposit({ note: 'x'.repeat(3000) })
  const key = randomUUID()
  const save = () =>
    outcome(manager.send('POST', `${house.month}/deposits`, deposit, { key }))
  expect(await save()).toBe('507 database_full')
  expect(logged.mock.calls.join()).toContain('disk is full')
  expect(await house.balances()).toEqual(before)
  expect(database.prepare('select id from deposits').all()).toEqual([])

  database.pragma('max_page_count = 1000000')
  expect(await save()).toBe('ok')
  expect(await wholeLog(manager, house.path, before.seq)).toHaveLength(1)
  expect((await house.balances()).houseBalance).toBe(deposit.amount)
})
