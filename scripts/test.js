import { join } from 'node:path'
import { ensureChromium } from './chromium.js'
import { MOBILE, ROOT, build, run } from './steps.js'

build()
run('npx', ['vitest', 'run'])
run('npx', ['jest'], { cwd: MOBILE })
run('npx', ['playwright', 'test'], {
  cwd: join(ROOT, 'e2e'),
  env: { CHROMIUM_PATH: ensureChromium() },
})
