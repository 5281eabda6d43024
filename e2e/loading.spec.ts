import { expect, test } from '@playwright/test'
import {
  addDeposit,
  button,
  createHouse,
  field,
  openScreen,
  openTab,
  signUp,
} from './support/steps'

// As on plain HTTP, where only the network has the app's files.
test.use({ serviceWorkers: 'block' })

const LATER = '**/laterParts-*.js'
const UNREACHABLE = /The server cannot be reached/

test('Sign-in needs none of the later script, and under 250 kB', async ({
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
  expect(bytes).toBeLessThan(250_000)
})

test('screens and sheets that were never opened work with no network', async ({
  page,
  context,
}) => {
  await createHouse(page)
  await page.reload()
  await expect(page.getByTestId('house-id')).toBeVisible()
  await context.setOffline(true)
  await openTab(page, 'Bazar')
  await button(page, 'Add receipt').first().click()
  await expect(field(page, 'Total')).toBeVisible()
})

test('a sign-up that cannot fetch the rest of the app says so, and goes on once it can', async ({
  page,
}) => {
  await page.route(LATER, (route) => route.abort())
  await signUp(page, 'Asha')
  await expect(page.getByText(UNREACHABLE)).toBeVisible()
  await expect(field(page, 'Your name')).toHaveValue('Asha')

  await page.unroute(LATER)
  await button(page, 'Try again').click()
  await expect(button(page, 'Create a house')).toBeVisible()
  await expect(page.getByText(UNREACHABLE)).toBeHidden()
})

test('trying again starts the new release once the old one is gone', async ({
  page,
}) => {
  await createHouse(page)
  await page.route(LATER, (route) => route.fulfill({ status: 404 }))
  await page.reload()
  await page.route('/app', async (route) => {
    await page.unroute(LATER)
    await route.fulfill({ body: '<script src="/index-next.js"></script>' })
  })
  const restarted = page.waitForEvent('load')
  await button(page, 'Try again').click()
  await restarted
  await expect(page.getByTestId('house-id')).toBeVisible()
})

test.describe('before the app has started', () => {
  const restartSlowly = async (page) => {
    let letThrough
    const held = new Promise((resolve) => (letThrough = resolve))
    await page.route('**/index-*.js', (route) =>
      held.then(() => route.continue()),
    )
    await page.reload({ waitUntil: 'commit' })
    await expect(page.locator('#root')).toBeAttached()
    return letThrough
  }

  test('the last balance shows, though it changed on another tab', async ({
    page,
  }) => {
    await createHouse(page)
    await addDeposit(page, 'Asha', '1,250.50')
    const letThrough = await restartSlowly(page)
    await expect(page.locator('#launch')).toBeVisible()
    await expect(page.locator('#launch')).toHaveText(
      /Flat 3B.*My balance\s+৳1,250\.50\s+Credit/is,
    )
    letThrough()
    await expect(page.getByTestId('my-balance')).toContainText('৳1,250.50')
    await expect(page.locator('#launch')).toHaveCount(0)
  })

  test('nothing shows of someone who has signed out', async ({ page }) => {
    await createHouse(page)
    await page.reload()
    await openScreen(page, 'Settings')
    await button(page, 'Sign out').click()
    await expect(field(page, 'Email')).toBeVisible()
    const letThrough = await restartSlowly(page)
    await expect(page.locator('#launch')).toBeHidden()
    expect(
      await page.evaluate(() => JSON.stringify(localStorage)),
    ).not.toContain('Flat 3B')
    letThrough()
  })
})
