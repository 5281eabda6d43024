import { expect } from '@playwright/test'
import { test } from './support/phones'
import { button, createHouse, joinByLink, openScreen } from './support/steps'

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
  await button(second, 'Leave Flat 3B').click()
  await expect(second.getByText('No house yet')).toBeVisible()
  await expect(second.getByRole('alert')).toHaveText('You left Flat 3B')
})
