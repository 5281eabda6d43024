import { randomUUID } from 'node:crypto'
import { expect, test } from '@playwright/test'
import { newMess, shown } from './support/mess'
import { button, field, openScreen } from './support/steps'

const feedBabu = (mess, count) =>
  mess.asha.make('PUT', `/months/${mess.monthId}/meals`, {
    cells: [
      { memberId: mess.babu.id, date: '2025-03-04', slot: 'lunch', count },
    ],
    updatedAt: new Date().toISOString(),
  })

const openBabusStatement = async (page) => {
  await openScreen(page, 'Balances')
  await button(page, /^Babu/).click()
}

test('a month cannot close while someone waits to take over a name, and names bazar that nobody pays for', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  const claimedId = randomUUID()
  await mess.asha.make('POST', '/members', {
    id: claimedId,
    displayName: 'Babu Das',
  })
  await mess.babu.make('POST', `/members/${claimedId}/claim`, {})
  await mess.addReceipt(300_000)
  await mess.asha.open(page)
  await openScreen(page, 'Switch month')
  await expect(
    shown(page, /nobody will be billed for ৳3,000\.00/),
  ).toBeVisible()
  await expect(button(page, 'Close March 2025')).toBeDisabled()
  await button(page, /^Deny/).click()
  await expect(button(page, 'Close March 2025')).toBeEnabled()
})

test('a statement tells of what was paid after the month, and asks only for the rest', async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await feedBabu(mess, 4)
  await mess.asha.make('POST', '/months/2025-04/deposits', {
    id: randomUUID(),
    memberId: mess.babu.id,
    date: '2025-04-02',
    amount: 10_000,
  })
  await mess.asha.open(page)
  await openBabusStatement(page)
  await expect(page.getByTestId('statement-standing')).toHaveText('Owes৳180.00')
  await expect(shown(page, /counted next month: ৳100\.00/)).toBeVisible()
  await button(page, 'Record what they owe').click()
  await expect(field(page, 'Amount')).toHaveValue('80')
})

test("a closed statement's meal line opens that person's day, read-only", async ({
  page,
  baseURL,
}) => {
  const mess = await newMess(baseURL)
  await feedBabu(mess, 2)
  await mess.closeMonth()
  await mess.asha.open(page)
  await openScreen(page, 'History')
  await page.getByRole('radio', { name: 'Months' }).click()
  await button(page, /^March 2025/).click()
  await openBabusStatement(page)
  await button(page, /^Tue, Mar 4,/).click()
  const sheet = page.getByRole('dialog', { name: 'Babu · Tue, Mar 4' })
  await expect(sheet).toContainText('Asha set it to 2')
  await expect(sheet.getByRole('button')).toHaveCount(1)
})
