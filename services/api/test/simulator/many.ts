import { fork } from 'node:child_process'
import { once } from 'node:events'
import { times } from '../support/chance'

const WORKER = new URL('worker.ts', import.meta.url)

export const replayCommand = (seed) => `npm run soak -- --seed ${seed}`

/** Runs seeds in several processes, and adds up what happened in them. */
export const simulateMany = async ({ from = 1, runs, processes, onRun }) => {
  const totals = { runs: 0 }
  const failures = []
  const take = ({ seed, failure, counts }) => {
    for (const [kind, count] of Object.entries({ ...counts, runs: 1 }))
      totals[kind] = (totals[kind] ?? 0) + count
    if (failure) failures.push({ seed, failure })
    onRun?.(totals.runs)
  }
  const work = async (i) => {
    const seeds = [from + i, from + runs - 1, processes].map(String)
    const worker = fork(WORKER, seeds, { execArgv: ['--import', 'tsx'] })
    const [code] = await once(worker.on('message', take), 'close')
    if (code !== 0) throw new Error(`A simulator process ended with ${code}`)
  }
  await Promise.all(times(processes, work))
  return { totals, failures: failures.sort((a, b) => a.seed - b.seed) }
}
