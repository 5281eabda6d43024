// `npm test` runs every suite; `npm test -- screens signIn` runs one, and
// passes the rest of the line to its runner.
import { build } from './lib/build.js'
import { ensureChromium } from './lib/chromium.js'
import { install } from './lib/install.js'
import { APP, E2E, main, runTool, StepError } from './lib/run.js'

const SUITES = {
  unit: (args) => runTool('vitest', ['run', ...args]),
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
