import { readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import Sqlite from 'better-sqlite3'
import { expect, it } from 'vitest'
import stored from '../fixtures/database-1.json'
import { serveForTest, temporaryFolder } from '../support/databases'
import { PASSWORD, caller } from '../support/http'
import { wholeLog } from '../support/mess'

// A database of format 1 with a row in every house table, and the figures that
// its release gave. Neither file is ever made again.
const DATABASE = new URL('../fixtures/database-1.sqlite.gz', import.meta.url)

it('a database of format 1 opens whole, after a copy of it is kept', async () => {
  const dataDir = temporaryFolder()
  writeFileSync(
    join(dataDir, 'mess.sqlite'),
    gunzipSync(readFileSync(DATABASE)),
  )
  const { url } = await serveForTest({ dataDir })
  const { token, user } = await caller(url).must('POST', '/auth/login', {
    email: 'mitu@example.com',
    password: PASSWORD,
  })
  expect(user).toMatchObject({ email: 'mitu@example.com', displayName: 'Mitu' })
  const api = caller(url, token)
  const path = `/houses/${stored.houseId}`

  for (const [monthId, figures] of Object.entries(stored.balances)) {
    expect(await api.get(`${path}/months/${monthId}/balances`)).toMatchObject(
      figures,
    )
  }
  expect(await api.get(`${path}/snapshot`)).toMatchObject({
    house: { name: 'মেস ৩বি', code: stored.code },
    notes: [{ text: 'Eggs' }],
    notices: [{ text: 'Pay by the 5th' }],
    requests: [{ permission: 'bazarEntry', status: 'pending' }],
    grants: [{ userId: user.id }],
    ledgers: {
      '2026-12': { bazar: [{ deleted: true }], duties: [{ id: '2026-12-02' }] },
    },
  })
  const log = await wholeLog(api, path)
  expect(log).toHaveLength(stored.balances['2026-12'].seq)

  // A phone that still retries a write of that release gets its first reply.
  const { key, body } = stored.retried
  const deposits = `${path}/months/2026-11/deposits`
  expect((await api.must('POST', deposits, body, { key })).change).toEqual(
    log.find(({ commandId }) => commandId === key),
  )

  const backups = join(dataDir, 'backups')
  const kept = readdirSync(backups).find((n) => n.startsWith('before-upgrade'))
  const copy = new Sqlite(join(backups, kept), { readonly: true })
  expect(copy.prepare('select name from kysely_migration').all()).toEqual([
    { name: '001-first' },
  ])
  copy.close()
})
