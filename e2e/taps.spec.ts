import { expect, test } from '@playwright/test'
import { addPeople, button, createHouse, field, openTab } from './support/steps'

/** Counts the fingers that land on the page while `act` runs. */
const tapsOf = async (page, act) => {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 }
    addEventListener('pointerdown', () => seen.taps++, true)
    return seen
  })
  await act()
  return counter.evaluate(({ taps }) => taps)
}

const boarders = (count) =>
  Array.from({ length: count }, (_, i) => `${i + 1}. Boarder ${i + 1}`)

const mealsToday = (page) =>
  page.getByText('Meals today', { exact: true }).locator('..')

const expectEaters = (page, counts) =>
  expect(page.getByRole('dialog').getByText(/^\d+ members$/)).toHaveText(
    counts.map((count) => `${count} members`),
  )

for (const size of [12, 60]) {
  test(`an ordinary day for ${size} takes two taps, an exception at most two more, my dinner one`, async ({
    page,
  }) => {
    await createHouse(page)
    await addPeople(page, boarders(size - 1))

    const day = await tapsOf(page, async () => {
      await button(page, 'Add meals').tap()
      await button(page, "Everyone's usual").tap()
    })
    await expectEaters(page, [0, size, size])
    expect(day).toBe(2)

    const last = `Boarder ${size - 1}`
    const exception = await tapsOf(page, async () => {
      if (size > 12) {
        await field(page, 'Search by name').tap()
        await page.keyboard.type(last)
      }
      await button(page, `Less Lunch for ${last}`).tap()
    })
    await expectEaters(page, [0, size - 1, size])
    expect(exception).toBe(size > 12 ? 2 : 1)

    await button(page, 'Done').tap()
    await expect(mealsToday(page)).toHaveText(`${size * 2 - 1}Meals today`)
    const dinner = await tapsOf(page, () =>
      page.getByRole('switch', { name: 'My Dinner' }).tap(),
    )
    await expect(mealsToday(page)).toHaveText(`${size * 2 - 2}Meals today`)
    expect(dinner).toBe(1)
  })
}

test('a receipt takes two taps and the amount, and a deposit three', async ({
  page,
}) => {
  await createHouse(page)
  await addPeople(page, boarders(11))

  const receipt = await tapsOf(page, async () => {
    await button(page, 'Add bazar').tap()
    await expect(field(page, 'Total')).toBeFocused()
    await page.keyboard.type('640')
    await button(page, 'Save').tap()
  })
  await expect(page.getByRole('dialog')).toHaveCount(0)
  const deposit = await tapsOf(page, async () => {
    await button(page, 'Record a deposit').tap()
    await expect(field(page, 'Amount')).toBeFocused()
    await page.keyboard.type('2000')
    await page
      .getByRole('dialog')
      .getByLabel('Boarder 7', { exact: true })
      .tap()
    await button(page, 'Save').tap()
  })
  await expect(button(page, /Cash in hand/)).toContainText('৳1,360.00')
  expect({ receipt, deposit }).toEqual({ receipt: 2, deposit: 3 })
  await openTab(page, 'Money')
  await expect(button(page, /Boarder 7.*2,000\.00/)).toBeVisible()
})
