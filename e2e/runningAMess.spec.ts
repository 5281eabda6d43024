import { expect } from '@playwright/test'
import { test } from './support/phones'
import {
  addDeposit,
  addReceipt,
  button,
  createHouse,
  goBack,
  joinByLink,
  openScreen,
  openTab,
  typeCount,
  syncBadge,
} from './support/steps'

const shown = (page, text) =>
  page.getByText(text).filter({ visible: true }).last()

test('7. a refused receipt offers Request access, which the manager sees and grants', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await button(second, 'Add bazar').click()
  await button(second, 'Request access').click()
  await page
    .getByRole('button', { name: /^Approve/ })
    .last()
    .click()
  await expect(second.getByRole('textbox', { name: 'Total' })).toBeVisible()
})

test('8. a deleted receipt is restored from the trash, and History shows both', async ({
  page,
}) => {
  await createHouse(page)
  await addReceipt(page, '400')
  await page.getByRole('button', { name: /Asha.*400/ }).click()
  await button(page, 'Delete').click()
  await openTab(page, 'Dashboard')
  await expect(page.getByText('−৳400.00')).toHaveCount(0)
  await openScreen(page, 'History')
  await page.getByRole('radio', { name: 'Trash' }).click()
  await page.getByRole('button', { name: /^Restore/ }).click()
  await page.getByRole('radio', { name: 'Changes' }).click()
  await expect(shown(page, /Asha deleted/)).toBeVisible()
  await expect(shown(page, /Asha restored/)).toBeVisible()
  await goBack(page)
  await expect(shown(page, '−৳400.00')).toBeVisible()
})

test('10. a debt of 200 is carried forward, and the old month is read-only', async ({
  page,
}) => {
  await createHouse(page)
  await openTab(page, 'Meals')
  await typeCount(page, 'Asha', 'Lunch', '5')
  await addDeposit(page, 'Asha', '25')
  await openScreen(page, 'Switch month')
  await expect(syncBadge(page)).toHaveCount(0)
  await page.getByRole('button', { name: /^Close \w+ \d{4}/ }).click()
  await button(page, 'Close the month').click()
  await openTab(page, 'Money')
  await expect(
    page.getByRole('button', { name: /Carried forward.*−৳200\.00/ }),
  ).toBeVisible()

  await openScreen(page, 'History')
  await page.getByRole('radio', { name: 'Months' }).click()
  await page
    .getByRole('button', { name: /Closed/i })
    .last()
    .click()
  await openTab(page, 'Money')
  await expect(button(page, 'Add deposit')).toHaveCount(0)
  await page.getByRole('button', { name: /Asha.*25\.00/ }).click()
  await expect(page.getByRole('dialog')).toContainText('That month is closed')
})
