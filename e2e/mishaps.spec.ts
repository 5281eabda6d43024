import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'
import { newMess } from './support/mess'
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
  syncBadge,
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
  await expect(syncBadge(page)).toHaveCount(0)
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
  await expect(syncBadge(page)).toHaveCount(0)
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

test('three bills of 100.00 among three people are 100.00 each', async ({
  page,
  baseURL,
}) => {
  const { asha, monthId } = await newMess(baseURL)
  await asha.make('POST', '/members', { id: randomUUID(), displayName: 'Rafi' })
  for (const name of ['Gas', 'Water', 'Power']) {
    await asha.make('POST', `/months/${monthId}/utilities`, {
      id: randomUUID(),
      date: `${monthId}-01`,
      name,
      amount: 10000,
    })
  }
  await asha.open(page)
  await openScreen(page, 'Balances')
  for (const name of ['Asha', 'Babu', 'Rafi']) {
    await expect(page.getByTestId(`balance-${name}`)).toContainText(
      /Owes\s*৳100\.00/,
    )
  }
})

test('a downloaded CSV keeps Bangla, items as text and a debt as a number', async ({
  page,
  baseURL,
}) => {
  const { asha, babu, monthId } = await newMess(baseURL)
  const date = `${monthId}-01`
  const items = ['=1+1', 'চাল, ডাল', '<b>rice</b>'].map((name) => ({ name }))
  await asha.make('POST', `/months/${monthId}/bazar`, {
    id: randomUUID(),
    date,
    shopperId: asha.id,
    amount: 30000,
    items,
  })
  await asha.make('POST', `/months/${monthId}/deposits`, {
    id: randomUUID(),
    date,
    memberId: babu.id,
    amount: 20000,
    kind: 'refund',
  })
  await asha.open(page)
  await openScreen(page, 'Balances')
  const download = page.waitForEvent('download')
  await button(page, /^Download CSV/).click()
  const csv = await readFile(await (await download).path(), 'utf8')
  expect(csv).toMatch(/^\uFEFF/)
  expect(csv).toContain(`,'=1+1,,"চাল, ডাল",,<b>rice</b>,`)
  expect(csv).toMatch(/^Babu,.*,-200\b/m)
})
