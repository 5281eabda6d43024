import { expect } from '@playwright/test'
import {
  choose,
  foundHouse,
  monthName,
  onShow,
  tick,
  toast,
  totalOf,
} from './support/money'
import { test } from './support/phones'
import {
  addDeposit,
  addPeople,
  addReceipt,
  button,
  createHouse,
  field,
  goBack,
  joinByLink,
  openTab,
  save,
} from './support/steps'

test('a deposit starts with nobody chosen, a receipt with its author, and each is confirmed in words', async ({
  page,
}) => {
  await createHouse(page)
  await addPeople(page, ['Babu', 'Mitu'])

  await button(page, 'Record a deposit').click()
  await expect(field(page, 'Amount')).toBeFocused()
  await page.keyboard.type('500')
  await expect(
    page
      .getByRole('radiogroup', { name: 'Member' })
      .getByRole('radio', { checked: true }),
  ).toHaveCount(0)
  await choose(page, 'Babu')
  await save(page)
  await expect(toast(page, "Babu's deposit of ৳500.00 added.")).toBeVisible()

  await button(page, 'Add bazar').click()
  await expect(field(page, 'Total')).toBeFocused()
  await page.keyboard.type('120')
  await save(page)
  await expect(toast(page, "Asha's receipt of ৳120.00 added.")).toBeVisible()
})

test('one amount for several people asks about a repeat, and is undone at once', async ({
  page,
}) => {
  await createHouse(page)
  await addPeople(page, ['Babu', 'Mitu'])
  await addDeposit(page, 'Babu', '500')
  await button(page, 'Add deposit').click()
  await field(page, 'Amount').fill('500')
  await button(page, 'Several people').click()
  await button(page, 'Save').click()
  await expect(onShow(page, 'Choose whose money this is.')).toBeVisible()
  await button(page, 'Choose everyone').click()
  await tick(page, 'Asha')
  await expect(onShow(page, '৳1,000.00 in all')).toBeVisible()
  await button(page, 'Save').click()
  await expect(onShow(page, /already entered for Babu\.$/)).toBeVisible()
  await button(page, 'Save anyway').click()

  const total = totalOf(page, /^Cash deposited in/)
  await expect(total).toContainText('৳1,500.00')
  await expect(toast(page, '৳500.00 each added for Babu, Mitu')).toBeVisible()
  await expect(page.getByText('Duplicate?')).toHaveCount(0)
  await button(page, 'Undo').click()
  await expect(total).toContainText('৳500.00')

  await button(page, 'Add deposit').click()
  await field(page, 'Amount').fill('500')
  await button(page, 'Several people').click()
  await button(page, 'Choose everyone').click()
  await button(page, 'Save').click()
  await button(page, 'Save only the others').click()
  await expect(toast(page, 'each added for Asha, Mitu')).toBeVisible()
  await expect(total).toContainText('৳1,500.00')
})

test('two receipts that met only by syncing are marked', async ({
  page,
  second,
  context,
}) => {
  await createHouse(page)
  await joinByLink(page, second)
  await button(second, 'Add bazar').click()
  await button(second, 'Request access').click()
  await page
    .getByRole('button', { name: /^Approve/ })
    .last()
    .click()
  await field(second, 'Total').fill('400')
  await choose(second, 'Asha')
  await goBack(page)
  await addReceipt(page, '1')
  await context.setOffline(true)
  await addReceipt(page, '400')
  await save(second)
  await context.setOffline(false)
  await expect(onShow(page, 'Duplicate?')).toHaveCount(2)
})

test('after the month has ended, bazar goes to the waiting month unless it is dated back', async ({
  page,
}) => {
  await foundHouse(page, { rate: '45', firstMonth: monthName(1) })
  await addReceipt(page, '400')
  await expect(toast(page, `It waits in ${monthName()}.`)).toBeVisible()
  const total = totalOf(page, /^Bazar in/)
  await expect(total).toContainText(`৳0.00Bazar in ${monthName(1)}`)

  await button(page, 'Add receipt').click()
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked()
  await field(page, 'Total').fill('70')
  await choose(page, new RegExp(`${monthName(1).slice(0, 3)} 28$`))
  await save(page)
  await expect(total).toContainText('৳70.00')

  await expect(onShow(page, `1 entry waits in ${monthName()}.`)).toBeVisible()
  await button(page, 'Show').click()
  await expect(total).toContainText(`৳400.00Bazar in ${monthName()}`)
})

test('an item is changed in place, and the plus key makes a sum', async ({
  page,
}) => {
  await createHouse(page)
  await button(page, 'Add bazar').click()
  for (const [name, price] of [
    ['Rice', '300'],
    ['Oil', '180'],
  ]) {
    await field(page, 'Item').fill(name)
    await field(page, 'Price').fill(price)
    await button(page, 'Add item').click()
  }
  await button(page, 'Change Rice').click()
  await field(page, 'New price').fill('lots')
  await button(page, 'Done').click()
  await expect(onShow(page, /^Use digits only/)).toBeVisible()
  await field(page, 'New price').fill('320')
  await field(page, 'Name').fill('Red rice')
  await button(page, 'Done').click()
  await expect(button(page, 'Change Red rice')).toContainText('৳320.00')
  await expect(field(page, 'Total')).toHaveValue('500')
  await button(page, 'Change Oil').click()
  await button(page, 'Remove Red rice').click()
  await expect(field(page, 'Total')).toHaveValue('180')

  await button(page, 'Plus').click()
  await page.keyboard.type('20')
  await expect(field(page, 'Total')).toHaveValue('180+20')
  await save(page)
  await openTab(page, 'Bazar')
  await expect(
    page.getByRole('button', { name: /Asha.*· Oil.*৳200\.00/ }),
  ).toBeVisible()
})

test('each filter and order of the receipts shows its total', async ({
  page,
}) => {
  await foundHouse(page, { rate: '45', firstMonth: monthName(1) })
  await addPeople(page, ['Babu', 'Mitu'])
  await openTab(page, 'Bazar')
  const day = (n) => new RegExp(`${monthName(1).slice(0, 3)} ${n}$`)
  for (const [name, n, amount] of [
    ['Asha', 1, '20'],
    ['Babu', 2, '300'],
    ['Asha', 2, '4'],
  ]) {
    await button(page, 'Add receipt').click()
    await field(page, 'Total').fill(amount)
    await choose(page, name)
    await choose(page, day(n))
    await save(page)
  }
  const rows = page.getByRole('button', { name: /(Asha|Babu).*৳\d/ })
  await choose(page, 'Largest')
  await expect(rows).toHaveText([/৳300/, /৳20/, /৳4/])
  await choose(page, 'Oldest')
  await expect(rows).toHaveText([/৳20/, /৳300/, /৳4/])
  await choose(page, 'By day')
  await expect(page.getByRole('heading', { name: /৳/ })).toHaveText([
    / 2 · ৳304\.00/,
    / 1 · ৳20\.00/,
  ])

  await button(page, 'Filter').click()
  const total = totalOf(page, /^Total of these receipts/)
  await choose(page, 'Asha')
  await expect(total).toContainText('৳24.00')
  await page
    .getByRole('radiogroup', { name: 'From' })
    .getByRole('radio', { name: day(2) })
    .click()
  await expect(total).toContainText('৳4.00')
  await page
    .getByRole('radiogroup', { name: 'To' })
    .getByRole('radio', { name: day(1) })
    .click()
  await expect(total).toContainText('৳20.00')
})

test('a double tap opens a sheet, and a later tap outside hands the focus back', async ({
  page,
}) => {
  await page.clock.install()
  await createHouse(page)
  await page.clock.pauseAt(Date.now() + 60_000)
  const { x, y } = (await button(page, 'Add bazar').boundingBox())!
  await page.mouse.click(x + 20, y + 20)
  await expect(page.getByRole('dialog')).toBeAttached()
  await page.mouse.click(100, 4)
  await page.clock.runFor(600)
  await page.clock.resume()
  await expect(field(page, 'Total')).toBeFocused()
  await page.mouse.click(100, 4)
  await expect(button(page, 'Add bazar')).toBeFocused()
})
