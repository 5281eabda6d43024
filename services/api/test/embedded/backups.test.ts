import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { serve, serveForTest, temporaryFolder } from '../support/databases'
import { foundMess } from '../support/mess'
import { runCli, spawnServer } from '../support/process'

const backupsIn = (dataDir) => readdirSync(join(dataDir, 'backups')).sort()

const fromNewerRelease = (file) =>
  new Sqlite(file)
    .exec("insert into kysely_migration values ('999-later', '2999-01-01')")
    .close()

it('keeps one copy a day, and the last seven of them', async () => {
  const dataDir = temporaryFolder()
  onTestFinished(() => vi.useRealTimers())
  for (const [hour, day] of [1, 2, 3, 4, 5, 6, 7, 8, 9, 9].entries()) {
    vi.setSystemTime(`2030-03-0${day}T0${hour}:00:00Z`)
    await (await serve({ dataDir })).close()
  }
  expect(backupsIn(dataDir).map((name) => name.slice(0, 16))).toEqual(
    [3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2030-03-0${day}`),
  )
})

it('backs up beside a running server, and restores once it has stopped', async () => {
  const dataDir = temporaryFolder()
  const file = join(temporaryFolder(), 'my backup.sqlite')
  const server = await serveForTest({ dataDir })
  const { house, manager, at } = await foundMess(server.url)
  const pay = (amount) =>
    manager.must('POST', `${house.month}/deposits`, house.deposit({ amount }))
  await pay(100)
  expect(await runCli({ dataDir }, 'backup', file)).toMatchObject({
    out: `Backed up to ${file}`,
  })
  expect(statSync(file).mode & 0o077).toBe(0)
  const { change } = await pay(20)
  expect((await runCli({ dataDir }, 'backup', file)).err).toMatch(/exists/)
  expect((await runCli({ dataDir }, 'restore', file)).err).toMatch(/Stop it/)
  await server.close()

  const balanceAfterRestoring = async (backup) => {
    expect((await runCli({ dataDir }, 'restore', backup)).failed).toBe(false)
    const { url, close } = await serveForTest({ dataDir })
    const { houseBalance } = await at(url).get(`${house.month}/balances`)
    const { diverged } = await at(url).get(
      `${house.path}/changes?since=${change.seq}&mark=${change.mark}`,
    )
    await close()
    return { houseBalance, diverged }
  }
  expect(await balanceAfterRestoring(file)).toEqual({
    houseBalance: 100,
    diverged: true,
  })
  const replaced = backupsIn(dataDir).find((n) => /^before-restore/.test(n))
  expect(
    await balanceAfterRestoring(join(dataDir, 'backups', replaced)),
  ).toEqual({ houseBalance: 120, diverged: false })
})

it('what a restore replaces after a crash is kept whole, in one file', async () => {
  const dataDir = temporaryFolder()
  const file = join(temporaryFolder(), 'empty.sqlite')
  const server = await spawnServer({ dataDir })
  await runCli({ dataDir }, 'backup', file)
  await foundMess(server.url)
  await server.kill()
  await runCli({ dataDir }, 'restore', file)

  const kept = backupsIn(dataDir).filter((name) => /^before-restore/.test(name))
  expect(kept).toHaveLength(1)
  const copy = new Sqlite(join(dataDir, 'backups', kept[0]))
  expect(copy.prepare('select count(*) from heads').pluck().get()).toBe(1)
  copy.close()
})

describe('leaves the database as it is', () => {
  const stopped = async () => {
    const dataDir = temporaryFolder()
    await (await serve({ dataDir })).close()
    return { dataDir, live: join(dataDir, 'mess.sqlite') }
  }

  it('when a newer release wrote it', async () => {
    const { dataDir, live } = await stopped()
    fromNewerRelease(live)
    const before = readFileSync(live)
    expect(await runCli({ dataDir })).toEqual({
      failed: true,
      out: '',
      err: expect.stringMatching(/^[^\n]*newer Meal Manager[^\n]*$/),
    })
    expect(readFileSync(live).equals(before)).toBe(true)
  })

  it.each([
    ['text', (file) => writeFileSync(file, 'name,amount'.repeat(99)), /not a/],
    ['empty', (file) => writeFileSync(file, ''), /not a Meal Manager backup/],
    [
      'cut short',
      (file) => writeFileSync(file, readFileSync(file).subarray(0, 50_000)),
      /malformed|damaged/,
    ],
    ['from a newer release', fromNewerRelease, /newer Meal Manager/],
  ])('when the backup is %s', async (_kind, spoil, reason) => {
    const { dataDir, live } = await stopped()
    const file = join(dataDir, 'backups', backupsIn(dataDir)[0])
    spoil(file)
    const before = readFileSync(live)
    const { failed, err } = await runCli({ dataDir }, 'restore', file)
    expect(failed).toBe(true)
    expect(err).toMatch(/^Nothing was restored: [^\n]+$/)
    expect(err).toMatch(reason)
    expect(readFileSync(live).equals(before)).toBe(true)
  })
})
