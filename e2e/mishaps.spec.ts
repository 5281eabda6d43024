import { expect } from '@playwright/test'
import { test } from './support/phones'
import {
  addReceipt,
  button,
  createHouse,
  field,
  goBack,
  openScreen,
  openTab,
  signUp,
} from './support/steps'

test('an unknown House ID is not found, and a known one is read in any case', async ({
  page,
  second,
}) => {
  await createHouse(page)
  const code = await page.getByTestId('house-id').innerText()
  await signUp(second, 'Babu')
  await button(second, 'Join a house').click()
  await field(second, 'House ID or link').fill('000000')
  await button(second, 'Join').click()
  await expect(second.getByText('House not found')).toBeVisible()
  await field(second, 'House ID or link').fill(` ${code.toLowerCase()} `)
  await button(second, 'Join').click()
  await expect(second.getByTestId('house-id')).toHaveText(code)
})

test('an ambiguous amount gets its cause, and the form keeps it', async ({
  page,
}) => {
  await createHouse(page)
  await button(page, 'Add bazar').click()
  await field(page, 'Total').fill('1.500')
  await button(page, 'Save').click()
  await expect(page.getByText(/decimals or thousands/)).toBeVisible()
  await expect(field(page, 'Total')).toHaveValue('1.500')
})

test('unsent receipts outlive a restart and an ended session', async ({
  page,
}) => {
  const email = await createHouse(page)
  await page.route('**/months/*/bazar', (route) => route.abort())
  for (const total of ['110', '130', '260']) await addReceipt(page, total)
  await page.reload()
  await expect(page.getByText('3 pending sync')).toBeVisible()

  const token = await page.evaluate(
    () => JSON.parse(localStorage.session).session.token,
  )
  await page.request.post('/auth/logout', {
    headers: { authorization: `Bearer ${token}` },
  })
  await expect(page.getByText(/Your session has ended/)).toBeVisible()
  await page.unrouteAll()
  await field(page, 'Email').fill(` ${email.toUpperCase()} `)
  await page.getByLabel('Password', { exact: true }).fill('rice and dal')
  await button(page, 'Sign in').click()
  await expect(page.getByText('−৳500.00')).toBeVisible()
  await expect(page.getByTestId('sync-badge')).toHaveCount(0)
})

test('the app works over plain HTTP under another host name', async ({
  playwright,
  launchOptions,
  contextOptions,
  baseURL,
}) => {
  const browser = await playwright.chromium.launch({
    ...launchOptions,
    args: [
      ...(launchOptions.args ?? []),
      '--host-resolver-rules=MAP flat.test 127.0.0.1',
    ],
  })
  const page = await browser.newPage(contextOptions)
  await createHouse(page, `http://flat.test:${new URL(baseURL).port}/`)
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false)
  await addReceipt(page, '500/-')
  await openTab(page, 'Dashboard')
  await expect(page.getByText('−৳500.00')).toBeVisible()
  await expect(page.getByTestId('sync-badge')).toHaveCount(0)
  await openScreen(page, 'People')
  await expect(page.getByTestId('join-link')).toContainText('http://flat.test')
  await goBack(page)
  await browser.close()
})

test("the browser's Back goes back inside the app, and a reload opens the house", async ({
  page,
}) => {
  await createHouse(page)
  await openScreen(page, 'Balances')
  await expect(page.getByTestId('balance-Asha')).toBeVisible()
  await page.goBack()
  await expect(page.getByTestId('balance-Asha')).toHaveCount(0)
  await openScreen(page, 'People')
  await page.reload()
  await expect(page.getByTestId('my-balance')).toBeVisible()
})
