import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { onTestFinished } from 'vitest'
import { startServer } from '../../src/server'

/** Set by `npm test -- postgres`, whose throwaway server this is. */
const POSTGRES = process.env.TEST_POSTGRES_URL

export const queryPostgres = async (url, text, values) => {
  const client = new pg.Client(url)
  await client.connect()
  return (await client.query(text, values).finally(() => client.end())).rows
}

export const temporaryFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'meal-manager-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** Store options for an empty database of the kind that this run tests. */
export const newDatabase = async ({ lasting = false } = {}) => {
  if (!POSTGRES) return { dataDir: lasting ? temporaryFolder() : null }
  const url = new URL(POSTGRES)
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`
  await queryPostgres(POSTGRES, `create database ${url.pathname.slice(1)}`)
  return { dataDir: null, databaseUrl: url.href }
}

export const serve = (options) =>
  startServer({ port: 0, host: '127.0.0.1', ...options })

/** A server that stops when its test ends. */
export const serveForTest = async (options) => {
  const server = await serve(options)
  onTestFinished(() => server.close())
  return server
}
