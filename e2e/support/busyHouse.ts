import { randomUUID } from 'node:crypto'
import { daysOf, monthOf, shiftMonth } from '@mess/shared/ledger/dates'
import { expect, type Page } from '@playwright/test'
import { signUp } from '../../services/api/test/support/http'

interface Options {
  name?: string
  names?: string[]
  /** In hundredths. Every other amount is a fraction of it. */
  largest?: number
}

/** Asha's house, with something of every kind in this month and last month closed. */
export const busyHouse = async (
  url: string,
  { name = 'Flat 3B', names = ['Chitra'], largest = 300_000 }: Options = {},
) => {
  const today = new Date().toISOString().slice(0, 10)
  const monthId = monthOf(today)
  const lastMonth = shiftMonth(monthId, -1)
  const [asha, babu] = [await signUp(url, 'Asha'), await signUp(url, 'Babu')]
  const { id, joinToken } = await asha.must('POST', '/houses', {
    name,
    currency: '৳',
    pricingMode: 'fixed',
    fixedRate: Math.round(largest / 200),
    timeZone: 'UTC',
    firstMonth: lastMonth,
  })
  const root = `/houses/${id}`
  const post = (path, body, user = asha) => user.must('POST', root + path, body)
  const put = (path, body) => asha.must('PUT', root + path, body)
  const enter = (list, entry, date = today) =>
    post(`/months/${monthOf(date)}/${list}`, {
      id: randomUUID(),
      date,
      ...entry,
    })

  await babu.must('POST', '/houses/join', { joinToken })
  await post('/member-lists', {
    people: names.map((displayName) => ({ id: randomUUID(), displayName })),
  })
  const ids = (await asha.get(`${root}/members`)).map((member) => member.id)
  const eat = (date) =>
    put(`/months/${monthOf(date)}/meals`, {
      cells: ids.flatMap((memberId, i) => [
        { memberId, date, slot: 'lunch', count: 1 + (i % 3) / 2 },
        { memberId, date, slot: 'dinner', count: 1 },
      ]),
      updatedAt: new Date().toISOString(),
    })
  const receipt = (shopperId, amount, date?) =>
    enter('bazar', { shopperId, amount, items: [{ name: 'Rice' }] }, date)

  await eat(`${lastMonth}-10`)
  await receipt(ids[0], largest, `${lastMonth}-10`)
  const { seq } = await asha.get(`${root}/months/${lastMonth}/balances`)
  await post('/months', { id: monthId, carryForward: true, previewedSeq: seq })
  for (const date of daysOf(monthId)
    .filter((day) => day <= today)
    .slice(-4))
    await eat(date)
  for (const [i, memberId] of ids.slice(0, 5).entries()) {
    const amount = Math.floor(largest / (i + 1))
    await receipt(memberId, amount - 1)
    await enter('deposits', { memberId, amount, kind: 'cash' })
  }
  await enter('utilities', { name: 'Gas cylinder', amount: largest })
  await enter('special-meals', {
    label: 'Kacchi biryani',
    totalCost: largest,
    participants: ids
      .slice(0, 4)
      .map((memberId) => ({ memberId, portions: 1 })),
  })
  await put('/bazar-note', { text: 'Oil, salt and green chillies.' })
  await put(`/months/${monthId}/duties/${today}`, { memberId: ids[2] })
  await post('/notices', { id: randomUUID(), text: 'No water on Friday.' })
  await post('/requests', { id: randomUUID(), permission: 'bazarEntry' }, babu)

  const opener = (user) => async (page: Page) => {
    await page.goto(`${url}/health`)
    await page.evaluate((items) => void Object.assign(localStorage, items), {
      session: JSON.stringify({
        server: url,
        session: { token: user.token, user: user.user },
      }),
      [`house|${url}|${user.user.id}|`]: id,
    })
    await page.goto(url)
    await expect(page.getByTestId('my-balance')).toBeVisible()
  }
  return {
    openAsManager: opener(asha),
    openAsMember: opener(babu),
    buyPremium: () =>
      post('/premium', { id: randomUUID(), productId: 'premium.single' }),
  }
}
