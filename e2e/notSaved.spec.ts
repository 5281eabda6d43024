import { expect, type Page } from '@playwright/test'
import { goOffline, goOnline, newMess, shown } from './support/mess'
import { test } from './support/phones'
import {
  addDeposit,
  addReceipt,
  button,
  field,
  goBack,
  openScreen,
  openTab,
  save,
  syncBadge,
} from './support/steps'

const cards = (page: Page) => page.getByTestId('refused')

const review = async (page: Page) => {
  await openTab(page, 'Dashboard')
  await button(page, 'Review').click()
}

const openReceipt = async (page: Page, amount: string) => {
  await openTab(page, 'Bazar')
  await button(page, new RegExp(`Asha.*${amount}`)).click()
}

const catchShares = (page: Page) =>
  page.addInitScript(() => {
    navigator.share = async ({ text } = {}) => {
      sessionStorage.shared = text
    }
  })
const shared = (page: Page) => () => page.evaluate(() => sessionStorage.shared)

test('receipts that missed their month wait with the reason, and each moves once', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await goOffline(page)
  for (const total of ['120', '130', '260']) await addReceipt(page, total)
  await openReceipt(page, '130')
  await field(page, 'Total').fill('135')
  await save(page)
  await page.reload()
  await mess.closeMonth()
  await goOnline(page)
  await addReceipt(page, '75')
  await expect.poll(() => mess.amounts('bazar')).toEqual([75])

  await review(page)
  await expect(cards(page)).toContainText(Array(3).fill('month is closed'))
  await expect(cards(page).nth(1)).toContainText(/builds on it.*৳135\.00/)
  await cards(page).nth(2).getByRole('button', { name: 'Discard' }).dblclick()
  await expect(cards(page)).toHaveCount(3)
  await button(page, 'Discard for good').click()
  await expect(cards(page)).toHaveCount(2)
  await button(page, 'Move to April 2025')
    .last()
    .evaluate((move: HTMLElement) => {
      move.click()
      move.click()
    })
  await expect(cards(page)).toHaveCount(1)
  await button(page, 'Move to April 2025').click()
  await expect(shown(page, 'Nothing was refused')).toBeVisible()
  await expect.poll(() => mess.amounts('bazar')).toEqual([75, 120, 135])
})

test('the undo bar goes when its entry is refused', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await goOffline(page)
  await mess.closeMonth()
  await addReceipt(page, '120')
  await expect(button(page, 'Undo')).toBeVisible()
  await goOnline(page)
  await review(page)
  // Counted once: the bar also goes by itself, and a wait would pass for that.
  expect(await button(page, 'Undo').count()).toBe(0)
})

test("a double tap on one entry's Move does not move the next", async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await goOffline(page)
  for (const total of ['120', '130']) await addReceipt(page, total)
  await mess.closeMonth()
  await goOnline(page)
  await review(page)
  await expect(button(page, 'Move to April 2025')).toHaveCount(2)
  // Timers stand still, so that the second tap is a quick one on any machine.
  await page.clock.install()
  await page.clock.pauseAt(Date.now() + 60_000)
  const box = (await button(page, 'Move to April 2025').first().boundingBox())!
  const tap = () =>
    page.mouse.click(box.x + box.width / 2, box.y + box.height / 2)
  await tap()
  await expect(cards(page)).toHaveCount(1)
  await tap()
  await page.clock.resume()
  await expect.poll(() => mess.amounts('bazar')).toEqual([120])
  await expect(cards(page)).toContainText('৳130.00')
})

test('a move that the app did not live to finish is neither lost nor doubled', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.asha.open(page)
  await goOffline(page)
  await addDeposit(page, 'Babu', '900')
  await mess.closeMonth()
  await goOnline(page)
  await review(page)
  const move = button(page, 'Move to April 2025')
  await expect(move).toBeVisible()
  // From here on nothing is removed, as if the app had died after the write.
  await page.evaluate(() => {
    Storage.prototype.removeItem = () => {}
  })
  await move.click()
  await expect.poll(() => mess.amounts('deposits')).toEqual([900])
  await page.reload()
  await review(page)
  await expect(cards(page)).toContainText('the books already say')
  await expect(move).toHaveCount(0)

  // A month later the phone no longer holds the moved one, but the server does.
  await mess.closeMonth()
  await expect(shown(page, 'the books already say')).toBeVisible()
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('cache|')) localStorage.removeItem(key)
    }
  })
  await page.reload()
  await review(page)
  await button(page, 'Move to May 2025').click()
  await button(page, 'Clear from this list').click()
  await expect(shown(page, 'Nothing was refused')).toBeVisible()
  expect(await mess.events('deposits')).toHaveLength(1)
})

test('a receipt refused for a permission is sent again once that is granted', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.grant('bazarEntry')
  await mess.babu.open(page)
  await page.route('**/months/*/bazar', (route) => route.abort())
  await addReceipt(page, '260')
  await mess.grant()
  await page.unrouteAll()
  await review(page)
  await expect(cards(page)).toContainText(/৳260\.00.*Bazar Entry permission/)
  await button(page, 'Request access').click()
  await expect.poll(() => mess.events('requests')).toHaveLength(1)
  await mess.grant('bazarEntry')
  await button(page, 'Send again').click()
  await expect.poll(() => mess.amounts('bazar')).toEqual([260])
  await expect(cards(page)).toHaveCount(0)
})

test('late meals go to the manager as one text', async ({ page, baseURL }) => {
  const mess = await newMess(baseURL)
  await mess.grant('mealEdit')
  await catchShares(page)
  await mess.babu.open(page)
  await goOffline(page)
  await openTab(page, 'Meals')
  const cell = (slot: string) =>
    page.getByRole('button', { name: `Babu, ${slot}, Mon, Mar 31:` })
  await cell('Lunch').click()
  await cell('Dinner').click()
  await cell('Lunch').click()
  await mess.closeMonth()
  await goOnline(page)
  await review(page)
  await expect(cards(page)).toHaveCount(1)
  await button(page, 'Send to the manager').click()
  await expect
    .poll(shared(page))
    .toMatch(
      /Meals\nBabu · Mon, Mar 31 · Lunch: 1\nBabu · Mon, Mar 31 · Dinner: 0\.5$/,
    )
})

for (const [choice, amount] of [
  ['Redo my change', 420],
  ['Keep theirs', 450],
] as const) {
  test(`a stale edit made offline is shown beside theirs: ${choice}`, async ({
    page,
    baseURL,
  }) => {
    const mess = await newMess(baseURL)
    const { monthId } = mess
    const id = await mess.addReceipt(40000)
    await mess.asha.open(page)
    await page.route('**/months/*/bazar/*', (route) => route.abort())
    await openReceipt(page, '400')
    await field(page, 'Total').fill('420')
    await save(page)
    await mess.asha.make('PATCH', `/months/${monthId}/bazar/${id}`, {
      baseVersion: 1,
      amount: 45000,
    })
    await page.unrouteAll()
    await review(page)
    await expect(page.getByTestId('theirs').first()).toContainText('৳450.00')
    await expect(page.getByTestId('mine').first()).toContainText('৳420.00')
    await button(page, choice).click()
    await expect(cards(page)).toHaveCount(0)
    await goBack(page)
    await expect(syncBadge(page)).toHaveCount(0)
    expect(await mess.amounts('bazar')).toEqual([amount])
  })
}

test('two people open one receipt: the 450 is shown, and outlasts the new date', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  const id = await mess.addReceipt(40000)
  await mess.asha.open(page)
  await openReceipt(page, '400')
  await page.getByRole('radio', { name: 'Sun, Mar 2', exact: true }).click()
  await mess.asha.make('PATCH', `/months/${mess.monthId}/bazar/${id}`, {
    baseVersion: 1,
    amount: 45000,
  })
  await expect(page.getByText('৳450.00').first()).toBeAttached()
  await button(page, 'Save').click()
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Total')).toHaveValue(/^400/)
  await button(page, 'Save').click()
  await expect(page.getByTestId('theirs')).toContainText([/450/, /Mar 1$/])
  await expect(page.getByTestId('mine')).toContainText([/450/, /Mar 2$/])
  await button(page, 'Redo my change').click()
  await expect
    .poll(async () => (await mess.events('bazar'))[0].after)
    .toMatchObject({ amount: 45000, date: '2025-03-02' })
})

test.describe("after an offline edit loses to someone else's 450", () => {
  const loseAnEdit = async (page: Page, baseURL) => {
    const mess = await newMess(baseURL)
    const id = await mess.addReceipt(40000)
    await mess.asha.open(page)
    await goOffline(page)
    await mess.asha.make('PATCH', `/months/${mess.monthId}/bazar/${id}`, {
      baseVersion: 1,
      amount: 45000,
    })
    await openReceipt(page, '400')
    await field(page, 'Total').fill('410')
    await save(page)
    return mess
  }

  test('its Undo leaves the 450', async ({ page, baseURL }) => {
    const mess = await loseAnEdit(page, baseURL)
    // The 450 arrives before the refusal, which would take Undo away.
    await page.route('**/bazar/*', (route) => route.abort())
    await page.context().setOffline(false)
    await expect(shown(page, '৳450.00')).toBeVisible()
    await button(page, 'Undo').click()
    await expect(page.getByRole('alert')).toContainText(/changed/)
    await page.unrouteAll()
    await review(page)
    await expect(cards(page)).toHaveCount(1)
    expect(await mess.amounts('bazar')).toEqual([450])
  })

  test('a second edit that was begun from it is shown the 450', async ({
    page,
    baseURL,
  }) => {
    const mess = await loseAnEdit(page, baseURL)
    await openReceipt(page, '410')
    await field(page, 'Total').fill('415')
    await goOnline(page)
    await expect(page.getByText('৳450.00').first()).toBeAttached()
    await button(page, 'Save').click()
    await expect(page.getByTestId('theirs')).toContainText([/450/])
    expect(await mess.amounts('bazar')).toEqual([450])
  })
})

test('what someone entered before being removed waits on the House Picker', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.grant('bazarEntry')
  await catchShares(page)
  await mess.babu.open(page)
  await goOffline(page)
  await addReceipt(page, '260')
  await page.reload()
  await mess.asha.make('DELETE', `/members/${mess.babu.id}`)
  await goOnline(page)
  await expect(button(page, 'Join a house')).toBeVisible()
  await expect(cards(page)).toContainText(/260\.00.*not in the house/)
  await button(page, 'Send to the manager').click()
  await expect.poll(shared(page)).toMatch(/Bazar · .?260\.00/)

  await mess.asha.make('POST', `/members/${mess.babu.id}/readmit`, {})
  await mess.grant('bazarEntry')
  await page.reload()
  await button(page, /^Flat 3B/).click()
  await review(page)
  await button(page, 'Send again').click()
  await expect.poll(() => mess.amounts('bazar')).toEqual([260])
})

test('of two counts for one cell the later stands, and History has both', async ({
  page,
  second,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await mess.grant('mealEdit')
  const cell = (phone: Page) =>
    phone.getByRole('button', { name: 'Babu, Lunch, Mon, Mar 31:' })
  const type = async (phone: Page, count: string) => {
    await openTab(phone, 'Meals')
    await cell(phone).click({ delay: 800 })
    await phone.getByRole('dialog').getByRole('textbox').fill(count)
    await save(phone)
  }
  // The phone that writes first has a clock that is a day ahead.
  await page.clock.setSystemTime(Date.now() + 86_400_000)
  await mess.babu.open(page)
  await mess.asha.open(second)
  await goOffline(page)
  await type(page, '2')
  await type(second, '3')
  await expect.poll(() => mess.events('meals')).toHaveLength(1)
  await goOnline(page)
  for (const phone of [page, second]) await expect(cell(phone)).toHaveText('3')
  await openScreen(page, 'History')
  await expect(shown(page, /2 did not count, as 3/)).toBeVisible()
  await expect(shown(page, /Mar 31: empty → 3/)).toBeVisible()
})
