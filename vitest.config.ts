import { defineConfig } from 'vitest/config'

const API = 'services/api/test'

export default defineConfig({
  test: {
    // The API tests hash real passwords and start real servers.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    globalSetup: `${API}/support/buildOnce.ts`,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,services}/*/test/**/*.test.ts'],
          exclude: [`${API}/postgres/**`],
          env: { TEST_POSTGRES_URL: '' },
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [`${API}/*.test.ts`, `${API}/postgres/*.test.ts`],
        },
      },
    ],
  },
})
