import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import { join } from 'node:path'
import { expect } from '@playwright/test'
import { ROOT } from '../../scripts/lib/run.js'
import { test as base } from './phones'

export interface OwnServer {
  url: string
  /** Copies of the data folder and of the web export, which a test may change. */
  data: string
  web: string
  start(options?: { at: string }): Promise<void>
  stop(): Promise<void>
}

const clockSetTo = (instant: string) => {
  const source = `const shift = ${Date.parse(instant)} - Date.now(), real = Date.now
    globalThis.Date = class extends Date {
      constructor(...given) { super(...(given.length ? given : [real() + shift])) }
      static now() { return real() + shift }
    }`
  return `--import=data:text/javascript,${encodeURIComponent(source)}`
}

/** Adds `server`: one that the test alone uses, so it may stop and restore it. */
export const test = base.extend<{ server: OwnServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  server: async ({}, provide) => {
    // Inside the checkout, where the server finds its native modules.
    mkdirSync(join(ROOT, '.cache'), { recursive: true })
    const folder = mkdtempSync(join(ROOT, '.cache', 'e2e-'))
    cpSync(join(ROOT, 'dist'), folder, { recursive: true })
    const probe = createServer().listen(0, '127.0.0.1')
    await once(probe, 'listening')
    const PORT = String((probe.address() as AddressInfo).port)
    await once(probe.close(), 'close')
    const url = `http://127.0.0.1:${PORT}`
    const data = join(folder, 'data')
    let child: ChildProcess | undefined

    const start: OwnServer['start'] = async (options) => {
      const flags = options ? [clockSetTo(options.at)] : []
      child = spawn(process.execPath, [...flags, 'cli.js'], {
        cwd: folder,
        env: { HOST: '127.0.0.1', PORT, DATA_DIR: data },
        stdio: ['ignore', 'ignore', 'inherit'],
      })
      await expect(() => fetch(`${url}/health`)).toPass({ timeout: 60_000 })
    }
    const stop = async () => {
      if (child?.kill()) await once(child, 'exit')
    }
    await provide({ url, data, web: join(folder, 'web'), start, stop })
    await stop()
    rmSync(folder, { recursive: true, force: true })
  },
})
