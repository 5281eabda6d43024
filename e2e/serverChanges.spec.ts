import { appendFileSync, cpSync, readdirSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { expect } from '@playwright/test'
import { writeServiceWorker } from '../scripts/lib/serviceWorker.js'
import {
  goOffline,
  newMess,
  shown,
  signIn,
  storedForOffline,
} from './support/mess'
import { test } from './support/ownServer'
import {
  addDeposit,
  addReceipt,
  button,
  field,
  goBack,
  openScreen,
  openTab,
  save,
} from './support/steps'

test.beforeEach(({ server }) => server.start())

test('after one visit the app opens and works with its server gone', async ({
  page,
  server,
}) => {
  const mess = await newMess(server.url)
  await mess.asha.open(page)
  await goOffline(page)
  await server.stop()
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Network.clearBrowserCache')

  await page.goto(`${server.url}/app/Balances`)
  await addDeposit(page, 'Asha', '500')
  await openScreen(page, 'Balances')
  await expect(page.getByTestId('balance-Asha')).toContainText('৳500.00')

  const files = readdirSync(server.web, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(server.web, name)).isFile())
    .filter((name) => !/^(sw\.js|metadata\.json)$|\.(br|gz|map)$/.test(name))
  const missing = await page.evaluate(async (names) => {
    const replies = await Promise.allSettled(
      names.map((name) => fetch(`/${name}`)),
    )
    return names.filter((_, i) => replies[i]?.status === 'rejected')
  }, files)
  expect(files.join()).toMatch(/\.ttf/)
  expect(missing).toEqual([])
  const fonts = await page.evaluate(() =>
    [...document.fonts].map(({ status }) => status),
  )
  expect(fonts).toContain('loaded')
  expect(fonts).not.toContain('error')
})

test('the stored app stands in for no address of the API, and can be installed', async ({
  page,
  server,
}) => {
  await page.goto(server.url)
  await storedForOffline(page)
  const devtools = await page.context().newCDPSession(page)
  const { errors, data = '' } = await devtools.send('Page.getAppManifest')
  expect(errors).toEqual([])
  const { icons } = JSON.parse(data)
  expect(icons).toHaveLength(2)
  for (const { src } of icons)
    await expect(await page.request.get(server.url + src)).toBeOK()
  for (const path of ['/openapi.json', '/houses', '/apple']) {
    const reply = await page.goto(server.url + path)
    expect(reply?.headers()['content-type']).toContain('json')
  }
})

test('a new release waits for a half-typed form, and takes over the outbox', async ({
  page,
  server,
}) => {
  const mess = await newMess(server.url)
  await mess.asha.open(page)
  await storedForOffline(page)
  await page.route('**/months/*/bazar', (route) => route.abort())
  await addReceipt(page, '110')
  await button(page, 'Add receipt').first().click()
  await field(page, 'Total').fill('13')

  appendFileSync(join(server.web, 'index.html'), '<i id="next-release"></i>')
  await writeServiceWorker(server.web)
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.oncontrollerchange = () => resolve(null)
        document.dispatchEvent(new Event('visibilitychange'))
      }),
  )
  await expect(field(page, 'Total')).toHaveValue('13')
  await field(page, 'Total').fill('130')
  await save(page)
  await expect(page.locator('#next-release')).toHaveCount(0)

  await page.reload()
  await expect(page.locator('#next-release')).toHaveCount(1)
  await expect(shown(page, '2 pending sync')).toBeVisible()
  await page.unrouteAll()
  await expect.poll(() => mess.amounts('bazar')).toEqual([110, 130])
})

test('an account that a backup lacks finds its unsent entry after signing up again', async ({
  page,
  server,
}) => {
  await server.stop()
  const backup = `${server.data}-backup`
  cpSync(server.data, backup, { recursive: true })
  await server.start()
  const mess = await newMess(server.url)
  await mess.asha.open(page)
  await server.stop()
  await addReceipt(page, '222')
  rmSync(server.data, { recursive: true })
  cpSync(backup, server.data, { recursive: true })
  await server.start()

  await page.getByRole('radio', { name: "I'm new" }).click({ timeout: 45_000 })
  await field(page, 'Your name').fill('Asha')
  await field(page, 'Email').fill(mess.asha.email)
  await page.getByLabel('Password', { exact: true }).fill('rice and dal')
  await button(page, 'Create account').click()
  await expect(page.getByTestId('refused')).toContainText('222.00')
})

for (const when of ['before', 'after']) {
  test(`after a restored backup a phone that signed in ${when} it says what was dropped`, async ({
    page,
    server,
  }) => {
    const mess = await newMess(server.url)
    await mess.addReceipt(40000)
    if (when === 'before') await mess.asha.open(page)
    await server.stop()
    const backup = `${server.data}-backup`
    cpSync(server.data, backup, { recursive: true })
    await server.start()

    if (when === 'after') await mess.asha.open(page)
    await addDeposit(page, 'Babu', '900')
    await openTab(page, 'Meals')
    await page
      .getByRole('button', { name: 'Asha, Lunch, Mon, Mar 31:' })
      .click()
    await expect.poll(() => mess.events('meals')).toHaveLength(1)
    await page.waitForFunction(
      () => !Object.keys(localStorage).some((key) => key.startsWith('outbox|')),
    )
    await server.stop()
    await addReceipt(page, '75')
    rmSync(server.data, { recursive: true })
    cpSync(backup, server.data, { recursive: true })
    await server.start()

    if (when === 'after') {
      await expect(field(page, 'Email')).toBeVisible({ timeout: 45_000 })
      await signIn(page, mess.asha)
    }
    await openTab(page, 'Dashboard')
    await expect(button(page, 'Review')).toBeVisible({ timeout: 45_000 })
    await expect.poll(() => mess.amounts('bazar')).toEqual([75, 400])
    await page.reload()
    await button(page, 'Review').click()
    const dropped = page.getByTestId('dropped')
    await expect(dropped).toContainText(/Deposit৳900\.00Babu/)
    await expect(dropped).toContainText('Asha · Mon, Mar 31 · Lunch: 0.5')
    await expect(dropped).not.toContainText(/75\.00|400\.00/)
    await button(page, 'Dismiss').click()
    await goBack(page)
    await expect(button(page, 'Review')).toHaveCount(0)
    await expect(shown(page, '−৳475.00')).toBeVisible()
  })
}
