import { expect } from '@playwright/test'
import { test } from './support/phones'
import {
  addDeposit,
  button,
  createHouse,
  field,
  goBack,
  joinByLink,
  openScreen,
  openTab,
  save,
  signUp,
  todaysCell,
  typeCount,
} from './support/steps'

const startLastMonth = async (page) => {
  await signUp(page, 'Asha')
  await button(page, 'Create a house').click()
  await field(page, 'House name').fill('Flat 3B')
  await field(page, 'Rate per meal').fill('45')
  await page
    .getByRole('combobox', { name: 'First month' })
    .selectOption({ index: 1 })
  await button(page, 'Create house').click()
}

const closeMonth = async (page) => {
  await button(page, /^Close \w+ \d{4}/).click()
  await button(page, 'Close the month').click()
}

test('with carry-forward off, everyone starts at zero once the cash has changed hands', async ({
  page,
}) => {
  await createHouse(page)
  await openTab(page, 'Meals')
  await typeCount(page, 'Asha', 'Lunch', '2')
  await addDeposit(page, 'Asha', '500')
  await openScreen(page, 'Switch month')
  await page.getByRole('switch', { name: 'Carry balances forward' }).click()
  await expect(page.getByText('opens with ৳90.00 in the box')).toBeVisible()
  await expect(button(page, /^Close \w+ \d{4}/)).toBeDisabled()
  await page
    .getByRole('switch', { name: 'This cash has changed hands' })
    .click()
  await closeMonth(page)
  await expect(page.getByTestId('my-balance')).toContainText('৳0.00Square')
  await expect(button(page, /Cash in hand/)).toContainText('৳90.00')

  await openScreen(page, 'History')
  await page.getByRole('radio', { name: 'Months' }).click()
  await button(page, /Closed/i)
    .last()
    .click()
  await openTab(page, 'Meals')
  await expect(page.getByTestId('month-total')).toHaveText('2')
  await button(page, /^Asha, Lunch/)
    .first()
    .click()
  await expect(page.getByRole('dialog')).toContainText('cannot be changed')
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveCount(0)
})

test("while last month is still open, today's entries work for everyone and count once it closes", async ({
  page,
  second,
}) => {
  await startLastMonth(page)
  await joinByLink(page, second)
  await goBack(page)

  await expect(second.getByText(/is not closed yet/)).toBeVisible()
  await second.getByRole('switch', { name: 'My Dinner' }).click()
  await button(page, 'Add meals').click()
  await button(page, "Everyone's usual").click()
  await page.keyboard.press('Escape')
  await button(page, 'Add bazar').click()
  await field(page, 'Total').fill('100')
  await save(page)
  await button(page, 'Record a deposit').click()
  await field(page, 'Amount').fill('500')
  await page.getByRole('dialog').getByLabel('Babu', { exact: true }).click()
  await save(page)

  await openTab(second, 'Meals')
  await button(second, /^Go to \w+ \d{4}/).click()
  await expect(todaysCell(second, 'Babu', 'Lunch')).toHaveText('1')
  await expect(todaysCell(second, 'Babu', 'Dinner')).toHaveText('0')
  await expect(button(page, /Cash in hand/)).toContainText('৳0.00')

  await button(page, 'Close month').click()
  await closeMonth(page)
  await expect(button(page, /Cash in hand/)).toContainText('৳400.00')
  await openTab(second, 'Dashboard')
  await expect(second.getByTestId('my-balance')).toContainText('৳455.00Credit')
})

test('missed days are filled in one go at month switch, and the grid then opens on today', async ({
  page,
}) => {
  await startLastMonth(page)
  await openTab(page, 'Meals')
  await button(page, /all meals/)
    .last()
    .click()
  for (let i = 0; i < 3; i++) await button(page, 'Previous day').click()
  await button(page, "Everyone's usual").click()
  await page.keyboard.press('Escape')
  await openScreen(page, 'Switch month')
  await button(page, 'Fill in').click()
  const days = new Date(new Date().setDate(0)).getDate()
  await button(page, `Usual for all ${days - 1} missed days`).click()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Fill in')).toHaveCount(0)
  await closeMonth(page)
  await expect(page.getByTestId('my-balance')).toContainText(
    `৳${(days * 2 * 45).toLocaleString('en')}.00Owes`,
  )
  await openTab(page, 'Meals')
  await expect(todaysCell(page, 'Asha', 'Lunch')).toBeInViewport()
})
