import { expect, type Page } from '@playwright/test'
import { test } from './support/phones'
import {
  button,
  createHouse,
  field,
  goBack,
  joinByLink,
  openScreen,
  openTab,
} from './support/steps'

const TEXT = 'No gas on Friday: <b>lunch</b> is from outside'

/** Stands in for the browser's notifications, and lists their titles in `shown`. */
const stubNotifications = (page: Page, permission: NotificationPermission) =>
  page.addInitScript((permission) => {
    const shown: string[] = []
    class Notification {
      static permission = permission
      constructor(title: string) {
        shown.push(title)
      }
    }
    Object.assign(window, { Notification, shown })
  }, permission)

const pin = async (page: Page, text: string) => {
  await button(page, 'Pin a notice').click()
  await field(page, 'Notice').fill(text)
  await button(page, 'Pin notice').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

const openBoardWithBabu = async (manager: Page, member: Page) => {
  await createHouse(manager)
  await joinByLink(manager, member)
  await goBack(manager)
  await openScreen(manager, 'Notice Board')
}

test('11. a pinned notice notifies a member, who is listed once he opens it', async ({
  page,
  second,
}) => {
  await stubNotifications(second, 'granted')
  await openBoardWithBabu(page, second)
  await openTab(second, 'Money')
  await pin(page, TEXT)

  await expect(second.getByRole('alert')).toContainText(TEXT)
  await expect.poll(() => second.evaluate('shown')).toEqual(['New notice'])
  await expect(page.getByTestId('non-reader')).toHaveText([/Babu/])

  await button(second, 'Read notice').click()
  await expect(page.getByTestId('reader')).toHaveText([/Asha/, /Babu/])
  await expect(page.getByTestId('non-reader')).toHaveCount(0)
  await expect(button(second, 'Take down')).toHaveCount(0)
})

test('a notice pinned while a phone was closed is unread at its next launch', async ({
  page,
  second,
}) => {
  await openBoardWithBabu(page, second)
  await second.goto('about:blank')
  await pin(page, 'Rent is due')
  await pin(page, TEXT)
  await second.goto('/')
  await expect(button(second, `Unread notice: ${TEXT}`)).toBeVisible()

  await button(page, 'Take down').click()
  await expect(page.getByText('Nothing is pinned')).toBeVisible()
  await expect(button(second, /^Unread notice/)).toHaveCount(0)
  await button(page, 'Pin again').last().click()
  await expect(button(second, 'Unread notice: Rent is due')).toBeVisible()
})

for (const permission of ['denied', 'granted'] as const) {
  test(`a reminder outlasts a reload and comes due, with notifications ${permission}`, async ({
    page,
  }) => {
    await stubNotifications(page, permission)
    await page.clock.install({ time: new Date().setHours(12, 0, 0, 0) })
    await createHouse(page)
    await openScreen(page, 'Settings')
    await page.getByRole('switch', { name: 'Lunch reminder' }).click()
    const time = page.getByLabel('Time of the lunch reminder')
    await time.selectOption('12:30')
    await page.reload()
    await openScreen(page, 'Settings')
    await expect(time).toHaveValue('12:30')
    await page.clock.fastForward('31:00')

    const due = 'Time to mark your lunch'
    if (permission === 'granted') {
      await expect.poll(() => page.evaluate('shown')).toEqual([due])
      return
    }
    const alert = page.getByRole('alert').filter({ hasText: due })
    await expect(alert).toContainText('Notifications are blocked')
    await button(page, 'Open Meals').click()
    await expect(page.getByTestId('month-total')).toBeVisible()
  })
}
