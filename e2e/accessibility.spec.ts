import { AxeBuilder } from '@axe-core/playwright'
import { expect, test, type Locator, type Page } from '@playwright/test'
import { busyHouse } from './support/busyHouse'
import {
  walkAsMember,
  walkBooks,
  walkHouse,
  walkMishaps,
  walkTabs,
  walkWayIn,
  type Look,
} from './support/everyScreen'
import { newMess } from './support/mess'
import {
  addPeople,
  button,
  createHouse,
  field,
  openTab,
  todaysCell,
} from './support/steps'

test.use({ reducedMotion: 'reduce', timezoneId: 'UTC' })

const TYPED = '1234567890123456'
/** Enough for the lists of people to offer a search. */
const names = Array.from({ length: 11 }, (_, i) => `Resident ${i + 3}`)

const expectNoFaults = async (page: Page, where: string) => {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] })
  if (await page.getByRole('dialog').count()) axe.include('[aria-modal]')
  const faults = (await axe.setLegacyMode().analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)
  expect.soft(faults, where).toEqual([])
}

/** A value that is held outside a sheet reaches it late, and loses letters. */
const expectFastTyping = async (page: Page, where: string) => {
  for (const box of await page.getByRole('dialog').getByRole('textbox').all()) {
    const before = await box.inputValue()
    await box.selectText()
    await page.keyboard.type(TYPED)
    await expect.soft(box, where).toHaveValue(TYPED)
    await box.fill(before)
  }
}

const audit =
  (page: Page): Look =>
  async (name) => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme })
      await expectNoFaults(page, `${name}, ${colorScheme}`)
    }
    await expectFastTyping(page, name)
  }

test.describe('axe finds no serious fault, and no field drops letters', () => {
  test.slow()

  for (const [where, walk] of Object.entries({
    'on the tabs': walkTabs,
    'in the books': walkBooks,
    'in running the house': walkHouse,
  })) {
    test(where, async ({ page, baseURL }) => {
      const house = await busyHouse(baseURL, { names })
      if (walk === walkBooks) await house.buyPremium()
      await house.openAsManager(page)
      await walk(page, audit(page))
    })
  }

  test('for a member', async ({ page, baseURL }) => {
    await (await busyHouse(baseURL)).openAsMember(page)
    await walkAsMember(page, audit(page))
  })

  test('on the way in', ({ page }) => walkWayIn(page, audit(page)))

  test('after a mishap', ({ page, baseURL }) =>
    walkMishaps(page, audit(page), baseURL))
})

const focused = (page: Page) => page.locator(':focus')

/** Presses Tab until `target` has the focus, which must be drawn at every stop. */
const tabTo = async (target: Locator, key = 'Tab') => {
  const page = target.page()
  await expect(target).toBeVisible()
  for (let presses = 0; presses < 200; presses++) {
    if (await target.evaluate((one) => one.matches(':focus'))) return
    await page.keyboard.press(key)
    if (!(await focused(page).count())) continue
    await expect(focused(page)).not.toHaveCSS('outline-style', 'none')
    const isHidden = await focused(page).evaluate(
      (one) => !!one.closest('[aria-hidden=true]'),
    )
    expect(isHidden, 'the focus is on a hidden screen').toBe(false)
  }
  throw new Error(`${key} never reached ${target}`)
}

const activate = async (target: Locator, key = 'Enter') => {
  await tabTo(target)
  await target.page().keyboard.press(key)
}

/** Enters the grid, which is one stop of the Tab key, and moves by the arrows. */
const arrowTo = async (cell: Locator) => {
  const page = cell.page()
  await expect(cell).toBeVisible()
  await tabTo(button(page, 'Search people'))
  await page.keyboard.press('Tab')
  for (let presses = 0; presses < 40; presses++) {
    const from = (await focused(page).boundingBox())!
    const to = (await cell.boundingBox())!
    const across = to.x - from.x
    if (Math.abs(across) > to.width / 2)
      await page.keyboard.press(across > 0 ? 'ArrowRight' : 'ArrowLeft')
    else if (to.y > from.y) await page.keyboard.press('ArrowDown')
  }
  await expect(cell).toBeFocused()
}

test('a day is kept with the keyboard alone', async ({ page }) => {
  await createHouse(page)
  await addPeople(page, ['Babu'])
  const dialog = page.getByRole('dialog')
  const tab = (name: string) => page.getByRole('tab', { name })
  const save = async () => {
    await activate(button(page, 'Save'))
    await expect(dialog).toHaveCount(0)
  }

  await activate(button(page, 'Add meals'))
  await activate(button(page, "Everyone's usual"))
  await activate(button(page, 'Done'))

  await activate(button(page, 'Add bazar'))
  await expect(field(page, 'Total')).toBeFocused()
  await page.keyboard.type('400')
  await save()

  await activate(button(page, 'Record a deposit'))
  await expect(field(page, 'Amount')).toBeFocused()
  await page.keyboard.type('500')
  await tabTo(dialog.getByRole('radio', { name: 'Asha' }))
  await page.keyboard.press('ArrowRight')
  await page.keyboard.press('Space')
  await expect(dialog.getByRole('radio', { name: 'Babu' })).toBeChecked()
  await save()

  await activate(tab('Meals'))
  await arrowTo(todaysCell(page, 'Babu', 'Lunch'))
  await page.keyboard.press('Enter')
  await expect(focused(page)).toHaveAccessibleName(/^Babu, Lunch, .*: 2$/)

  await activate(tab('Dashboard'))
  await activate(button(page, /^Balances/))
  await tabTo(page.getByTestId('balance-Babu'))
  await expect(focused(page)).toContainText('Credit৳365.00')
})

test('the focus moves into a sheet, stays there and comes back', async ({
  page,
}) => {
  await createHouse(page)
  await addPeople(page, ['Babu'])
  const within = page.locator('[role=dialog]:focus-within')
  for (const name of ['Add meals', 'Add bazar']) {
    await activate(button(page, name))
    await expect(within).toBeVisible()
    for (const key of ['Tab', 'Shift+Tab']) {
      for (let presses = 0; presses < 25; presses++) {
        await page.keyboard.press(key)
        expect(await within.count()).toBe(1)
      }
    }
    await page.keyboard.press('Escape')
    await expect(button(page, name)).toBeFocused()
  }
})

test('a cell is heard as its person, meal, date and count', async ({
  page,
  baseURL,
}) => {
  await (await newMess(baseURL)).asha.open(page)
  await openTab(page, 'Meals')
  await button(page, 'Babu, Dinner, Mon, Mar 31: empty').click()
  await expect(focused(page)).toHaveAccessibleName(
    'Babu, Dinner, Mon, Mar 31: 0.5',
  )
})
