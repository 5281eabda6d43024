import { expect, test, type Page } from '@playwright/test'
import { PASSWORD } from '../services/api/test/support/http'
import { openSeededHouse, seedHouse, SHRABANTI } from './support/seededHouse'
import { button, createHouse, field, openTab } from './support/steps'

const WORDS_FILE = /\/bangla-[^/]*\.js$/

const pick = (page: Page, name: string) =>
  page
    .getByRole('radiogroup', { name: /^(Language|ভাষা)$/ })
    .getByRole('radio', { name })
    .click()

const expectLanguage = (page: Page, language: string) =>
  expect(page.locator('html')).toHaveAttribute('lang', language)

const signIn = async (page: Page, email: string, password: string) => {
  await page.getByRole('radio', { name: 'অ্যাকাউন্ট আছে' }).click()
  await field(page, 'ইমেইল').fill(email)
  await page.getByLabel('পাসওয়ার্ড', { exact: true }).fill(password)
  await button(page, 'সাইন ইন করুন').click()
}

test('Bangla is fetched only once it is chosen, and is remembered until the device is followed again', async ({
  page,
}) => {
  const fetched: string[] = []
  page.on('request', (request) => {
    if (WORDS_FILE.test(request.url())) fetched.push(request.url())
  })
  await createHouse(page)
  await button(page, 'Settings').click()
  await expect(page.getByText(/made by an AI model/)).toBeVisible()
  await expectLanguage(page, 'en')
  expect(fetched).toEqual([])

  await pick(page, 'বাংলা')
  await expect(page.getByText(/এআই মডেলের করা/)).toBeVisible()
  await expectLanguage(page, 'bn')
  expect(fetched).toHaveLength(1)

  await page.goto('/')
  await expect(page.getByText('১ জন সদস্য')).toBeVisible()
  await button(page, 'সেটিংস').click()
  await pick(page, 'ডিভাইস')
  await expectLanguage(page, 'en')
  await page.goto('/')
  await expect(page.getByText('1 member')).toBeVisible()
})

test.describe('with no stored copy of the app', () => {
  test.use({ serviceWorkers: 'block' })

  test('a language that cannot be fetched says so, and can be tried again', async ({
    page,
  }) => {
    await createHouse(page)
    await button(page, 'Settings').click()
    await page.route(WORDS_FILE, (route) => route.abort(), { times: 1 })
    await pick(page, 'বাংলা')
    await expect(page.getByText(/could not be loaded/)).toBeVisible()
    await expect(page.getByRole('radio', { name: 'Device' })).toBeChecked()

    await pick(page, 'বাংলা')
    await expect(page.getByText(/এআই মডেলের করা/)).toBeVisible()
  })
})

test('a receipt of 12,500.00 saved untouched stays so, in English', async ({
  page,
  baseURL,
}) => {
  const house = await seedHouse(baseURL!)
  await house.enter('bazar', '2025-03-02', {
    shopperId: house.people[0].id,
    amount: 1_250_000,
    items: [],
  })
  await openSeededHouse(page, house)
  await openTab(page, 'Bazar')
  await button(page, new RegExp(SHRABANTI)).click()
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(button(page, /৳12,500\.00/)).toBeVisible()
})

test.describe('on a device set to Bangla', () => {
  test.use({ locale: 'bn-BD', serviceWorkers: 'allow' })

  test('no English shows first, and the app opens in Bangla with no network', async ({
    page,
    context,
  }) => {
    await page.addInitScript(() => {
      new MutationObserver(() => {
        const text = document.getElementById('root')?.textContent ?? ''
        if (/[A-Za-z]/.test(text)) sessionStorage.setItem('english', text)
      }).observe(document, { childList: true, subtree: true })
    })
    await page.goto('/')
    await expect(button(page, 'অ্যাকাউন্ট খুলুন')).toBeVisible()
    await expectLanguage(page, 'bn')

    await page.waitForFunction(() => navigator.serviceWorker.controller)
    await context.setOffline(true)
    await page.reload()
    await expect(button(page, 'অ্যাকাউন্ট খুলুন')).toBeVisible()
    expect(await page.evaluate(() => sessionStorage.english)).toBeUndefined()
  })

  test("the server's refusal is worded in Bangla", async ({ page }) => {
    await page.goto('/')
    await signIn(page, 'nobody@example.com', PASSWORD)
    await expect(page.getByText('ইমেইল বা পাসওয়ার্ড ভুল।')).toBeVisible()
  })

  test('a receipt of 12,500.00 saved untouched stays so, and amounts group by lakhs', async ({
    page,
    baseURL,
  }) => {
    const house = await seedHouse(baseURL!)
    for (const [date, amount] of [
      ['2025-03-02', 1_250_000],
      ['2025-03-03', 12_500_050],
    ]) {
      await house.enter('bazar', date, {
        shopperId: house.people[0].id,
        amount,
        items: [],
      })
    }
    await page.goto('/')
    await signIn(page, house.asha.user.email, PASSWORD)
    await button(page, /মেস ৩বি/).click()
    await openTab(page, 'বাজার')
    await expect(button(page, /৳১,২৫,০০০\.৫০/)).toBeVisible()

    await button(page, /৳১২,৫০০\.০০/).click()
    await button(page, 'সেভ করুন').click()
    await expect(page.getByRole('dialog')).toHaveCount(0)
    await expect(button(page, /৳১২,৫০০\.০০/)).toBeVisible()
  })
})
