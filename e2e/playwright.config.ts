import { join } from 'node:path'
import { defineConfig } from '@playwright/test'

const PORT = '4781'
const baseURL = `http://127.0.0.1:${PORT}`

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
  webServer: {
    command: 'node ../dist/cli.js',
    url: `${baseURL}/health`,
    // Playwright empties test-results before each run.
    env: {
      PORT,
      HOST: '127.0.0.1',
      PUBLIC_URL: '',
      DATABASE_URL: '',
      DATA_DIR: join(import.meta.dirname, 'test-results/data'),
    },
  },
})
