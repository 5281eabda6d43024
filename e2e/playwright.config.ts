import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer, type AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { defineConfig } from '@playwright/test'
import { findChromium } from '../scripts/lib/chromium.js'

const freePort = async (): Promise<string> => {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return String(port)
}

const temporaryFolder = (): string => {
  const folder = mkdtempSync(join(tmpdir(), 'meal-manager-e2e-'))
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }))
  return folder
}

// Each worker loads this file again, and inherits what the first load chose.
const port = (process.env.E2E_PORT ??= await freePort())
const dataDir = (process.env.E2E_DATA_DIR ??= temporaryFolder())
const baseURL = `http://127.0.0.1:${port}`

export default defineConfig({
  testMatch: '*.spec.ts',
  forbidOnly: !!process.env.CI,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node ../dist/cli.js',
    url: `${baseURL}/health`,
    env: {
      HOST: '127.0.0.1',
      PORT: port,
      DATA_DIR: dataDir,
      // The caller's own settings stay out of the tests.
      DATABASE_URL: '',
      PUBLIC_URL: '',
      SMTP_URL: '',
      GOOGLE_CLIENT_IDS: '',
    },
  },
})
