import { expect, test } from '@playwright/test'
import { openSeededHouse, seedHouse, SHRABANTI } from './support/seededHouse'
import { button, createHouse, goBack, openScreen } from './support/steps'

const figure = (page, name) => page.getByRole('img', { name, exact: true })

test('Analysis labels spending, the trend and meals, and follows a change', async ({
  page,
  baseURL,
}) => {
  const house = await seedHouse(baseURL)
  await house.buyPremium()
  await openSeededHouse(page, house)
  await openScreen(page, 'Analysis')
  for (const name of [
    'Bazar: ৳1,250.50, 100%',
    'January 2025: meal rate ৳45.00, real cost ৳52.00',
    'February 2025: meal rate ৳50.00',
  ]) {
    await expect(figure(page, name)).toBeVisible()
  }

  await house.enter('utilities', '2025-03-02', { name: 'Gas', amount: 74_950 })
  await expect(figure(page, 'Utilities: ৳749.50, 37.5%')).toBeVisible()
  await expect(page.getByLabel(/^Pie chart/).locator('path')).toHaveCount(2)

  const widthOf = async (name) =>
    (await button(page, name).locator('path').boundingBox()).width
  expect(
    (await widthOf('Resident 3: 1 meal')) /
      (await widthOf(`${SHRABANTI}: 4 meals`)),
  ).toBeCloseTo(0.25)
})

test("a member's bar opens their days, and another can be chosen", async ({
  page,
  baseURL,
}) => {
  await openSeededHouse(page, await seedHouse(baseURL, 60))
  await openScreen(page, 'Analysis')
  await button(page, `${SHRABANTI}: 4 meals`).click()
  await expect(figure(page, 'Mon, Mar 31: 4 meals')).toBeVisible()
  await expect(button(page, /^Balance/)).toContainText('Owes−৳200.00')
  await page.getByRole('radio', { name: 'Asha' }).click()
  await expect(figure(page, 'Sat, Mar 1: 2.5 meals')).toBeVisible()
  await expect(figure(page, 'Mon, Mar 31: 0 meals')).toBeVisible()
})

test('a past month shows its own figures', async ({ page, baseURL }) => {
  await openSeededHouse(page, await seedHouse(baseURL))
  await openScreen(page, 'History')
  await page.getByRole('radio', { name: 'Months' }).click()
  await button(page, /^January 2025/).click()
  await openScreen(page, 'Analysis')
  await expect(figure(page, 'Bazar: ৳260.00, 100%')).toBeVisible()
  await button(page, 'Asha (you): 5 meals').click()
  await expect(figure(page, 'Fri, Jan 10: 5 meals')).toBeVisible()
})

test('a new house is told what will fill its charts', async ({ page }) => {
  await createHouse(page)
  await openScreen(page, 'Member Stats')
  await expect(page.getByText(/^No meals in this month/)).toBeVisible()
  await goBack(page)
  await openScreen(page, 'Analysis')
  await expect(page.getByText(/^Nothing was spent/)).toBeVisible()
  await button(page, 'See Premium').click()
  await button(page, /^Buy a year/).click()
  await page.getByLabel('Go back').last().click()
  await expect(page.getByText(/^No month has been closed/)).toBeVisible()
})
