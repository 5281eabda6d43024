import { expect, type Page } from '@playwright/test'
import { goOffline, goOnline, newMess, shown, signIn } from './support/mess'
import { test } from './support/phones'
import {
  addDeposit,
  addReceipt,
  button,
  field,
  openScreen,
  openTab,
  save,
  syncBadge,
} from './support/steps'

const fillStorage = (page: Page) =>
  page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('cache|')) localStorage.removeItem(key)
    }
    let count = 0
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        for (;;) localStorage.setItem(`~${count++}`, 'x'.repeat(size))
      } catch {
        // That size no longer fits.
      }
    }
  })

test('three taps on Save make one deposit and one audit event', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await openTab(page, 'Money')
  await button(page, 'Add deposit').first().click()
  await field(page, 'Amount').fill('500')
  await page.getByRole('radio', { name: 'Babu' }).click()
  await button(page, 'Save').evaluate(async (control: HTMLElement) => {
    control.click()
    control.click()
    await new Promise((resolve) => setTimeout(resolve))
    control.click()
  })
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(syncBadge(page)).toHaveCount(0)
  expect(await mess.amounts('deposits')).toEqual([500])
  expect(await mess.events('deposits')).toHaveLength(1)
})

test('receipts of 120, 120 and 260 outlive a restart with no network', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await goOffline(page)
  await addReceipt(page, '120')
  await button(page, 'Add receipt').first().click()
  await field(page, 'Total').fill('120')
  await button(page, 'Save').click()
  await button(page, 'Save anyway').click()
  await addReceipt(page, '260')
  await page.reload()
  await expect(shown(page, '3 pending sync')).toBeVisible()
  await goOnline(page)
  await expect(shown(page, '−৳500.00')).toBeVisible()
  expect(await mess.amounts('bazar')).toEqual([120, 120, 260])
})

test('a deposit whose reply was lost is a success, though the month has closed', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  // Nor may the socket or a catch-up tell the phone that it arrived.
  await page.routeWebSocket('**/ws', () => {})
  await mess.asha.open(page)
  await page.route('**/changes?*', (route) => route.abort())
  await page.route('**/months/*/deposits', async (route) => {
    await route.fetch()
    await route.abort()
  })
  await addDeposit(page, 'Babu', '700')
  await expect.poll(() => mess.amounts('deposits')).toEqual([700])
  await mess.closeMonth()
  await expect(shown(page, '1 pending sync')).toBeVisible()
  const retry = page.waitForResponse('**/months/*/deposits')
  await page.route('**/months/*/deposits', (route) => route.continue())
  expect((await retry).ok()).toBe(true)
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await openTab(page, 'Dashboard')
  await expect(syncBadge(page)).toHaveCount(0)
  // With its socket silent, the phone hears of the new month when it next starts.
  await page.reload()
  await expect(shown(page, 'April 2025')).toBeVisible()
  await expect(button(page, 'Review')).toHaveCount(0)
  expect(await mess.events('deposits')).toHaveLength(1)
})

test('unsent entries wait for their author while another account uses the phone', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await page.route('**/months/*/bazar', (route) => route.abort())
  await addReceipt(page, '260')
  await openScreen(page, 'Settings')
  await button(page, 'Sign out').click()
  await expect(shown(page, /1 entry has not reached/)).toBeVisible()
  await button(page, 'Sign out anyway').click()
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/cache\||session/)
  await page.unrouteAll()

  await signIn(page, mess.babu)
  await button(page, /^Flat 3B/).click()
  await expect(page.getByTestId('my-balance')).toBeVisible()
  await expect(page.getByText(/260|pending sync/)).toHaveCount(0)
  await openScreen(page, 'Settings')
  await button(page, 'Sign out').click()
  expect(await mess.amounts('bazar')).toEqual([])

  await signIn(page, mess.asha)
  await expect.poll(() => mess.amounts('bazar')).toEqual([260])
  expect(await mess.events('bazar')).toMatchObject([{ memberId: mess.asha.id }])
})

test("an ended session's figures leave the phone when someone else signs in", async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await page.evaluate(() =>
    fetch('/auth/logout', {
      method: 'POST',
      headers: {
        authorization: `Bearer ${JSON.parse(localStorage.session).session.token}`,
      },
    }).then(() => {}),
  )
  const owners = () =>
    page.evaluate(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('cache|'))
        .join(),
    )
  await expect(shown(page, /Your session has ended/)).toBeVisible()
  await expect.poll(owners).toContain(mess.asha.session.user.id)
  await signIn(page, mess.babu)
  await expect(button(page, /^Flat 3B/)).toBeVisible()
  expect(await owners()).not.toContain(mess.asha.session.user.id)
})

test('two tabs share one outbox, and each entry is sent once', async ({
  page,
  context,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await goOffline(page)
  const other = await context.newPage()
  await other.goto('/')
  await addReceipt(page, '110')
  await addReceipt(other, '130')
  for (const tab of [page, other]) {
    await expect(shown(tab, '2 pending sync')).toBeVisible()
    await expect(shown(tab, '৳240.00')).toBeVisible()
  }
  await goOnline(page)
  await expect(syncBadge(other)).toHaveCount(0)
  expect(await mess.amounts('bazar')).toEqual([110, 130])
  expect(await mess.events('bazar')).toHaveLength(2)
})

test('signing out, and in as someone else, carries to the other tab', async ({
  page,
  context,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  const other = await context.newPage()
  await other.goto('/')
  await expect(other.getByTestId('my-balance')).toBeVisible()
  // The other tab has to learn it from this one, not from a 401.
  await page.route('**/auth/logout', (route) => route.abort())
  await openScreen(page, 'Settings')
  await button(page, 'Sign out').click()
  await expect(field(other, 'Email')).toBeVisible()
  await signIn(page, mess.babu)
  await expect(shown(other, mess.babu.email)).toBeVisible()
})

test('with full storage a save fails aloud, keeps the form, and works once there is room', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await goOffline(page)
  await openTab(page, 'Meals')
  await fillStorage(page)
  await page.getByRole('button', { name: 'Asha, Lunch, Mon, Mar 31:' }).click()
  await expect(shown(page, /storage is full/)).toBeVisible()
  await expect(page.getByTestId('month-total')).toHaveText('0')

  await goOnline(page)
  await page.reload()
  await openTab(page, 'Bazar')
  await button(page, 'Add receipt').first().click()
  await field(page, 'Total').fill('260')
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toContainText(/storage is full/)
  await expect(page.getByText(/৳260\.00|pending sync/i)).toHaveCount(0)
  expect(await mess.amounts('bazar')).toEqual([])
  await page.evaluate(() => localStorage.removeItem('~0'))
  await save(page)
  await expect.poll(() => mess.amounts('bazar')).toEqual([260])
})

test('full storage lets one sign in and read, and says what it costs', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await page.goto('/')
  await fillStorage(page)
  await signIn(page, mess.asha)
  await expect(shown(page, /signed in only until/)).toBeVisible()
  await button(page, /^Flat 3B/).click()
  await expect(page.getByTestId('my-balance')).toBeVisible()
})

test('a stored session that cannot be read leads to Sign-in', async ({
  page,
}) => {
  await page.addInitScript(() => localStorage.setItem('session', '{"serv'))
  await page.goto('/')
  await expect(field(page, 'Email')).toBeVisible()
})
