import { spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { readJson, ROOT, run } from './run.js'
import { whenStale } from './stale.js'

const PACKAGES = [
  '.',
  'apps/mobile',
  'packages/shared',
  'services/api',
  'bench',
  'e2e',
]

const pnpm = (label, args) => {
  const { packageManager } = readJson(join(ROOT, 'package.json'))
  run(label, 'npx', ['--yes', packageManager, ...args], {
    shell: process.platform === 'win32',
    env: {
      MEAL_MANAGER_INSTALLING: '1',
      // An outer `npm install -g`, `npx` or `npm pack` passes its flags down.
      npm_config_global: undefined,
      npm_config_location: undefined,
      npm_config_package: undefined,
      npm_config_dry_run: undefined,
    },
  })
}

const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], {
    cwd: ROOT,
  }).status === 0

export const install = () =>
  whenStale(
    {
      name: 'install',
      inputs: [
        'pnpm-lock.yaml',
        'pnpm-workspace.yaml',
        ...PACKAGES.map((folder) => `${folder}/package.json`),
      ],
      outputs: [
        'node_modules/.modules.yaml',
        ...PACKAGES.map((folder) => `${folder}/node_modules`),
      ],
      salt: `${process.platform} ${process.arch} ${process.versions.modules}`,
    },
    () => {
      console.log('Installing packages. The first time takes a few minutes.')
      pnpm('Installing packages', [
        'install',
        '--frozen-lockfile',
        '--prod=false',
        '--config.confirmModulesPurge=false',
      ])
      // Its binary suits one version of Node, and an install doesn't notice.
      if (!sqliteLoads()) pnpm('Building SQLite', ['rebuild', 'better-sqlite3'])
    },
  )
