import { expect } from '@playwright/test'
import {
  addBill,
  choose,
  fillFeast,
  foundHouse,
  monthName,
  onShow,
  totalOf,
} from './support/money'
import { test } from './support/phones'
import {
  addPeople,
  addReceipt,
  button,
  createHouse,
  field,
  goBack,
  joinByLink,
  openScreen,
  openTab,
  save,
  typeCount,
  syncBadge,
} from './support/steps'

const row = (page, name) => page.getByRole('button', { name })

const restoreFromTrash = async (page) => {
  await openScreen(page, 'History')
  await choose(page, 'Trash')
  await row(page, /^Restore/).click()
  await goBack(page)
  await openTab(page, 'Money')
}

test('a bill is changed, deleted and restored, and split among those who share', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await goBack(page)
  await addBill(page, 'Gas', '100')
  await row(page, /Gas.*৳100/).click()
  await field(page, 'Amount').fill('300')
  await save(page)
  await row(page, /Gas.*৳300/).click()
  await button(page, 'Delete').click()
  await expect(totalOf(page, /^Utilities in/)).toContainText('৳0.00')
  await restoreFromTrash(page)

  await openTab(second, 'Money')
  await choose(second, 'Utilities')
  await expect(row(second, /^Who shares/)).toContainText(
    '2 of 2, about ৳150.00',
  )
  await row(page, /^Who shares/).click()
  await page.getByRole('switch', { name: 'Babu' }).click()
  await expect(row(second, /^Who shares/)).toContainText(
    '1 of 2, about ৳300.00',
  )
  await page.getByRole('switch', { name: 'Asha' }).click()
  await expect(page.getByRole('dialog').getByRole('status')).toBeVisible()
  await expect(page.getByRole('switch', { name: 'Asha' })).toBeChecked()

  await row(second, /Gas.*৳300/).click()
  await expect(second.getByRole('dialog')).toContainText(
    'needs the Manager role',
  )
})

test('a special meal is split by portions, and a statement opens it and the bills', async ({
  page,
}) => {
  await createHouse(page)
  await addPeople(page, ['Babu', 'Mitu'])
  await addBill(page, 'Gas', '90')
  await fillFeast(page, '250', [])
  await expect(onShow(page, /Do not also enter this cost/)).toBeVisible()
  await button(page, 'Save').click()
  await expect(
    onShow(page, 'Choose at least one person who ate.'),
  ).toBeVisible()
  await button(page, 'Choose everyone').click()
  await button(page, 'Fewer portions for Mitu').click()
  await expect(onShow(page, '2.5 portions at ৳100.00 each')).toBeVisible()
  await save(page)
  await row(page, /Feast.*৳250/).click()
  await button(page, 'More portions for Asha').click()
  await save(page)
  await row(page, /Feast.*3 portions/).click()
  await button(page, 'Delete').click()
  await expect(totalOf(page, /^Special meals in/)).toContainText('৳0.00')
  await restoreFromTrash(page)

  await openScreen(page, 'Balances')
  await page.getByTestId('balance-Asha').click()
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await button(page, 'Share statement').click()
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toContain('Special meals: −৳125.00\nUtility share: −৳30.00')
  await row(page, /Feast, −৳125\.00/).click()
  await expect(field(page, 'Total cost')).toHaveValue('250')
  await button(page, 'Close').click()
  await row(page, /Utility share, −৳30\.00/).click()
  await row(page, /^Gas/).click()
  await expect(field(page, 'What for')).toHaveValue('Gas')
})

test('the note and the duty reach the other Dashboard, and need Bazar Entry', async ({
  page,
  second,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await goBack(page)
  await openTab(page, 'Bazar')
  await button(page, 'Note and duty roster').click()
  await button(page, 'Write a note').click()
  await field(page, 'What to buy').fill('Salt and <b>oil</b>')
  await save(page)
  await row(page, /^Today/).click()
  await choose(page, 'Babu')
  await expect(row(page, /^Today/)).toContainText('Babu')

  await expect(onShow(second, 'Salt and <b>oil</b>')).toBeVisible()
  await button(second, 'You have bazar duty today').click()
  await button(second, 'Edit note').click()
  await expect(button(second, 'Request access')).toBeVisible()
})

test('calculated pricing is previewed, moves with the bazar, and is frozen at close', async ({
  page,
}) => {
  await foundHouse(page, { rate: '45' })
  await openTab(page, 'Meals')
  await typeCount(page, 'Asha', 'Lunch', '4')
  await addReceipt(page, '100')
  await openScreen(page, 'Settings')
  await row(page, /^Change the rate/).click()
  await choose(page, 'Calculated')
  await expect(page.getByRole('dialog')).toContainText(
    'Before: −৳180.00−৳100.00',
  )
  await save(page)
  await expect(row(page, /^Change the rate/)).toContainText('৳25.00 a meal')
  await goBack(page)
  await addReceipt(page, '20')

  await openScreen(page, 'Switch month')
  await expect(syncBadge(page)).toHaveCount(0)
  await row(page, /^Close \w+ \d{4}/).click()
  await button(page, 'Close the month').click()
  await openScreen(page, 'Settings')
  await expect(row(page, /^Change the rate/)).toContainText('— until a meal')
  await goBack(page)
  await openScreen(page, 'History')
  await choose(page, 'Months')
  await expect(row(page, new RegExp(`^${monthName()}`))).toContainText(
    'Closed at ৳30.00',
  )
})

test('the manager renames the house and changes its symbol', async ({
  page,
}) => {
  await createHouse(page)
  await openScreen(page, 'Settings')
  await row(page, /^Name and currency/).click()
  await field(page, 'House name').fill('Flat 4A')
  await page
    .getByRole('combobox', { name: 'Currency symbol' })
    .selectOption('₹')
  await save(page)
  await goBack(page)
  await expect(page.getByRole('heading', { name: 'Flat 4A' })).toBeVisible()
  await expect(onShow(page, '₹45.00').first()).toBeVisible()
})
