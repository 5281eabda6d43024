import { expect } from '@playwright/test'
import { test } from './support/phones'
import { openSeededHouse, seedHouse } from './support/seededHouse'
import {
  button,
  createHouse,
  goBack,
  joinByLink,
  openScreen,
} from './support/steps'

test('a buyer adds a housemate at 70%, whose report unlocks at once', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await goBack(page)
  await openScreen(second, 'Report Export')
  await expect(button(second, 'See Premium')).toBeVisible()

  await openScreen(page, 'Get Premium')
  await expect(page.getByText(/charges nothing/)).toBeVisible()
  await button(page, 'Restore purchases').click()
  await expect(page.getByText(/no active Premium to restore/)).toBeVisible()
  await button(page, 'Buy a year for $10.00').click()
  await expect(page.getByText(/^Premium is active until/)).toBeVisible()
  await expect(button(page, /a year for/)).toHaveCount(0)
  await button(page, 'Restore purchases').click()
  await expect(page.getByText('Premium is restored.')).toBeVisible()

  await page.getByRole('checkbox', { name: 'Babu' }).click()
  await button(page, 'Add 1 housemate for $7.00').click()
  await expect(page.getByText(/^Premium until/)).toBeVisible()
  await expect(button(second, 'Export PDF')).toBeVisible()
  await goBack(page)
  await expect(page.getByTestId('house-id')).toBeVisible()
  await expect(page.getByText('Get Premium')).toHaveCount(0)
})

test('buying offline says so, and grants nothing', async ({
  page,
  context,
}) => {
  await createHouse(page)
  await openScreen(page, 'Get Premium')
  const buy = button(page, /^Buy a year/)
  await expect(buy).toBeVisible()
  await context.setOffline(true)
  await buy.click()
  await expect(page.getByText(/cannot be reached/)).toBeVisible()
  await expect(page.getByText('You do not have Premium')).toBeVisible()
})

test.describe(() => {
  // Requests that pass through a service worker cannot be cut off by a route.
  test.use({ serviceWorkers: 'block' })

  test('premium from another house holds after a restart without an answer', async ({
    page,
    baseURL,
  }) => {
    const house = await seedHouse(baseURL)
    const { id } = await house.asha.must('POST', '/houses', {
      name: 'Home',
      currency: '৳',
      pricingMode: 'calculated',
      timeZone: 'Asia/Dhaka',
    })
    await house.asha.must('POST', `/houses/${id}/premium`, {
      id: crypto.randomUUID(),
      productId: 'premium.single',
    })
    await openSeededHouse(page, house)
    await openScreen(page, 'Report Export')
    await expect(button(page, 'Export PDF')).toBeVisible()

    await page.route('**/me/premium', (route) => route.abort())
    await page.reload()
    await openScreen(page, 'Report Export')
    await expect(button(page, 'Export PDF')).toBeVisible()
  })
})
