import { mealCalls } from '@mess/shared/commands/meals'
import { expect } from 'vitest'
import { inWorld } from './world'

export const MONTH = '2026-03'
export const TODAY = '2026-03-30'
/** Long enough for any backoff, or for a dead socket to be noticed. */
export const A_WHILE_MS = 120_000

/** A scripted story in the simulator's world, with the manager's phone open and no faults. */
export const staged = (story, tamper) =>
  inWorld(
    'staged',
    async (world) => {
      const { time, dice, server } = world
      await world.foundHouse()
      const members = await world.read('/members')
      const phone = await world.addDevice(server.users[0])
      await time.pass(3000)

      /** Resolves to "saved" or to the refusal's code. */
      const make = async (tab, ...calls) => {
        let outcome
        tab.engine.make(...calls).then(
          () => (outcome = 'saved'),
          (error) => (outcome = error.problem.code),
        )
        while (!outcome) await time.pass(5)
        return outcome
      }
      const deposit = (amount) => {
        const memberId = members[1].id
        const id = dice.uuid()
        const input = { monthId: MONTH, id, date: TODAY, memberId, amount }
        return { name: 'deposits.add', input }
      }
      const tap = (tab, count, cell = {}) => {
        const lunch = { memberId: members[0].id, date: TODAY, slot: 'lunch' }
        const { engine, state } = tab
        const cells = [{ ...lunch, count, ...cell }]
        return make(tab, ...mealCalls(state.books, engine.now(), cells))
      }
      const balances = () => world.read(`/months/${MONTH}/balances`)
      const banked = async () => (await balances()).houseBalance
      const [tab] = phone.tabs
      await story({
        ...{ world, time, server, members, phone, tab },
        ...{ make, deposit, tap, balances, banked },
      })
      expect(world.crashes).toEqual([])
    },
    tamper,
  )
