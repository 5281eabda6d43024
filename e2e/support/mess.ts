import { randomUUID } from 'node:crypto'
import { shiftMonth } from '@mess/shared/ledger/dates'
import { unpackBooks } from '@mess/shared/ledger/packing'
import { memberOfUser } from '@mess/shared/ledger/roster'
import { expect, type Page } from '@playwright/test'
import { button, field, syncBadge } from './steps'

const PASSWORD = 'rice and dal'

const callerOf =
  (server: string, token = '') =>
  async (method: string, path: string, body?: object) => {
    const reply = await fetch(server + path, {
      method,
      headers: {
        'idempotency-key': randomUUID(),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    })
    if (!reply.ok) throw new Error(`${method} ${path}: ${await reply.text()}`)
    return reply.json()
  }

const newUser = async (server: string, displayName: string) => {
  const email = `${randomUUID()}@example.com`
  const session = await callerOf(server)('POST', '/auth/register', {
    displayName,
    email,
    password: PASSWORD,
  })
  return { email, session, call: callerOf(server, session.token) }
}
type User = Awaited<ReturnType<typeof newUser>>

/** Asha's house with Babu in it, set up through the API. Its open month is March 2025. */
export const newMess = async (server: string) => {
  const [asha, babu] = await Promise.all([
    newUser(server, 'Asha'),
    newUser(server, 'Babu'),
  ])
  const { id: houseId, joinToken } = await asha.call('POST', '/houses', {
    name: 'Flat 3B',
    currency: '৳',
    pricingMode: 'fixed',
    fixedRate: 4500,
    timeZone: 'Asia/Dhaka',
    firstMonth: '2025-03',
  })
  await babu.call('POST', '/houses/join', { joinToken })
  const root = `/houses/${houseId}`
  const books = async () =>
    unpackBooks(await asha.call('GET', `${root}/snapshot`))
  const first = await books()
  const resident = (user: User) => ({
    ...user,
    id: memberOfUser(first, user.session.user.id)!.id,
    /** Makes a command from a phone that the test does not show. */
    make: (method: string, path: string, body?: object) =>
      user.call(method, root + path, body),
    open: async (page: Page) => {
      // The phone has a session of its own, which a test may end.
      const session = await callerOf(server)('POST', '/auth/login', {
        email: user.email,
        password: PASSWORD,
      })
      await page.goto(`${server}/health`)
      await page.evaluate((items) => Object.assign(localStorage, items) && 0, {
        session: JSON.stringify({ server, session }),
        [`house|${server}|${user.session.user.id}|`]: houseId,
      })
      await page.goto(server)
      await expect(page.getByTestId('my-balance')).toBeVisible()
    },
  })
  const manager = resident(asha)
  const member = resident(babu)
  const monthId = first.house.currentMonthId
  return {
    asha: manager,
    babu: member,
    monthId,
    books,
    grant: (...permissions: string[]) =>
      manager.make('PATCH', `/members/${member.id}`, { permissions }),
    addReceipt: async (amount: number) => {
      const id = randomUUID()
      const date = `${monthId}-01`
      const shopperId = manager.id
      await manager.make('POST', `/months/${monthId}/bazar`, {
        id,
        date,
        shopperId,
        amount,
      })
      return id
    },
    closeMonth: async () => {
      const { seq, house } = await books()
      await manager.make('POST', '/months', {
        id: shiftMonth(house.currentMonthId, 1),
        carryForward: true,
        previewedSeq: seq,
      })
    },
    /** The open month's amounts as the server has them, smallest first. */
    amounts: async (table: 'bazar' | 'deposits') => {
      const { ledgers, house } = await books()
      return Object.values(ledgers[house.currentMonthId]?.[table] ?? {})
        .filter((row) => !row.deleted && row.kind !== 'carryForward')
        .map(({ amount }) => amount / 100)
        .sort((a, b) => a - b)
    },
    events: async (entity: string) =>
      (await manager.make('GET', '/audit')).events.filter(
        (event: { entity: string }) => event.entity === entity,
      ),
  }
}

export const signIn = async (page: Page, { email }: { email: string }) => {
  await page.getByRole('radio', { name: 'I have an account' }).click()
  await field(page, 'Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await button(page, 'Sign in').click()
}

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first()

/** Resolves once the app's files are stored, so that it opens with no network. */
export const storedForOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller)

export const goOffline = async (page: Page) => {
  await storedForOffline(page)
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => /^cache\|.*\|house$/.test(key)),
  )
  await page.context().setOffline(true)
}

export const goOnline = async (page: Page) => {
  await page.context().setOffline(false)
  await expect(syncBadge(page)).toHaveCount(0)
}
