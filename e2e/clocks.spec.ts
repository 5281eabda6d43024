import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'
import { goOffline, goOnline, newMess, shown } from './support/mess'
import { test } from './support/ownServer'
import { addReceipt, button, openScreen, openTab } from './support/steps'

for (const timezoneId of [
  'America/Los_Angeles',
  'Asia/Dhaka',
  'Pacific/Kiritimati',
]) {
  test.describe(`a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId })

    test('shows a receipt of 1 March on 1 March', async ({ page, baseURL }) => {
      const mess = await newMess(baseURL)
      await mess.addReceipt(40000)
      await mess.asha.open(page)
      await openTab(page, 'Bazar')
      await expect(button(page, /Asha.*Sat, Mar 1\b/)).toBeVisible()
      await page.getByRole('radio', { name: 'By day' }).click()
      await expect(
        page.getByRole('heading', { name: /Sat, Mar 1\b/ }),
      ).toBeVisible()
      await openScreen(page, 'Balances')
      const download = page.waitForEvent('download')
      await button(page, /^Download CSV/).click()
      const csv = await readFile(await (await download).path(), 'utf8')
      expect(csv).toMatch(/2025-03-01.*400/)
    })
  })
}

test("at 04:30 on 1 March in Dhaka, one's own breakfast is today's", async ({
  page,
  server,
}) => {
  await server.start({ at: '2025-02-28T22:30:00Z' })
  const mess = await newMess(server.url)
  await mess.babu.open(page)
  await openTab(page, 'Meals')
  await page
    .getByRole('button', { name: 'Babu, Breakfast, Sat, Mar 1:' })
    .click()
  await expect
    .poll(() => mess.events('meals'))
    .toMatchObject([{ after: [{ date: '2025-03-01', count: 0.5 }] }])
})

for (const wrong of ['2001-01-01', '2099-01-01']) {
  test(`a phone that takes it for ${wrong} dates entries by the server, after a restart offline too`, async ({
    page,
    server,
  }) => {
    await server.start({ at: '2025-03-12T06:00:00Z' })
    const mess = await newMess(server.url)
    await page.clock.setFixedTime(wrong)
    await mess.asha.open(page)
    await goOffline(page)
    await page.reload()
    await addReceipt(page, '260')
    await goOnline(page)
    await expect(shown(page, 'Wed, Mar 12')).toBeVisible()
    expect(await mess.events('bazar')).toMatchObject([
      { after: { date: '2025-03-12' } },
    ])
  })
}
