import { resetLink } from '@mess/shared/input/resetLink'
import { expect, type Page } from '@playwright/test'
import { goOffline, goOnline, newMess } from './mess'
import {
  addReceipt,
  button,
  goBack,
  openScreen,
  openTab,
  signUp,
} from './steps'

/** Called on each screen and sheet while it is on show. */
export type Look = (name: string) => Promise<void>

const stepsOf = (page: Page, look: Look) => {
  const dialog = page.getByRole('dialog')
  const press = (name: string | RegExp) => button(page, name).first().click()
  return {
    press,
    tab: async (name: string) => {
      await openTab(page, name)
      await look(name)
    },
    pane: async (name: string) => {
      await page.getByRole('radio', { name, exact: true }).click()
      await look(name)
    },
    sheet: async (name: string, opener: string | RegExp = name) => {
      await press(opener)
      await expect(dialog).toBeVisible()
      await look(name)
      await dialog.getByRole('button', { name: 'Close', exact: true }).click()
      const discard = dialog.getByRole('button', { name: 'Discard' })
      if (await discard.isVisible()) await discard.click()
      await expect(dialog).toHaveCount(0)
    },
    screen: async (name: string, inside?: () => Promise<void>) => {
      await openScreen(page, name)
      await look(name)
      await inside?.()
      await goBack(page)
    },
  }
}

export const walkTabs = async (page: Page, look: Look) => {
  const { tab, pane, sheet, press } = stepsOf(page, look)
  await tab('Dashboard')
  await sheet('Needs attention')
  await sheet('Add meals')
  await sheet('Usual and away')
  await tab('Meals')
  await tab('Bazar')
  await sheet('Add receipt')
  await sheet('Edit receipt', /Rice/)
  await press('Filter')
  await look('Filter')
  await tab('Money')
  await sheet('Add deposit')
  await pane('Utilities')
  await sheet('Add bill')
  await sheet('Who shares', /^Who shares/)
  await pane('Special meals')
  await sheet('Edit special meal', /Kacchi/)
  await openTab(page, 'Meals')
  await button(page, /^Asha, Lunch, .*: 1$/)
    .last()
    .click({ delay: 800 })
  await look('Cell')
  await press('Close')
}

export const walkBooks = async (page: Page, look: Look) => {
  const { screen, pane, sheet } = stepsOf(page, look)
  await screen('Balances')
  await screen('My balance', () =>
    sheet('Bills', /^\w+, \w+ \d+, Utility share/),
  )
  await screen('History', async () => {
    await pane('Trash')
    await pane('Months')
  })
  await screen('Switch month', () => sheet('Close month', /^Close \w+ \d{4}/))
  await screen('Member Stats')
  await screen('Analysis')
  await screen('Report Export')
}

export const walkHouse = async (page: Page, look: Look) => {
  const { screen, sheet, press } = stepsOf(page, look)
  await screen('People', async () => {
    await sheet('Add person')
    await sheet('Paste a list of names')
    await sheet('QR code')
    await sheet('Member', /^Babu(?! asks)/)
  })
  await screen('Notice Board', () => sheet('Pin a notice'))
  await screen('Oil, salt', async () => {
    await sheet('Edit note')
    await sheet('Duty', /Nobody/)
  })
  await screen('Settings', async () => {
    for (const name of [
      'Name and currency',
      'Change the rate',
      'Count the box',
      'Opening balances',
    ])
      await sheet(name, new RegExp(`^${name}`))
    await button(page, /^Premium/).click()
    await look('Premium')
    await press('Go back')
  })
}

/** What a member without permissions meets in place of the forms. */
export const walkAsMember = async (page: Page, look: Look) => {
  const { tab, sheet, screen } = stepsOf(page, look)
  await tab('Dashboard')
  await sheet('Add meals')
  await sheet('Add bazar')
  await tab('Bazar')
  await sheet('Receipt', /Rice/)
  await screen('Report Export')
}

export const walkWayIn = async (page: Page, look: Look) => {
  const { pane, press, sheet } = stepsOf(page, look)
  await page.goto(resetLink('', 'unused'))
  await expect(button(page, 'Save password')).toBeVisible()
  await look('Reset')
  await press('Keep my old password')
  await press('Create account')
  await look('Sign-up')
  await pane('I have an account')
  await press('Forgot password?')
  await look('Forgot')
  await signUp(page, 'Asha')
  await expect(page.getByText('No house yet')).toBeVisible()
  await look('House Picker')
  await sheet('Create a house')
  await sheet('Join a house')
}

export const walkMishaps = async (page: Page, look: Look, server: string) => {
  const { tab, press } = stepsOf(page, look)
  const mess = await newMess(server)
  await mess.asha.open(page)
  await goOffline(page)
  await addReceipt(page, '120')
  await look('Offline')
  await mess.closeMonth()
  await goOnline(page)
  await tab('Dashboard')
  await press('Review')
  await look('Not saved')
  await goBack(page)

  // Every screen formats a number, so this makes the next one fail to draw.
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      value: null,
    })
  })
  await openScreen(page, 'Balances')
  await expect(button(page, 'Try again')).toBeVisible()
  await look('Crash')
}
