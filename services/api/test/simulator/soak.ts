import { availableParallelism } from 'node:os'
import { parseArgs } from 'node:util'
import { replayCommand, simulateMany } from './many'
import { simulate } from './run'

const USAGE =
  'Usage: npm run soak -- [--runs 10000] [--from 1] [--processes N] | --seed N'
const GROUPS = { fate: 'What became of the commands', fault: 'Faults' }

const readOptions = () => {
  const names = ['seed', 'runs', 'from', 'processes']
  const options = Object.fromEntries(names.map((n) => [n, { type: 'string' }]))
  const { values } = parseArgs({ options, strict: false })
  const given = Object.entries(values).map(([name, text]) => {
    if (names.includes(name) && /^[1-9]\d*$/.test(text)) return [name, +text]
    console.error(USAGE)
    process.exit(1)
  })
  return Object.fromEntries(given)
}

const line = (label, count) =>
  console.log(`${count.toLocaleString('en').padStart(11)}  ${label}`)

const printTotals = (totals) => {
  const rows = Object.entries(totals).sort(([, a], [, b]) => b - a)
  for (const [kind, count] of rows) if (!kind.includes(': ')) line(kind, count)
  for (const [group, title] of Object.entries(GROUPS)) {
    console.log(`\n${title}`)
    for (const [kind, count] of rows)
      if (kind.startsWith(`${group}: `)) line(kind.split(': ')[1], count)
  }
}

const replay = async (seed) => {
  const { trace, failure } = await simulate(seed)
  console.log([...trace, failure ?? `Seed ${seed} passes.`].join('\n'))
  return !failure
}

const soak = async (options) => {
  const { totals, failures } = await simulateMany({
    runs: 10_000,
    processes: availableParallelism(),
    onRun: (done) => done % 500 === 0 && console.log(`${done} runs done`),
    ...options,
  })
  printTotals(totals)
  console.log(`\n${failures.length} of ${totals.runs} runs failed.`)
  for (const { seed, failure } of failures)
    console.log(`${replayCommand(seed)}  # ${failure.split('\n')[0]}`)
  return !failures.length
}

const { seed, ...options } = readOptions()
process.exitCode = (await (seed ? replay(seed) : soak(options))) ? 0 : 1
