import { expect, test } from '@playwright/test'
import { attachPrinter } from './support/printer'
import { openSeededHouse, seedHouse } from './support/seededHouse'
import { button, openScreen } from './support/steps'

const openReport = async (page, baseURL, size = 3) => {
  const house = await seedHouse(baseURL, size)
  await house.buyPremium()
  const print = await attachPrinter(page)
  await openSeededHouse(page, house)
  await openScreen(page, 'Report Export')
  return print
}

const untick = async (page, ...names) => {
  for (const name of names) await page.getByRole('checkbox', { name }).click()
}

test('12. with Bazar unticked, the PDF has the other four sections', async ({
  page,
  baseURL,
}) => {
  const print = await openReport(page, baseURL)
  await untick(page, 'Bazar')
  const { text } = await print()
  expect(text.match(/^\w+ report$/gm)).toEqual([
    'Summary report',
    'Analysis report',
    'Meal report',
    'Manager report',
  ])
  expect(text).toContain('−৳200.00')
  expect(text).not.toContain('rice')

  await untick(page, 'Summary', 'Analysis', 'Meal', 'Manager')
  await expect(button(page, 'Export PDF')).toBeDisabled()
})

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })
    test('offline, a receipt prints as typed, on its day, in the bundled font', async ({
      page,
      context,
      baseURL,
    }) => {
      const print = await openReport(page, baseURL)
      await untick(page, 'Summary')
      await page.evaluate(() => document.fonts.ready)
      await context.setOffline(true)
      const { pdf, text, fonts } = await print()
      expect(text).toMatch(/Sat, Mar 1 Asha =1\+1 .*<b>rice<\/b> .*৳1,250\.50/)
      expect(fonts).toEqual(['loaded', 'loaded'])
      expect(pdf.toString('latin1')).toContain('NotoSansBengali')
    })
  })
}

test('a 31-day grid of 60 people repeats its headings on every page', async ({
  page,
  baseURL,
}) => {
  const print = await openReport(page, baseURL, 60)
  await untick(page, 'Summary', 'Analysis', 'Bazar', 'Manager')
  const { pages, text } = await print()
  expect(pages).toHaveLength(4)
  for (const one of pages) expect(one).toMatch(/Member 1 2 3 .* 30 31 Total/)
  expect(text.match(/Resident \d+/g)).toHaveLength(58)
})
