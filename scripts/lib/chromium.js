import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { E2E, runTool, StepError } from './run.js'
import { installWithApt, onPath } from './system.js'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

// Ubuntu's `chromium-browser` can be a stub that only asks for a snap.
const starts = (path) => spawnSync(path, ['--version']).status === 0

const playwrightsOwn = () => {
  const { chromium } = createRequire(join(E2E, 'package.json'))(
    '@playwright/test',
  )
  return [chromium.executablePath()].find(existsSync)
}

export const findChromium = () => {
  const chosen = process.env.CHROMIUM_PATH
  if (chosen && !existsSync(chosen)) {
    throw new StepError(`CHROMIUM_PATH is ${chosen}, which does not exist.`)
  }
  return (
    chosen || NAMES.map(onPath).filter(Boolean).find(starts) || playwrightsOwn()
  )
}

const installWithPlaywright = () =>
  runTool('@playwright/test', ['install', '--no-shell', 'chromium'], {
    cwd: E2E,
  })

/** The path of a Chromium, which is installed first if there is none. */
export const ensureChromium = () => {
  const present = findChromium()
  if (present) return present
  console.log('No Chromium was found. Installing one for the browser tests.')
  for (const attempt of [
    () => installWithApt('chromium'),
    installWithPlaywright,
  ]) {
    try {
      attempt()
    } catch (error) {
      console.error(error.message)
    }
    const installed = findChromium()
    if (installed) return installed
  }
  throw new StepError(
    'The browser tests need Chromium, and none could be installed. Install it (on Debian: sudo apt-get install chromium), or set CHROMIUM_PATH to a Chrome or Chromium program.',
  )
}
