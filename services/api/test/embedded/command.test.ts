import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import manifest from '../../../../package.json'
import { serveForTest, temporaryFolder } from '../support/databases'
import { runCli } from '../support/process'

const oneLine = (text) => ({
  failed: true,
  out: '',
  err: expect.stringMatching(new RegExp(`^[^\\n]*${text}[^\\n]*$`)),
})

it('prints its help and its version', async () => {
  expect((await runCli({}, '--help')).out).toMatch(/^Usage: meal-manager/)
  expect((await runCli({}, '--version')).out).toBe(manifest.version)
})

it('names a port or a data folder that another server holds', async () => {
  const dataDir = temporaryFolder()
  const { port } = new URL((await serveForTest({ dataDir })).url)
  expect(await runCli({ dataDir })).toEqual(oneLine('Another server'))
  expect(
    await runCli({ dataDir: temporaryFolder(), env: { PORT: port } }),
  ).toEqual(oneLine(`Port ${port} is already in use`))
})

it('names a data folder that it cannot write to', async () => {
  const file = join(temporaryFolder(), 'a file')
  writeFileSync(file, '')
  expect(await runCli({ dataDir: join(file, 'data') })).toEqual(
    oneLine('Cannot use the data folder .*a file'),
  )
})

it.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'meals.example.com'],
  ['DATABASE_URL', 'meals.db'],
  ['SMTP_URL', 'mail.example.com'],
  ['TRUST_PROXY', 'true'],
  ['GOOGLE_CLIENT_IDS', 'phone:1'],
])('names a wrong %s', async (name, value) => {
  const options = { dataDir: temporaryFolder(), env: { [name]: value } }
  expect(await runCli(options)).toEqual(oneLine(`${name} must`))
})

it.each([['--lna'], ['bakup']])('points %s to the help', async (word) => {
  expect(await runCli({ dataDir: temporaryFolder() }, word)).toEqual(
    oneLine('See --help'),
  )
})
