import { test as base, type Page } from '@playwright/test'

/** Adds `second`: another person's phone, in a browser profile of its own. */
export const test = base.extend<{ second: Page }>({
  second: async ({ browser }, provide) => {
    const context = await browser.newContext()
    await provide(await context.newPage())
    await context.close()
  },
})
