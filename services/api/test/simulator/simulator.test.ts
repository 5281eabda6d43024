import { KEY_HEADER } from '@mess/shared/api/protocol'
import { COMMANDS } from '@mess/shared/commands/registry'
import { beforeAll, describe, expect, it } from 'vitest'
import { replayCommand, simulateMany } from './many'
import { MISHAPS } from './mishaps'
import { RANDOM_FAULTS, simulate } from './run'
import { OFFLINE, UPHEAVALS } from './workload'

const RUNS = 240

const offlineCommands = Object.keys(COMMANDS).filter(
  (name) => COMMANDS[name].offline,
)

it('the workload can make every command that works offline', () => {
  expect(Object.keys(OFFLINE).sort()).toEqual(offlineCommands.toSorted())
})

describe(`${RUNS} seeded runs`, () => {
  let result
  beforeAll(async () => {
    result = await simulateMany({ runs: RUNS, processes: 2 })
  }, 600_000)

  it('lose nothing, double nothing and end in agreement', () => {
    const failures = result.failures.map(
      ({ seed, failure }) => `${replayCommand(seed)}\n${failure}`,
    )
    expect(failures).toEqual([])
    expect(result.totals.runs).toBe(RUNS)
  })

  it('meet every kind of fault and apply every kind of command', () => {
    const faults = [
      ...RANDOM_FAULTS,
      ...Object.keys({ ...MISHAPS, ...UPHEAVALS }),
      'waiting month',
    ]
    const kinds = [
      ...faults.map((fault) => `fault: ${fault}`),
      ...offlineCommands.map((name) => `applied: ${name}`),
      'undos',
    ]
    expect(kinds.filter((kind) => !result.totals[kind])).toEqual([])
  })
})

it('a seed replays exactly, whatever ran before it', async () => {
  const first = await simulate(7)
  const other = await simulate(8)
  expect(await simulate(7)).toEqual(first)
  expect(other.trace).not.toEqual(first.trace)
})

describe('the simulator catches', () => {
  /** The first run of these that fails in this way. */
  const findFailure = async (tamper, complaint) => {
    for (let seed = 1; seed <= 30; seed += 1) {
      const run = await simulate(seed, tamper)
      if (complaint.test(run.failure)) return run
    }
  }

  const expectCaught = async (tamper, complaint) => {
    const run = await findFailure(tamper, complaint)
    expect(run?.failure).toMatch(complaint)
    expect(await simulate(run.seed, tamper)).toEqual(run)
    expect((await simulate(run.seed)).failure).toBeNull()
  }

  it('a server that takes a repeated key for a new write', () => {
    const forgetKeys = (handle, { dice }) => {
      const seen = new Set()
      return async (request) => {
        const key = request.headers[KEY_HEADER]
        const isRepeat = key && seen.has(key)
        seen.add(key)
        if (!isRepeat) return handle(request)
        const fresh = dice.uuid()
        const headers = { ...request.headers, [KEY_HEADER]: fresh }
        const reply = await handle({ ...request, headers })
        return { ...reply, data: reply.data.replaceAll(fresh, key) }
      }
    }
    return expectCaught(forgetKeys, /applied twice/)
  })

  it('a catch-up that leaves out the rows of one change', () => {
    const skipRows = (handle) => async (request) => {
      const reply = await handle(request)
      const body = JSON.parse(reply.data)
      if (body.changes?.length) body.changes[0].rows = {}
      return { ...reply, data: JSON.stringify(body) }
    }
    return expectCaught(skipRows, /disagrees with the server/)
  })

  it('an outbox that does not stay stored', () => {
    const emptyOutboxes = (handle, world) => (request) => {
      for (const { disk } of world.devices)
        for (const key of disk.records.keys())
          if (key.startsWith('outbox|')) disk.records.delete(key)
      return handle(request)
    }
    return expectCaught(emptyOutboxes, /was lost/)
  })
})
