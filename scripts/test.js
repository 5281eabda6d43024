// `npm test` runs every suite; `npm test -- screens signIn` runs one, and
// passes the rest of the line to its runner.
import { build } from './lib/build.js'
import { ensureChromium } from './lib/chromium.js'
import { install } from './lib/install.js'
import { ensurePostgres, NO_POSTGRES, withPostgres } from './lib/postgres.js'
import { APP, E2E, main, runTool, StepError } from './lib/run.js'

const SUITES = {
  unit: (args) => runTool('vitest', ['run', '--project', 'unit', ...args]),
  postgres: async (args) => {
    const programs = ensurePostgres()
    if (!programs && process.env.CI) throw new StepError(NO_POSTGRES)
    if (!programs) return console.warn(`Skipping a suite. ${NO_POSTGRES}`)
    await withPostgres(programs, (url) =>
      runTool('vitest', ['run', '--project', 'postgres', ...args], {
        env: { TEST_POSTGRES_URL: url },
      }),
    )
  },
  screens: (args) => runTool('jest', args, { cwd: APP }),
  browser: async (args) => {
    const env = { CHROMIUM_PATH: ensureChromium() }
    await build()
    runTool('@playwright/test', ['test', ...args], { cwd: E2E, env })
  },
}

await main(async () => {
  const [chosen, ...args] = process.argv.slice(2)
  const names = Object.keys(SUITES)
  if (chosen && !names.includes(chosen)) {
    throw new StepError(
      `There is no suite "${chosen}". Choose from: ${names.join(', ')}.`,
    )
  }
  await install()
  for (const name of chosen ? [chosen] : names) await SUITES[name](args)
})
