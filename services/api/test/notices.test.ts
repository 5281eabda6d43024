import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { outcome } from './support/http'
import { openHouse, serveWorld } from './support/world'

const world = serveWorld()

const openBoard = async (settings = {}) => {
  const house = await openHouse(world, settings)
  const path = `${house.path}/notices`
  const snapshot = () => world.member.get(`${house.path}/snapshot`)
  const post = (who, text, id = randomUUID()) =>
    who.send('POST', path, { id, text })
  return {
    ...house,
    post,
    pin: async (text) => (await post(world.manager, text)).body.change.id,
    setPinned: (who, id, pinned) =>
      who.send('PATCH', `${path}/${id}`, { pinned }),
    read: (who, id) => who.send('POST', `${path}/${id}/read`, {}),
    pinnedTexts: async () =>
      (await snapshot()).notices
        .filter(({ pinned }) => pinned)
        .map(({ text }) => text),
    readersOf: async (id) =>
      (await snapshot()).noticeReads
        .filter(({ noticeId }) => noticeId === id)
        .map((read) => read.id)
        .sort(),
  }
}

test('one notice is pinned at a time, and an old one can come back', async () => {
  const board = await openBoard()
  const gas = await board.pin('No gas on Friday')
  await board.pin('ভাড়া <b>due</b>\nby the 5th')
  expect(await board.pinnedTexts()).toEqual(['ভাড়া <b>due</b>\nby the 5th'])

  await board.setPinned(world.manager, gas, true)
  expect(await board.pinnedTexts()).toEqual(['No gas on Friday'])

  await board.setPinned(world.manager, gas, false)
  await board.setPinned(world.manager, gas, false)
  expect(await board.pinnedTexts()).toEqual([])
  expect(await board.events('notices')).toHaveLength(4)
})

test('its author has read a notice, and a second reading counts once', async () => {
  const board = await openBoard()
  const id = await board.pin('No gas on Friday')
  expect(await board.readersOf(id)).toEqual([board.managerId])

  await board.read(world.member, id)
  await board.read(world.member, id)
  expect(await board.readersOf(id)).toEqual(
    [board.managerId, board.memberId].sort(),
  )
  expect(await board.events('noticeReads')).toHaveLength(1)
})

test('a late mark for a replaced notice does not unread the new one', async () => {
  const board = await openBoard()
  const old = await board.pin('No gas on Friday')
  const current = await board.pin('Gas is back')
  expect(await board.readersOf(current)).toEqual([board.managerId])

  await board.read(world.member, current)
  expect(await outcome(board.read(world.member, old))).toBe('ok')
  expect(await board.readersOf(current)).toContain(board.memberId)
})

test('only a manager pins or takes down, and only the house reads', async () => {
  const board = await openBoard()
  const id = await board.pin('No gas on Friday')
  const refused = '403 forbidden manager'
  expect(await outcome(board.post(world.member, 'Party'))).toBe(refused)
  expect(await outcome(board.setPinned(world.member, id, false))).toBe(refused)
  expect((await board.read(world.stranger, id)).status).toBe(404)

  const equals = await openBoard({ noManager: true })
  expect(await outcome(equals.post(world.member, 'Party'))).toBe('ok')
})

test('a blank, overlong, repeated or unknown notice is refused', async () => {
  const board = await openBoard()
  const { manager } = world
  const id = await board.pin('a'.repeat(4000))
  const replies = [
    await board.post(manager, ' \n '),
    await board.post(manager, 'a'.repeat(4001)),
    await board.post(manager, 'Again', id),
    await board.read(manager, randomUUID()),
  ]
  expect(replies.map(({ body }) => body.code)).toEqual([
    'text_blank',
    'text_too_long',
    'duplicate_id',
    'entry_not_found',
  ])
})
