import { expect } from '@playwright/test'
import {
  addBill,
  fillFeast,
  foundHouse,
  monthName,
  totalOf,
} from './support/money'
import { test } from './support/phones'
import {
  addDeposit,
  addPeople,
  addReceipt,
  createHouse,
  goBack,
  joinByLink,
  openScreen,
  openTab,
  save,
  todaysCell,
  typeCount,
  syncBadge,
} from './support/steps'

test('1. a new calculated house shows a six-character ID and this month open', async ({
  page,
}) => {
  await foundHouse(page)
  await expect(page.getByTestId('house-id')).toHaveText(/^[A-Z2-9]{6}$/)
  await expect(page.getByText(monthName(), { exact: true })).toBeVisible()
  await expect(page.getByRole('button', { name: /^— .*rate/i })).toBeVisible()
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

test('3. bazar of 3,000 over 60 meals makes a rate of 50.00', async ({
  page,
}) => {
  await foundHouse(page)
  await addPeople(page, ['Babu', 'Mitu'])
  await openTab(page, 'Meals')
  for (const name of ['Asha', 'Babu']) {
    for (const slot of ['Breakfast', 'Lunch', 'Dinner']) {
      await typeCount(page, name, slot, '9')
    }
  }
  await typeCount(page, 'Mitu', 'Lunch', '6')
  await addReceipt(page, '1800')
  await addReceipt(page, '1200')
  await openScreen(page, 'Balances')
  await expect(totalOf(page, /^Meal rate$/).locator('..')).toContainText(
    '৳50.00',
  )
  await expect(page.getByTestId('balance-Mitu')).toContainText('৳300.00')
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

test('5. a deposit, less meals, utilities and a special meal, leaves 300', async ({
  page,
}) => {
  await foundHouse(page, { rate: '50' })
  await addPeople(page, ['Babu', 'Mitu'])
  await openTab(page, 'Meals')
  await typeCount(page, 'Asha', 'Lunch', '5')
  await typeCount(page, 'Asha', 'Dinner', '5')
  await addDeposit(page, 'Asha', '1000')
  await addBill(page, 'Gas', '300')
  await fillFeast(page, '200', ['Asha', 'Babu'])
  await save(page)
  await openScreen(page, 'Balances')
  await expect(page.getByTestId('balance-Asha')).toContainText(
    /Credit\s*৳300\.00/,
  )
  await expect(page.getByTestId('balance-Babu')).toContainText(
    /Owes\s*৳200\.00/,
  )
  await expect(page.getByTestId('balance-Mitu')).toContainText(
    /Owes\s*৳100\.00/,
  )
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
  await expect(syncBadge(page)).toHaveCount(0)
  await expect(second.getByTestId('member-total-Asha')).toHaveText('3')
})
