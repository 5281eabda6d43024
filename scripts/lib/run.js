// These scripts run before anything is installed, so they are plain
// JavaScript and import nothing but Node at the top level.
import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'

import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))
export const APP = join(ROOT, 'apps', 'mobile')
export const E2E = join(ROOT, 'e2e')

/** A failure whose message says all there is to say. */
export class StepError extends Error {}

export const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'))

export const run = (label, command, args, { env, ...options } = {}) => {
  const { status, signal, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  })
  if (status === 0) return
  const cause = error?.message ?? signal ?? `exit code ${status}`
  throw new StepError(`${label} failed (${cause}).`)
}

/** Runs a package's command as installed in `cwd`, with no shell. */
export const runTool = (name, args, { cwd = ROOT, ...options } = {}) => {
  const manifest = join(cwd, 'node_modules', name, 'package.json')
  const { bin } = readJson(manifest)
  const entry = typeof bin === 'string' ? bin : Object.values(bin)[0]
  run(name, process.execPath, [join(dirname(manifest), entry), ...args], {
    cwd,
    ...options,
  })
}

export const runExpo = (args, env) =>
  runTool('expo', args, {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })

/** Reads `.env`, if there is one. The environment wins over it. */
export const loadSettings = () => {
  const file = join(ROOT, '.env')
  if (existsSync(file)) process.loadEnvFile(file)
}

export const main = async (task) => {
  try {
    const [major, minor] = process.versions.node.split('.').map(Number)
    if (major < 20 || (major === 20 && minor < 19)) {
      throw new StepError(
        `Meal Manager needs Node 20.19 or later, and this is ${process.version}.`,
      )
    }
    await task()
  } catch (error) {
    console.error(error instanceof StepError ? error.message : error)
    process.exitCode = 1
  }
}
