import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { expect, it } from 'vitest'
import { times } from './support/chance'
import { outcome } from './support/http'
import { connect } from './support/socket'
import { MONTH, openHouse, serveWorld } from './support/world'

const world = serveWorld()

const addPeople = async (house, count) => {
  const people = times(count, (i) => ({
    id: randomUUID(),
    displayName: `P${i}`,
  }))
  await world.manager.must('POST', `${house.path}/member-lists`, { people })
  return people
}

it('takes 500 members, and no more by any door', async () => {
  const { manager, stranger } = world
  const house = await openHouse(world)
  await addPeople(house, 498)
  const one = { id: randomUUID(), displayName: 'One more' }
  for (const refused of [
    manager.send('POST', `${house.path}/members`, one),
    manager.send('POST', `${house.path}/member-lists`, { people: [one] }),
    stranger.send('POST', '/houses/join', { code: house.code }),
  ]) {
    expect((await refused).body.detail).toBe(
      'A house can have at most 500 members.',
    )
  }
})

it('takes 3,000 cells in one command, and no more', async () => {
  const house = await openHouse(world)
  const cells = (await addPeople(house, 101)).flatMap(({ id: memberId }) =>
    times(30, (i) => ({
      memberId,
      date: `${MONTH}-${String(i + 1).padStart(2, '0')}`,
      slot: 'lunch',
      count: 0.5,
    })),
  )
  const put = (count) =>
    outcome(
      world.manager.send(
        'PUT',
        `${house.month}/meals`,
        house.lunch({}, { cells: cells.slice(0, count) }),
      ),
    )
  expect(await put(3001)).toBe('422 too_many_cells')
  expect(await put(3000)).toBe('ok')
  expect((await house.balances()).totalMeals).toBe(1500)
})

it.each([
  [
    'items',
    200,
    'too_many_items',
    'bazar',
    (h, n) => h.receipt({ items: times(n, () => ({ name: 'Rice' })) }),
  ],
  [
    'letters in a name',
    80,
    'name_too_long',
    'utilities',
    (h, n) => h.utility({ name: '🍚'.repeat(n) }),
  ],
  [
    'letters in a note',
    4000,
    'text_too_long',
    'deposits',
    (h, n) => h.deposit({ note: 'ভ'.repeat(n) }),
  ],
])(
  'takes %s up to %i, and no more',
  async (_what, limit, code, list, entry) => {
    const house = await openHouse(world)
    const post = (size) =>
      outcome(
        world.manager.send(
          'POST',
          `${house.month}/${list}`,
          entry(house, size),
        ),
      )
    expect(await post(limit + 1)).toBe(`422 ${code}`)
    expect(await post(limit)).toBe('ok')
  },
)

it('closes a socket whose message is over 4 KB', async () => {
  const { socket } = await connect(world.url)
  socket.send(JSON.stringify({ type: 'auth', token: 'x'.repeat(4096) }))
  const [code] = await once(socket, 'close')
  expect(code).toBe(1009)
})
