// `npm run check` runs every check; `npm run check -- lint types` runs those.
import { join } from 'node:path'
import { install } from './lib/install.js'
import { checkPrebuild } from './lib/prebuild.js'
import { main, ROOT, runExpo, runTool, StepError } from './lib/run.js'

const TYPED = ['packages/shared', 'services/api', 'apps/mobile', 'bench']

// Hermes's compiler has no build for Linux or Windows on Arm.
const BYTECODE_FLAGS = process.arch.startsWith('arm') ? ['--no-bytecode'] : []

const CHECKS = {
  lint: () => runTool('eslint', ['--max-warnings', '0', '.']),
  types: () => {
    for (const folder of TYPED) runTool('typescript', ['-p', folder])
  },
  unused: () => runTool('knip', []),
  // The phone bundles catch imports that only the web accepts.
  bundles: () =>
    runExpo([
      'export',
      ...['--platform', 'ios', '--platform', 'android'],
      ...['--output-dir', join(ROOT, '.cache', 'phone-bundles')],
      ...BYTECODE_FLAGS,
    ]),
  prebuild: checkPrebuild,
}

await main(async () => {
  const chosen = process.argv.slice(2)
  const names = Object.keys(CHECKS)
  const unknown = chosen.find((name) => !names.includes(name))
  if (unknown) {
    throw new StepError(
      `There is no check "${unknown}". Choose from: ${names.join(', ')}.`,
    )
  }
  await install()
  for (const name of chosen.length ? chosen : names) {
    console.log(`Checking ${name}.`)
    CHECKS[name]()
  }
})
