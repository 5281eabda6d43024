import { expect } from '@playwright/test'
import { test } from './support/phones'
import {
  addPeople,
  button,
  createHouse,
  field,
  goBack,
  joinByLink,
  openTab,
  save,
  todaysCell,
  typeCount,
} from './support/steps'

test('a refused cell says who set it, and opens once the manager approves at the bell', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await goBack(page)
  await openTab(page, 'Meals')
  await typeCount(page, 'Asha', 'Lunch', '1.5')

  await openTab(second, 'Meals')
  const cell = todaysCell(second, 'Asha', 'Lunch')
  await expect(cell).toHaveAccessibleName(/^Asha, Lunch, \w+, \w+ \d+: 1\.5$/)
  await cell.click()
  const sheet = second.getByRole('dialog')
  await expect(sheet).toContainText(/Asha set it to 1\.5.* at \d+:\d\d/)
  await expect(sheet.getByRole('textbox')).toHaveCount(0)
  await button(second, 'Request access').click()

  await expect(button(page, 'Needs attention')).toContainText('1')
  await button(page, 'Needs attention').click()
  const bell = page.getByRole('dialog')
  await bell.getByRole('button', { name: 'Deny' }).click()
  await expect(sheet).toContainText('denied your request for Meal Entry')
  await bell.getByRole('button', { name: 'Approve instead' }).click()
  await field(second, 'Meal count').fill('2')
  await save(second)

  await page.keyboard.press('Escape')
  await todaysCell(page, 'Asha', 'Lunch').click({ delay: 800 })
  await expect(page.getByRole('dialog')).toContainText('Babu set it to 2')
})

test('a locked row of the Today sheet offers Request access', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await button(second, 'Add meals').click()
  await second
    .getByRole('dialog')
    .getByRole('button', { name: /^Asha/ })
    .click()
  await button(second, 'Request access').click()
  await button(page, 'Approve').click()
  await expect(button(second, 'More Lunch for Asha')).toBeVisible()
})

test('search finds a row far down a hostel, and a date opens its day', async ({
  page,
}) => {
  await createHouse(page)
  await addPeople(page, [
    ...Array.from({ length: 57 }, (_, i) => `Boarder ${i}`),
    'Rafi',
    'Rafi',
  ])
  await openTab(page, 'Meals')
  await button(page, 'Search people').click()
  await field(page, 'Search by name').fill('nobody')
  await expect(page.getByText('Nobody by that name')).toBeVisible()
  await field(page, 'Search by name').fill('raf')
  await expect(page.getByTestId(/^member-total-/)).toHaveCount(2)
  await todaysCell(page, 'Rafi (2)', 'Dinner').click()
  await expect(page.getByTestId('member-total-Rafi (2)')).toHaveText('0.5')
  await button(page, 'Close the search').click()
  await expect(todaysCell(page, 'Asha', 'Dinner')).toBeInViewport()

  await button(page, /all meals: 0\.5\./).click()
  await button(page, "Everyone's usual").click()
  await expect(page.getByTestId('month-total')).toHaveText('119.5')
})

test('holding Space opens a cell with its count, and steps nothing', async ({
  page,
}) => {
  await createHouse(page)
  await openTab(page, 'Meals')
  await todaysCell(page, 'Asha', 'Lunch').press('Space')
  for (let i = 0; i < 3; i++) await page.keyboard.down('Space')
  await page.keyboard.up('Space')
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue('0.5')
})
