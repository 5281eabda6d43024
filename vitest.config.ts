import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages,services}/*/test/**/*.test.ts'],
    // The API tests hash real passwords and start real servers.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
