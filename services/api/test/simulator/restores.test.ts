import { describe, expect, it } from 'vitest'
import { A_WHILE_MS, MONTH, staged } from './stage'

const amountsDropped = ({ state }) =>
  state.dropped.entries.map(({ row }) => row.amount)

const closeMonth = async (world) => {
  const { seq } = await world.read(`/months/${MONTH}/balances`)
  const month = { id: '2026-04', carryForward: true, previewedSeq: seq }
  await world.write('POST', '/months', month)
}

const DEPOSITS = `/months/${MONTH}/deposits`

describe('after a restored backup, a phone', () => {
  it('reloads, and says what was dropped until that is dismissed', () =>
    staged(async ({ time, server, phone, tab, make, deposit }) => {
      const backup = await server.backUp()
      await make(tab, deposit(500))
      await time.pass(3000)
      await server.restore(backup)
      await time.pass(A_WHILE_MS)
      const next = await phone.restart()
      await time.pass(3000)
      expect(next.state.books.ledgers[MONTH].deposits).toEqual({})
      expect(amountsDropped(next)).toEqual([500])

      void next.engine.dismissDropped()
      await time.pass(100)
      const last = await phone.restart()
      await time.pass(3000)
      expect(last.state.dropped).toBeNull()
    }))

  it('names what was dropped from a month that has closed since', () =>
    staged(async ({ world, time, server, tab, make, deposit }) => {
      const backup = await server.backUp()
      await make(tab, deposit(500))
      await time.pass(3000)
      await server.restore(backup)
      await closeMonth(world)
      await time.pass(A_WHILE_MS)
      expect(amountsDropped(tab)).toEqual([500])
    }))

  it('names an edit whose place another edit has taken, and no untouched entry', () =>
    staged(async ({ world, time, server, tab, make, deposit }) => {
      const added = deposit(500)
      const edit = (amount) =>
        world.write('PATCH', `${DEPOSITS}/${added.input.id}`, {
          baseVersion: 1,
          amount,
        })
      await make(tab, added, deposit(7))
      await time.pass(3000)
      const backup = await server.backUp()
      await edit(600)
      await time.pass(3000)
      await server.restore(backup)
      await edit(700)
      await time.pass(A_WHILE_MS)
      expect(amountsDropped(tab)).toEqual([600])
    }))

  it('says that a month is open again, and does not ask for its carried balances', () =>
    staged(async ({ world, time, server, tab, make, deposit }) => {
      await make(tab, deposit(500))
      await time.pass(3000)
      const backup = await server.backUp()
      await closeMonth(world)
      await time.pass(3000)
      await server.restore(backup)
      await time.pass(A_WHILE_MS)
      expect(tab.state.dropped).toMatchObject({
        entries: [],
        reopenedMonths: [MONTH],
      })
    }))

  it('names the last entries of a month that is open again, also after a restart', () =>
    staged(async ({ world, time, server, phone, tab, make, deposit }) => {
      const backup = await server.backUp()
      await make(tab, deposit(500))
      await time.pass(3000)
      await closeMonth(world)
      await time.pass(3000)
      const next = await phone.restart()
      await time.pass(3000)
      await server.restore(backup)
      await time.pass(A_WHILE_MS)
      expect(amountsDropped(next)).toEqual([500])
    }))

  it('names a handover and a rate that went back', () =>
    staged(async ({ world, time, server, members, tab }) => {
      const backup = await server.backUp()
      await world.write('PATCH', '', { fixedRate: 12_345 })
      await world.write('PUT', '/manager', { memberId: members[1].id })
      await time.pass(3000)
      await server.restore(backup)
      await time.pass(A_WHILE_MS)
      expect(tab.state.dropped).toMatchObject({
        revertedIds: [members[0].id, members[1].id],
        isRateReverted: true,
      })
    }))

  it('names an online command that it had an answer to, and never saw arrive', () =>
    staged(async ({ world, time, server, phone, tab, make, deposit }) => {
      const backup = await server.backUp()
      // It misses a change, so that its own answer lies beyond a gap.
      phone.isOffline = true
      await world.write('POST', DEPOSITS, deposit(20).input)
      await time.pass(500)
      phone.isOffline = false
      const input = { monthId: MONTH, id: world.dice.uuid(), counted: 720 }
      const made = make(tab, { name: 'cashCounts.add', input })
      tab.engine.options.client.onServerTime(() => (phone.isOffline = true))
      expect(await made).toBe('saved')
      await server.restore(backup)
      tab.engine.options.client.onServerTime(() => {})
      phone.isOffline = false
      await time.pass(A_WHILE_MS)
      expect(amountsDropped(tab)).toEqual([700])
    }))

  it('stops listing a refused entry that a late copy of its request has stored', () =>
    staged(async ({ world, time, server, phone, tab, make, deposit }) => {
      const backup = await server.backUp()
      phone.isOffline = true
      await make(tab, deposit(500))
      await closeMonth(world)
      phone.isOffline = false
      await time.pass(A_WHILE_MS)
      expect(tab.state.notSaved).toHaveLength(1)
      phone.isOffline = true
      await server.restore(backup)
      await time.pass(5000)
      await world.deliver(
        tab.requests.findLast(({ method }) => method === 'POST'),
        tab,
      )
      phone.isOffline = false
      await time.pass(A_WHILE_MS)
      expect(tab.state.notSaved).toEqual([])
    }))

  it('keeps an unread loss when a second comes while the house is not open', () =>
    staged(async ({ world, time, server, phone, tab, make, deposit }) => {
      const backup = await server.backUp()
      await make(tab, deposit(500))
      await time.pass(3000)
      await server.restore(backup)
      await time.pass(A_WHILE_MS)
      await make(tab, deposit(20))
      await time.pass(3000)
      phone.isOffline = true
      await make(tab, deposit(3))
      await server.restore(backup)

      phone.isOffline = false
      phone.opensHouse = false
      const next = await phone.restart()
      await time.pass(A_WHILE_MS)
      void next.engine.open(world.houseId)
      await time.pass(3000)
      expect(amountsDropped(next)).toEqual([500, 20])
    }))

  it('still tells of the loss if it is killed at any moment of the reload', async () => {
    for (let operations = 1; operations <= 10; operations += 1) {
      await staged(async ({ time, server, phone, tab, make, deposit }) => {
        const backup = await server.backUp()
        await make(tab, deposit(500))
        await time.pass(3000)
        await server.restore(backup)
        const isReloading = () => tab.requests.at(-1).url.endsWith('/snapshot')
        while (!isReloading()) await time.pass(1)
        const before = phone.disk.operations
        const end = time.elapsed + 1000
        while (
          phone.disk.operations < before + operations &&
          time.elapsed < end
        )
          await time.pass(1)
        const next = await phone.restart()
        await time.pass(3000)
        expect(amountsDropped(next)).toEqual([500])
      })
    }
  })

  it('sends an entry again whose late answer came from the lost history', () => {
    const answerWritesLate = (handle) => async (request) => ({
      ...(await handle(request)),
      lateByMs: request.method === 'GET' ? 0 : 10_000,
    })
    return staged(
      async ({ world, time, server, tab, make, deposit, banked }) => {
        const backup = await server.backUp()
        world.odds = { 'missed socket event': 1 }
        await make(tab, deposit(500))
        await time.pass(1000)
        await server.restore(backup)
        world.odds = {}
        await world.write('POST', DEPOSITS, deposit(20).input)
        await time.pass(A_WHILE_MS)
        expect(await banked()).toBe(520)
      },
      answerWritesLate,
    )
  })
})
