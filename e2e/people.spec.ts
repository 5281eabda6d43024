import { expect } from '@playwright/test'
import { test } from './support/phones'
import {
  button,
  createHouse,
  field,
  goBack,
  joinByLink,
  openScreen,
  save,
} from './support/steps'

test('a switch in a sheet is undone without closing the sheet', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await button(page, /Babu/).click()
  for (const [name, checked] of [
    ['Bazar Entry', false],
    ["Shares this month's utilities", true],
  ] as const) {
    const toggle = page.getByRole('switch', { name })
    await toggle.click()
    await expect(toggle).toBeChecked({ checked: !checked })
    await button(page, 'Undo').click()
    await expect(toggle).toBeChecked({ checked })
  }
})

test('someone who leaves is told that they left', async ({ page, second }) => {
  await createHouse(page)
  await joinByLink(page, second)
  await openScreen(second, 'People')
  await button(second, /Babu \(you\)/).click()
  await button(second, 'Leave house').click()
  await expect(button(second, 'Leave Flat 3B')).toBeDisabled()
  await second.getByRole('radio', { name: 'Stops sharing' }).click()
  await button(second, 'Leave Flat 3B').click()
  await expect(second.getByText('No house yet')).toBeVisible()
  await expect(second.getByRole('alert')).toHaveText('You left Flat 3B')
})

test('a half-typed name is not lost without a question, and a rename is undone', async ({
  page,
}) => {
  await createHouse(page)
  await openScreen(page, 'People')
  await button(page, /Asha \(you\)/).click()
  await button(page, 'Rename').click()
  await field(page, 'Name').fill('Asha Rani')
  await button(page, 'Close').click()
  await button(page, 'Keep editing').click()
  await save(page)
  await expect(button(page, /Asha Rani \(you\)/)).toBeVisible()
  await button(page, 'Undo').click()
  await expect(button(page, /Asha \(you\)/)).toBeVisible()
})

test("days away and the house's pattern are undone together", async ({
  page,
}) => {
  await createHouse(page)
  await button(page, 'Usual and away').click()
  await page.getByRole('switch', { name: 'Away' }).click()
  await page
    .getByRole('radiogroup', { name: 'Away from' })
    .getByRole('radio', { name: 'Today' })
    .click()
  await button(page, 'More Breakfast for the house').click()
  await save(page)
  const mine = (meal) => page.getByRole('switch', { name: `My ${meal}` })
  await expect(mine('Lunch')).not.toBeChecked()
  await button(page, 'Undo').click()
  await expect(mine('Lunch')).toBeChecked()
  await expect(mine('Breakfast')).not.toBeChecked()
})

test('the bell leads to a notice left unread at the last visit, and is quiet once it is read', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await goBack(page)
  await openScreen(page, 'Notice Board')
  await button(page, 'Pin a notice').first().click()
  await field(page, 'Notice').fill('No water on Friday')
  await button(page, 'Pin notice').click()

  const bell = button(second, 'Needs attention')
  await expect(bell).toContainText('1')
  await second.reload()
  await bell.click()
  await button(second, /A notice you have not read/).click()
  await goBack(second)
  await expect(bell).not.toContainText('1')
})

test('a pasted roster leaves out those who are in the house, unless asked', async ({
  page,
}) => {
  await createHouse(page)
  await openScreen(page, 'People')
  await button(page, 'Paste a list of names').click()
  await field(page, 'Names').fill('1. asha\n2. Babu\n3. Mitu')
  await expect(button(page, 'Add 2 people')).toBeVisible()
  await page.getByRole('switch', { name: /same name/ }).click()
  await expect(button(page, 'Add 3 people')).toBeVisible()
})
