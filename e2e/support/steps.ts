import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true })

/** The one on show: a tab that is out of sight is not redrawn. */
export const syncBadge = (page: Page) =>
  page.getByTestId('sync-badge').filter({ visible: true })

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click()

export const openScreen = async (page: Page, name: string) => {
  await openTab(page, 'Dashboard')
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click()
}

export const goBack = (page: Page) =>
  page.getByLabel(/, back$|^Go back$/).click()

export const signUp = async (page: Page, name: string, at = '/') => {
  const email = `${randomUUID()}@example.com`
  await page.goto(at)
  await field(page, 'Your name').fill(name)
  await field(page, 'Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill('rice and dal')
  await button(page, 'Create account').click()
  return email
}

/** Signs Asha up and creates her house at 45 a meal. */
export const createHouse = async (page: Page, at = '/') => {
  const email = await signUp(page, 'Asha', at)
  await button(page, 'Create a house').click()
  await field(page, 'House name').fill('Flat 3B')
  await field(page, 'Rate per meal').fill('45')
  await button(page, 'Create house').click()
  await expect(page.getByTestId('house-id')).toBeVisible()
  return email
}

/** Leaves the manager on People, and Babu on the house's Dashboard. */
export const joinByLink = async (manager: Page, joiner: Page) => {
  await openScreen(manager, 'People')
  await signUp(
    joiner,
    'Babu',
    await manager.getByTestId('join-link').innerText(),
  )
  await expect(joiner.getByRole('heading', { name: 'Flat 3B' })).toBeVisible()
}

export const addPeople = async (page: Page, names: string[]) => {
  await openScreen(page, 'People')
  await button(page, 'Paste a list of names').click()
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .fill(names.join('\r\n\r\n'))
  await button(page, /^Add \d+ p/).click()
  await goBack(page)
}

export const todaysCell = (page: Page, name: string, slot: string) => {
  const today = new Intl.DateTimeFormat('en', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  }).format(new Date())
  return page.getByRole('button', { name: `${name}, ${slot}, ${today}:` })
}

export const save = async (page: Page) => {
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

export const typeCount = async (
  page: Page,
  name: string,
  slot: string,
  count: string,
) => {
  await todaysCell(page, name, slot).click({ delay: 800 })
  await page.getByRole('dialog').getByRole('textbox').fill(count)
  await save(page)
}

export const addReceipt = async (page: Page, total: string) => {
  await openTab(page, 'Bazar')
  await button(page, 'Add receipt').first().click()
  await field(page, 'Total').fill(total)
  await save(page)
}

export const addDeposit = async (page: Page, name: string, amount: string) => {
  await openTab(page, 'Money')
  await button(page, 'Add deposit').first().click()
  await field(page, 'Amount').fill(amount)
  await page.getByRole('radio', { name }).click()
  await save(page)
}
