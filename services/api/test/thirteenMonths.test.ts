import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { seeded, times } from './support/chance'
import { handOver, reckon } from './support/reckoning'
import { openHouse, serveWorld } from './support/world'

const world = serveWorld()
const { below, pick, shuffled } = seeded(20_250_301)

/** The last `count` months, up to the one that the test's clock is in. */
const lastMonths = (count) =>
  times(count, (i) =>
    new Date(Date.UTC(2026, 3 - count + i)).toISOString().slice(0, 7),
  )
const NOT_CARRIED_INTO = '2025-11'
const EVENTS = {
  '2025-04': { joins: true },
  '2025-05': { leaves: { shares: true }, reprices: true },
  '2025-07': { joins: true, leaves: { shares: false } },
  '2025-08': { settles: true },
  '2025-09': { joins: true, reprices: true },
  '2025-12': { leaves: { shares: false } },
  '2026-01': { joins: true, reprices: true },
  '2026-02': { leaves: { shares: true } },
}

const someRate = () => 4001 + below(2000)
const someAmount = () => 1 + below(200_000)
const idsOf = (people) => people.map(({ id }) => id)

const inventEntries = (monthId, present, rounds) => {
  const days = times(14, (i) => `${monthId}-${String(i + 1).padStart(2, '0')}`)
  const entry = (fields) => ({ id: randomUUID(), date: pick(days), ...fields })
  const deposit = (kind, amount) =>
    entry({ memberId: pick(present), kind, amount, note: 'From the book' })
  return {
    cells: days.flatMap((date) =>
      present.flatMap((memberId) =>
        ['lunch', 'dinner'].map((slot) => ({
          memberId,
          date,
          slot,
          count: pick([0, 0.5, 1, 1, 1.5, 2]),
        })),
      ),
    ),
    bazar: ['fund', 'fund', 'pocket'].map((paidFrom) =>
      entry({
        shopperId: pick(present),
        items: [],
        amount: someAmount(),
        paidFrom,
      }),
    ),
    deposits: [
      ...times(3, () => deposit('cash', 200_000 + someAmount())),
      deposit('refund', someAmount()),
      deposit('adjustment', pick([1, -1]) * someAmount()),
    ],
    utilities: times(rounds, () =>
      entry({ name: 'Gas', amount: someAmount() }),
    ),
    specialMeals: times(rounds, () =>
      entry({
        label: 'Feast',
        totalCost: someAmount(),
        participants: shuffled(present)
          .slice(1)
          .map((memberId) => ({ memberId, portions: pick([0.5, 1, 1.5]) })),
      }),
    ),
  }
}

/** Enters each entry, some by way of a mistake that is then put right. */
const enter = async (list, entries, field = 'amount') => {
  for (const entry of entries) {
    const own = `${list}/${entry.id}`
    const double = { ...entry, id: randomUUID() }
    const add = ['POST', list, entry]
    const writes = pick([
      [add],
      [add],
      [
        ['POST', list, { ...entry, [field]: 7 }],
        ['PATCH', own, { baseVersion: 1, [field]: entry[field] }],
      ],
      [add, ['DELETE', own], ['POST', `${own}/restore`]],
      [add, ['POST', list, double], ['DELETE', `${list}/${double.id}`]],
    ])
    for (const write of writes) await world.manager.must(...write)
  }
}

const enterMonth = async (path, entries) => {
  await world.manager.must('PUT', `${path}/meals`, {
    cells: entries.cells,
    updatedAt: new Date().toISOString(),
  })
  await enter(`${path}/bazar`, entries.bazar)
  await enter(`${path}/deposits`, entries.deposits)
  await enter(`${path}/utilities`, entries.utilities)
  await enter(`${path}/special-meals`, entries.specialMeals, 'totalCost')
}

const settlement = ({ memberId, amount }, monthId) => ({
  id: randomUUID(),
  memberId,
  date: `${monthId}-02`,
  kind: amount > 0 ? 'refund' : 'cash',
  amount: Math.abs(amount),
})

/** Runs a house through `months`, and checks each as it closes and at the end. */
const runMonths = async (
  months,
  { calculated = [], mealless = [], rounds = 1 } = {},
) => {
  const { must } = world.manager
  let rate = someRate()
  const house = await openHouse(world, {
    firstMonth: months[0],
    fixedRate: rate,
  })
  const people = [house.managerId, house.memberId].map((id) => ({
    id,
    active: true,
  }))
  const active = () => people.filter((person) => person.active)
  const join = async () => {
    const id = randomUUID()
    await must('POST', `${house.path}/members`, {
      id,
      displayName: `Boarder ${people.length}`,
    })
    people.push({ id, active: true })
  }
  while (people.length < 6) await join()

  const expected = new Map()
  let pricingMode = 'fixed'
  let opening = { openingCash: 0, carried: [] }
  for (const [i, monthId] of months.entries()) {
    const { joins, leaves, settles, reprices } = EVENTS[monthId] ?? {}
    if (joins) await join()
    const { openingCash, carried } = opening
    const present = idsOf(active())
    const owed = carried.filter(({ memberId }) => !present.includes(memberId))
    const roster = idsOf(people).filter(
      (id) =>
        present.includes(id) || owed.some(({ memberId }) => memberId === id),
    )

    const entries = inventEntries(monthId, present, rounds)
    if (mealless.includes(monthId))
      entries.cells = entries.cells.map((cell) => ({ ...cell, count: 0 }))
    if (settles) entries.deposits.push(settlement(owed[0], monthId))
    await enterMonth(`${house.path}/months/${monthId}`, entries)

    if (leaves) {
      const leaver = pick(active().slice(1))
      await must(
        'DELETE',
        `${house.path}/members/${leaver.id}?sharesUtilities=${leaves.shares}`,
      )
      leaver.active = false
    }
    if (reprices) {
      rate = someRate()
      await must('PATCH', house.path, { fixedRate: rate, monthId })
    }

    const mode = calculated.includes(monthId) ? 'calculated' : 'fixed'
    if (mode !== pricingMode) {
      pricingMode = mode
      await must('PATCH', house.path, { pricingMode, fixedRate: rate, monthId })
    }

    const figures = reckon({
      ...entries,
      deposits: [...carried, ...entries.deposits],
      sharers: leaves?.shares ? present : idsOf(active()),
      rate: mode === 'fixed' ? rate : null,
      roster,
      openingCash,
    })
    expected.set(monthId, figures)
    const { seq, ...actual } = await house.balances(monthId)
    expect(actual, monthId).toMatchObject(figures)

    const next = months[i + 1]
    if (!next) break
    const carryForward = next !== NOT_CARRIED_INTO
    const fixedRate = i % 3 === 0 && mode === 'fixed' ? someRate() : undefined
    await must('POST', `${house.path}/months`, {
      id: next,
      carryForward,
      previewedSeq: seq,
      fixedRate,
    })
    rate = fixedRate ?? rate
    opening = handOver(figures, carryForward)
  }

  expect(expected.size).toBe(months.length)
  for (const [monthId, figures] of expected) {
    expect(
      await house.balances(monthId),
      `${monthId} at the end`,
    ).toMatchObject(figures)
  }
}

it('thirteen months of a changing house are right to the hundredth, and stay so once closed', async () => {
  await runMonths(lastMonths(13))
}, 60_000)

it('so are twenty-four that mix both pricing modes, with several bills and special meals each', async () => {
  await runMonths(lastMonths(24), {
    calculated: [
      '2024-04',
      '2024-05',
      '2024-08',
      '2024-11',
      '2024-12',
      '2025-01',
      '2025-04',
      '2025-07',
      '2025-10',
      '2025-11',
      '2026-02',
    ],
    mealless: ['2024-09', '2024-12'],
    rounds: 3,
  })
}, 120_000)
