// What the commands share. It runs before anything is installed, so it uses Node alone.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import * as fs from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = dirname(dirname(fileURLToPath(import.meta.url)))
export const MOBILE = join(ROOT, 'apps/mobile')
export const CLI = join(ROOT, 'dist/cli.js')
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

const manifest = JSON.parse(fs.readFileSync(join(ROOT, 'package.json'), 'utf8'))

/** Runs a command in view, and ends this process if it fails. */
export const run = (command, args, { cwd = ROOT, env = {} } = {}) => {
  const { status } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  })
  if (status !== 0) process.exit(status ?? 1)
}

const hashOf = (inputs) => {
  const hash = createHash('sha256').update(process.versions.modules)
  const add = (path) => {
    const full = join(ROOT, path)
    if (!fs.statSync(full).isDirectory())
      return void hash.update(path).update(fs.readFileSync(full))
    for (const name of fs.readdirSync(full).sort()) add(join(path, name))
  }
  inputs.forEach(add)
  return hash.digest('hex')
}

/** Runs `make` unless `output` is there and was made from these same inputs. */
const whenStale = (name, inputs, output, make) => {
  const stamp = join(ROOT, 'node_modules', `.made-${name}`)
  const hash = hashOf([
    'pnpm-lock.yaml',
    'package.json',
    'scripts/steps.js',
    ...inputs,
  ])
  const isThere = fs.existsSync(join(ROOT, output)) && fs.existsSync(stamp)
  if (isThere && fs.readFileSync(stamp, 'utf8') === hash) return
  fs.rmSync(stamp, { force: true })
  make()
  fs.writeFileSync(stamp, hash)
}

export const install = () =>
  whenStale(
    'install',
    ['pnpm-workspace.yaml'],
    'apps/mobile/node_modules',
    () => {
      console.log('Installing. The first time takes a few minutes.')
      run('npx', [
        '--yes',
        manifest.packageManager,
        'install',
        '--frozen-lockfile',
        '--prod=false',
        '--config.confirmModulesPurge=false',
      ])
    },
  )

export const buildServer = () =>
  whenStale(
    'server',
    ['services/api/src', 'packages/shared/src'],
    'dist/cli.js',
    () =>
      createRequire(import.meta.url)('esbuild').buildSync({
        entryPoints: [join(ROOT, 'services/api/src/cli.ts')],
        outfile: CLI,
        bundle: true,
        platform: 'node',
        format: 'esm',
        // The root package's dependencies are the native ones, which cannot be bundled.
        external: Object.keys(manifest.dependencies),
        banner: {
          js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
        },
      }),
  )

const APP_INPUTS = [
  'apps/mobile/src',
  'apps/mobile/index.ts',
  'apps/mobile/app.config.ts',
  'packages/shared/src',
]

const buildWeb = () =>
  whenStale('web', APP_INPUTS, 'dist/web/index.html', () => {
    // Expo writes only inside its project.
    const exported = join(MOBILE, 'dist')
    const served = join(ROOT, 'dist/web')
    run('npx', ['expo', 'export', '--platform', 'web'], {
      cwd: MOBILE,
      env: EXPO_ENV,
    })
    fs.rmSync(served, { recursive: true, force: true })
    fs.renameSync(exported, served)
  })

export const build = () => {
  install()
  buildServer()
  buildWeb()
}
