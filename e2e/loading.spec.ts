import { expect, test } from '@playwright/test'
import { button, createHouse, field, openTab } from './support/steps'

// As on plain HTTP, where only the network has the app's files.
test.use({ serviceWorkers: 'block' })

const LATER = '**/laterParts-*.js'
const UNREACHABLE = /The server cannot be reached/

test('Sign-in needs none of the later script, and under 360 kB', async ({
  page,
}) => {
  await page.route(LATER, (route) => route.abort())
  await page.goto('/')
  await expect(field(page, 'Email')).toBeVisible()
  const bytes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .reduce((sum, file) => sum + file.encodedBodySize, 0),
  )
  expect(bytes).toBeGreaterThan(0)
  expect(bytes).toBeLessThan(360_000)
})

test('screens and sheets that were never opened work with no network', async ({
  page,
  context,
}) => {
  await createHouse(page)
  const later = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('laterParts'),
  )
  await page.reload()
  await later
  await context.setOffline(true)
  await openTab(page, 'Bazar')
  await button(page, 'Add receipt').first().click()
  await expect(field(page, 'Total')).toBeVisible()
})

test('a sheet or screen that cannot be fetched says so, and can be tried again', async ({
  page,
}) => {
  await createHouse(page)
  await page.route(LATER, (route) => route.abort())
  await page.reload()
  await button(page, 'Add bazar').click()
  await expect(page.getByText(UNREACHABLE)).toBeVisible()
  await expect(page.getByText(UNREACHABLE)).toBeHidden()

  await openTab(page, 'Meals')
  await expect(page.getByText(UNREACHABLE)).toBeVisible()
  await page.unroute(LATER)
  await button(page, 'Try again').click()
  await expect(page.getByTestId('meal-grid')).toBeVisible()
  await expect(page.getByRole('dialog')).toHaveCount(0)
})

test('trying again starts the new release once the old one is gone', async ({
  page,
}) => {
  await createHouse(page)
  await page.route(LATER, (route) => route.fulfill({ status: 404 }))
  await page.reload()
  await openTab(page, 'Meals')
  await page.route('/app', (route) =>
    route.fulfill({ body: '<script src="/index-next.js"></script>' }),
  )
  const restarted = page.waitForEvent('load')
  await button(page, 'Try again').click()
  await restarted
  await expect(page.getByTestId('house-id')).toBeVisible()
})
