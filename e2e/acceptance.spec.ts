import { expect } from '@playwright/test'
import { test } from './support/phones'
import {
  addDeposit,
  addReceipt,
  createHouse,
  goBack,
  joinByLink,
  openScreen,
  openTab,
  todaysCell,
  typeCount,
} from './support/steps'

test('1. a new house shows a six-character ID and this month open', async ({
  page,
}) => {
  await createHouse(page)
  const month = new Intl.DateTimeFormat('en', {
    month: 'long',
    year: 'numeric',
  }).format(new Date())
  await expect(page.getByTestId('house-id')).toHaveText(/^[A-Z2-9]{6}$/)
  await expect(page.getByText(month, { exact: true })).toBeVisible()
  await expect(page.getByText('৳45.00')).toBeVisible()
})

test('2. a join link survives signing up, and the manager sees the joiner', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await expect(page.getByText('Babu', { exact: true })).toBeVisible({
    timeout: 5000,
  })
})

test('4. ten meals at a fixed 45 cost 450, on both phones', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await goBack(page)
  await openScreen(second, 'Balances')
  await openTab(page, 'Meals')
  await typeCount(page, 'Asha', 'Lunch', '৮,৫')
  await typeCount(page, 'Asha', 'Dinner', '1.5')
  await addReceipt(page, '120+80+45.5')
  await addDeposit(page, 'Asha', '1,000')
  await openScreen(page, 'Balances')
  for (const phone of [page, second]) {
    const row = phone.getByTestId('balance-Asha')
    await expect(row).toContainText('৳450.00')
    await expect(row).toContainText('৳550.00')
    await expect(row).toContainText('Credit')
    await expect(
      phone.getByText('৳754.50').filter({ visible: true }).first(),
    ).toBeVisible()
  }
})

test('6. two taps give a half meal and then one, and the totals follow', async ({
  page,
}) => {
  await createHouse(page)
  await openTab(page, 'Meals')
  for (const count of ['0.5', '1']) {
    await todaysCell(page, 'Asha', 'Lunch').click()
    await expect(todaysCell(page, 'Asha', 'Lunch')).toHaveText(count)
    await expect(page.getByTestId('member-total-Asha')).toHaveText(count)
    await expect(page.getByTestId('month-total')).toHaveText(count)
  }
})

test('9. meals added offline reach the other phone on reconnecting', async ({
  page,
  second,
  context,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await goBack(page)
  await openTab(page, 'Meals')
  await openTab(second, 'Meals')
  await context.setOffline(true)
  for (const slot of ['Breakfast', 'Lunch', 'Dinner']) {
    await typeCount(page, 'Asha', slot, '1')
  }
  await expect(page.getByText('3 pending sync').last()).toBeVisible()
  await expect(second.getByTestId('month-total')).toHaveText('0')
  await context.setOffline(false)
  await expect(page.getByTestId('sync-badge')).toHaveCount(0)
  await expect(second.getByTestId('member-total-Asha')).toHaveText('3')
})
