import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, vi } from 'vitest'
import { newDatabase, serve } from './databases'
import { signUp } from './http'

export const MONTH = '2026-03'
export const YESTERDAY = '2026-03-14'
export const TODAY = '2026-03-15'
export const TOMORROW = '2026-03-16'

/**
 * A server and three accounts for one test file. The clock starts at noon in
 * Dhaka in the middle of a month, so no test depends on the day that it runs.
 */
export const serveWorld = (options = {}) => {
  const world = {}
  let server
  beforeAll(async () => {
    vi.useFakeTimers({
      toFake: ['Date'],
      now: new Date(`${TODAY}T06:00:00Z`),
      shouldAdvanceTime: true,
    })
    world.store = await newDatabase()
    server = await serve({ ...world.store, ...options })
    world.url = server.url
    world.manager = await signUp(server.url, 'Mitu')
    world.member = await signUp(server.url, 'Rafi')
    world.stranger = await signUp(server.url, 'Sumon')
  }, 60_000)
  afterAll(async () => {
    await server?.close()
    vi.useRealTimers()
  })
  return world
}

export const HOUSE = {
  name: 'Mess 3B',
  currency: '৳',
  pricingMode: 'fixed',
  fixedRate: 4500,
  noManager: false,
  timeZone: 'Asia/Dhaka',
}

/** A new house of the world's manager and member, at 45 a meal. */
export const openHouse = async ({ manager, member }, settings = {}) => {
  const details = await manager.must('POST', '/houses', {
    ...HOUSE,
    ...settings,
  })
  await member.must('POST', '/houses/join', { code: details.code })
  const path = `/houses/${details.id}`
  const monthId = details.currentMonthId
  const month = `${path}/months/${monthId}`
  const [{ id: managerId }, { id: memberId }] = await manager.get(
    `${path}/members`,
  )
  const date = `${monthId}-15`
  const entry =
    (defaults) =>
    (fields = {}) => ({ id: randomUUID(), date, ...defaults, ...fields })
  const balances = (id = monthId) =>
    manager.get(`${path}/months/${id}/balances`)
  return {
    ...details,
    path,
    month,
    managerId,
    memberId,
    balances,
    receipt: entry({ shopperId: memberId, items: [], amount: 40_000 }),
    deposit: entry({ memberId, amount: 100_000 }),
    utility: entry({ name: 'Gas', amount: 10_000 }),
    specialMeal: entry({
      label: 'Biryani',
      totalCost: 30_000,
      participants: [{ memberId, portions: 1 }],
    }),
    lunch: (cell = {}, write = {}) => ({
      cells: [{ memberId, date, slot: 'lunch', count: 1, ...cell }],
      updatedAt: new Date().toISOString(),
      ...write,
    }),
    grant: (...permissions) =>
      manager.must('PATCH', `${path}/members/${memberId}`, { permissions }),
    events: async (entity) => {
      const { events } = await manager.get(`${path}/audit`)
      return events.filter((event) => event.entity === entity)
    },
    switchTo: async (id, fields = {}) => {
      const { seq } = await balances()
      return manager.send('POST', `${path}/months`, {
        id,
        carryForward: true,
        previewedSeq: seq,
        ...fields,
      })
    },
  }
}

export const eventually = (check) =>
  vi.waitFor(check, { timeout: 10_000, interval: 10 })
