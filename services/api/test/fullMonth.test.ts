import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { seeded, times } from './support/chance'
import { newDatabase } from './support/databases'
import { caller, signUp } from './support/http'
import { spawnServer } from './support/process'
import { reckon } from './support/reckoning'

const MONTH = '2026-01'
const RATE = 4555
const PEOPLE = 60
const AT_ONCE = 8

const DAYS = times(31, (i) => `${MONTH}-${String(i + 1).padStart(2, '0')}`)

const { below, pick, shuffled } = seeded(20_260_131)

const inventMonth = (roster) => {
  const entry = (fields) => ({ id: randomUUID(), date: pick(DAYS), ...fields })
  const deposit = (memberId, kind, amount) =>
    entry({ memberId, kind, amount, note: 'From the book' })
  return {
    rate: RATE,
    roster,
    cells: DAYS.flatMap((date) =>
      roster.flatMap((memberId) =>
        ['breakfast', 'lunch', 'dinner'].map((slot) => ({
          memberId,
          date,
          slot,
          count: pick([0, 0.5, 1, 1, 1, 1.5, 2]),
        })),
      ),
    ),
    bazar: times(62, () =>
      entry({
        shopperId: pick(roster),
        items: [],
        amount: 100_000 + below(600_000),
        paidFrom: pick(['fund', 'fund', 'pocket']),
      }),
    ),
    deposits: [
      ...[...roster, ...roster].map((id) =>
        deposit(id, 'cash', 100_000 + below(250_000)),
      ),
      ...times(8, () => deposit(pick(roster), 'refund', 1 + below(50_000))),
      ...times(8, () =>
        deposit(pick(roster), 'adjustment', pick([1, -1]) * (1 + below(9000))),
      ),
    ],
    utilities: times(5, (i) =>
      entry({ name: `Bill ${i}`, amount: 1 + below(900_000) }),
    ),
    specialMeals: times(4, (i) =>
      entry({
        label: `Feast ${i}`,
        totalCost: 500_000 + below(900_000),
        participants: shuffled(roster)
          .slice(0, 20 + below(40))
          .map((memberId) => ({ memberId, portions: pick([0.5, 1, 1.5, 2]) })),
      }),
    ),
  }
}

/** The writes that make `month`, mistakes included, in runs that keep their order. */
const runsFor = (month) => {
  const meals = DAYS.flatMap((date) => {
    const cells = month.cells.filter((cell) => cell.date === date)
    const mistaken = cells
      .filter(() => below(10) === 0)
      .map((cell) => ({ ...cell, count: 9 }))
    return [
      [['PUT', 'meals', { cells, updatedAt: `${date}T16:00:00Z` }]],
      [['PUT', 'meals', { cells: mistaken, updatedAt: `${date}T15:00:00Z` }]],
    ]
  })
  const enter = (list, entries, field = 'amount') =>
    entries.map((entry) => {
      const own = `${list}/${entry.id}`
      const double = { ...entry, id: randomUUID() }
      const add = ['POST', list, entry]
      return pick([
        [add],
        [add],
        [
          ['POST', list, { ...entry, [field]: 7 }],
          ['PATCH', own, { baseVersion: 1, [field]: entry[field] }],
        ],
        [add, ['DELETE', own], ['POST', `${own}/restore`]],
        [add, ['POST', list, double], ['DELETE', `${list}/${double.id}`]],
      ])
    })
  return shuffled([
    ...meals,
    ...enter('bazar', month.bazar),
    ...enter('deposits', month.deposits),
    ...enter('utilities', month.utilities),
    ...enter('special-meals', month.specialMeals, 'totalCost'),
  ]).map((run) =>
    run.map(([method, path, body]) => ({
      method,
      path,
      body,
      key: randomUUID(),
      copies: pick([1, 1, 2, 3]),
      isRetriedLater: below(4) === 0,
    })),
  )
}

it('a full month for 60 people, with writes retried at random, is right to the hundredth and survives a kill', async () => {
  const database = await newDatabase({ lasting: true })
  let server = await spawnServer(database)
  const { token } = await signUp(server.url, 'Mitu')
  const api = () => caller(server.url, token)

  const { id } = await api().must('POST', '/houses', {
    name: 'Hall 7',
    currency: '৳',
    pricingMode: 'fixed',
    fixedRate: RATE,
    noManager: false,
    timeZone: 'Asia/Dhaka',
    firstMonth: MONTH,
  })
  const house = `/houses/${id}`
  const roster = [(await api().get(`${house}/members`))[0].id]
  while (roster.length < PEOPLE) {
    const person = { id: randomUUID(), displayName: `Boarder ${roster.length}` }
    await api().must('POST', `${house}/members`, person)
    roster.push(person.id)
  }
  const monthPath = `${house}/months/${MONTH}`
  const balances = () => api().get(`${monthPath}/balances`)
  const { seq } = await balances()

  const month = inventMonth(roster)
  const runs = runsFor(month)
  const writes = runs.flat()
  const replies = new Map()
  const send = async ({ method, path, body, key }) => {
    const reply = await api().must(method, `${monthPath}/${path}`, body, {
      key,
    })
    if (!replies.has(key)) replies.set(key, reply)
    expect(reply).toEqual(replies.get(key))
  }
  const sendAll = (queue) =>
    Promise.all(
      times(AT_ONCE, async () => {
        while (queue.length) {
          for (const write of queue.shift()) {
            await Promise.all(times(write.copies, () => send(write)))
          }
        }
      }),
    )
  const retries = () =>
    writes.filter((write) => write.isRetriedLater).map((write) => [write])
  const expected = { ...reckon(month), seq: seq + writes.length }

  // The first kill comes with writes in flight, so the sender cannot tell
  // which of them were stored and has to send them all again.
  const half = Math.floor(runs.length / 2)
  await sendAll(runs.slice(0, half))
  const inFlight = runs.slice(half, half + 20).map(([write]) => send(write))
  await Promise.any(inFlight)
  await Promise.all([server.kill(), Promise.allSettled(inFlight)])
  server = await spawnServer(database)
  await sendAll(runs.slice(half))
  await sendAll(retries())
  expect(await balances()).toMatchObject(expected)

  await server.kill()
  server = await spawnServer(database)
  expect(await balances()).toMatchObject(expected)
  await sendAll(retries())
  expect(await balances()).toMatchObject(expected)
}, 180_000)
