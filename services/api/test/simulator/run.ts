import { PERMISSIONS } from '@mess/shared/ledger/rows'
import {
  checkAgreement,
  checkClosedMonths,
  checkLedger,
  readTruth,
} from './checks'
import { checkCommands, checkNothingTwice, checkOrder } from './fates'
import { MISHAPS } from './mishaps'
import { NETWORK_FAULTS } from './network'
import { HABITS, upheave } from './people'
import { UPHEAVALS } from './workload'
import { inWorld } from './world'

const STEPS = 50
const PAUSES_MS = [0, 3, 30, 100, 300, 1000, 1000, 5000]
/** Longer than the slowest request, a dead socket's silence and a backoff together. */
const CALM_MS = 150_000

export const RANDOM_FAULTS = [...NETWORK_FAULTS, 'slow storage']

const moveIn = async (world) => {
  const { dice, server } = world
  await world.foundHouse({
    noManager: dice.chance(0.3),
    selfPlanning: dice.chance(0.5),
  })
  const members = await world.read('/members')
  for (const { id } of members.slice(1, 3))
    await world.write('PATCH', `/members/${id}`, { permissions: PERMISSIONS })
  const [founder, ...others] = server.users
  const first = await world.addDevice(founder)
  await world.addDevice(others[0])
  // The manager's second phone, or a second account on the first.
  const third = dice.pick(server.users.filter((user) => user !== others[0]))
  const isShared = third !== founder && dice.chance(0.3)
  await world.addDevice(third, isShared ? first.disk : undefined)
  await world.time.pass(dice.pick([50, 2000]))
}

const befall = async (world, device, mishap) => {
  if ((await MISHAPS[mishap](world, device)) === false) return
  world.note(device.name, 'meets:', mishap)
  world.count(`fault: ${mishap}`)
}

/** Each run has its own few kinds of trouble, so that no kind drowns out another. */
const live = async (world) => {
  const { dice, time, devices } = world
  for (const fault of RANDOM_FAULTS)
    world.odds[fault] = dice.pick([0, 0, 0.02, 0.08])
  const mishaps = dice.some(Object.keys(MISHAPS), 6)
  const upheavals = dice.some(Object.keys(UPHEAVALS), 4)
  world.backup = await world.server.backUp()

  for (let step = 0; step < STEPS; step += 1) {
    const device = dice.pick(devices)
    if (!device.tabs.length) await device.launch()
    if (dice.chance(0.2)) await befall(world, device, dice.pick(mishaps))
    else if (dice.chance(0.15)) upheave(world, dice.pick(upheavals))
    else await dice.pick(HABITS)(world, dice.pick(device.tabs))
    await time.pass(dice.pick(PAUSES_MS))
  }
}

/** Nobody wakes the phones: they must find their own way back. */
const calmDown = async (world) => {
  world.odds = {}
  world.note('The faults stop')
  do {
    for (const device of world.devices)
      if (!device.tabs.length) await device.launch()
    await world.time.pass(CALM_MS)
  } while (world.devices.some(({ tabs }) => !tabs.length))
}

const check = async (world) => {
  // A fresh server answers from its tables, where the phones followed its log.
  world.server.restart()
  const before = await readTruth(world)
  checkNothingTwice(world, before)
  checkAgreement(world, before)

  for (const device of world.devices) await device.restart()
  await world.time.pass(5000)
  const isBusy = ({ tabs: [tab] }) => !tab || tab.state.pending.length
  if (world.devices.some(isBusy)) await calmDown(world)
  const truth = await readTruth(world)
  checkCommands(world, truth)
  checkOrder(world, truth)
  checkAgreement(world, truth)
  checkLedger(truth)
  await checkClosedMonths(world, truth)
}

/** One whole run. The same seed always gives the same result. */
export const simulate = (seed, tamper) =>
  inWorld(
    seed,
    async (world) => {
      try {
        await moveIn(world)
        await live(world)
        await calmDown(world)
        await check(world)
      } catch (error) {
        world.crashed(error)
      }
      const { counts, trace, crashes } = world
      const [first] = crashes
      const isCheck = first?.code === 'ERR_ASSERTION'
      const failure = first ? (isCheck ? first.message : first.stack) : null
      return { seed, failure, counts, trace }
    },
    tamper,
  )
