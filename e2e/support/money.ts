import { expect, type Page } from '@playwright/test'
import { button, field, openTab, save, signUp } from './steps'

export const monthName = (back = 0) => {
  const now = new Date()
  return new Intl.DateTimeFormat('en', {
    month: 'long',
    year: 'numeric',
  }).format(new Date(now.getFullYear(), now.getMonth() - back, 15))
}

export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click()

export const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).click()

export const toast = (page: Page, text: string | RegExp) =>
  page.getByRole('alert').filter({ hasText: text })

export const onShow = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true })

/** The list's total, which is drawn just over its label. */
export const totalOf = (page: Page, label: RegExp) =>
  onShow(page, label).locator('..')

/** Signs Asha up and creates her house: at `rate`, or without one calculated. */
export const foundHouse = async (
  page: Page,
  { rate, firstMonth }: { rate?: string; firstMonth?: string } = {},
) => {
  await signUp(page, 'Asha')
  await button(page, 'Create a house').click()
  await field(page, 'House name').fill('Flat 3B')
  if (rate) await field(page, 'Rate per meal').fill(rate)
  else await choose(page, 'Calculated')
  if (firstMonth)
    await page
      .getByRole('combobox', { name: 'First month' })
      .selectOption({ label: firstMonth })
  await button(page, 'Create house').click()
  await expect(page.getByTestId('house-id')).toBeVisible()
}

export const addBill = async (page: Page, name: string, amount: string) => {
  await openTab(page, 'Money')
  await choose(page, 'Utilities')
  await button(page, 'Add bill').click()
  await field(page, 'Amount').fill(amount)
  await field(page, 'What for').fill(name)
  await save(page)
}

/** Fills the form of a feast with a portion each, and leaves it open. */
export const fillFeast = async (page: Page, cost: string, eaters: string[]) => {
  await openTab(page, 'Money')
  await choose(page, 'Special meals')
  await button(page, 'Add special meal').click()
  await field(page, 'Total cost').fill(cost)
  await field(page, 'Occasion').fill('Feast')
  for (const name of eaters) await tick(page, name)
}
