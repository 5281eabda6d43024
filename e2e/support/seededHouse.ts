import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import { PASSWORD, signUp } from '../../services/api/test/support/http'
import { button, field } from './steps'

export const SHRABANTI = 'শ্রাবন্তী'

/**
 * Asha's house, made through the API. January 2025 is closed at a fixed 45 and
 * February at a calculated 50; March is open, with Shrabanti ৳200 short.
 */
export const seedHouse = async (url: string, size = 3) => {
  const asha = await signUp(url, 'Asha')
  const { id } = await asha.must('POST', '/houses', {
    name: 'মেস ৩বি',
    currency: '৳',
    pricingMode: 'fixed',
    fixedRate: 4500,
    timeZone: 'Asia/Dhaka',
    firstMonth: '2025-01',
  })
  const post = (path, body) => asha.must('POST', `/houses/${id}${path}`, body)
  const enter = (table, date, entry) =>
    post(`/months/${date.slice(0, 7)}/${table}`, {
      id: randomUUID(),
      date,
      ...entry,
    })
  const eat = (cells) =>
    asha.must(
      'PUT',
      `/houses/${id}/months/${cells[0].date.slice(0, 7)}/meals`,
      {
        cells,
        updatedAt: new Date().toISOString(),
      },
    )
  const close = async (from, next, pricing) => {
    const { seq } = await asha.get(`/houses/${id}/months/${from}/balances`)
    await post('/months', { id: next, carryForward: false, previewedSeq: seq })
    await asha.must('PATCH', `/houses/${id}`, pricing)
  }

  const [{ id: ashaId }] = await asha.get(`/houses/${id}/members`)
  const people = Array.from({ length: size - 1 }, (_, i) => ({
    id: randomUUID(),
    displayName: i ? `Resident ${i + 2}` : SHRABANTI,
  }))
  await post('/member-lists', { people })
  const receipt = (date, amount, items = []) =>
    enter('bazar', date, { shopperId: ashaId, amount, items })
  const lunch = (date, count, memberId = ashaId) => ({
    memberId,
    date,
    slot: 'lunch',
    count,
  })

  await eat([lunch('2025-01-10', 5)])
  await receipt('2025-01-10', 26_000)
  await close('2025-01', '2025-02', { pricingMode: 'calculated' })
  await eat([lunch('2025-02-10', 6)])
  await receipt('2025-02-10', 30_000)
  await close('2025-02', '2025-03', { pricingMode: 'fixed', fixedRate: 5000 })
  await eat([
    lunch('2025-03-01', 2.5),
    lunch('2025-03-31', 4, people[0].id),
    ...people.slice(1).map((one) => lunch('2025-03-15', 1, one.id)),
  ])
  const items = ['=1+1', 'চাল, ডাল', '<b>rice</b>'].map((name) => ({ name }))
  await receipt('2025-03-01', 125_050, items)

  return {
    asha,
    enter,
    eat,
    people,
    buyPremium: () =>
      post('/premium', { id: randomUUID(), productId: 'premium.single' }),
  }
}

export const openSeededHouse = async (page: Page, { asha }) => {
  await page.goto('/')
  await page.getByRole('radio', { name: 'I have an account' }).click()
  await field(page, 'Email').fill(asha.user.email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await button(page, 'Sign in').click()
  await button(page, /মেস ৩বি/).click()
  await expect(page.getByTestId('house-id')).toBeVisible()
}
