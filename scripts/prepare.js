// Builds `dist/` for `npm pack` and for an install from a git URL.
import { basename } from 'node:path'
import { build } from './lib/build.js'
import { main } from './lib/run.js'

const { MEAL_MANAGER_INSTALLING, npm_command, npm_execpath = '' } = process.env

// pnpm also runs `prepare` after each install, and a build starts with one.
const isPnpmInstall =
  MEAL_MANAGER_INSTALLING ||
  (basename(npm_execpath).startsWith('pnpm') &&
    !['pack', 'publish'].includes(npm_command))

if (!isPnpmInstall) await main(build)
