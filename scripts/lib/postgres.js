import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs'
import { randomUUID } from 'node:crypto'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { run } from './run.js'
import { installWithApt, isRoot, onPath } from './system.js'

/** Debian keeps the server's programs off the PATH. */
const DEBIAN = '/usr/lib/postgresql'

export const NO_POSTGRES =
  'PostgreSQL was not found, and could not be installed. Install it (on Debian: sudo apt-get install postgresql), or put its initdb on the PATH.'

const findPrograms = () => {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : []
  const initdb =
    onPath('initdb') ??
    versions.map((name) => join(DEBIAN, name, 'bin', 'initdb')).find(existsSync)
  return initdb && dirname(realpathSync(initdb))
}

/** The folder of PostgreSQL's programs, installed first if need be and allowed. */
export const ensurePostgres = () => {
  if (!findPrograms()) installWithApt('postgresql')
  return findPrograms()
}

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

/** PostgreSQL refuses to run as root. */
const unprivileged = () => {
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']))
  return isRoot ? { uid: id('-u'), gid: id('-g') } : {}
}

/** Runs `task` with the URL of a new PostgreSQL on loopback, then deletes it. */
export const withPostgres = async (programs, task) => {
  const folder = mkdtempSync(join(tmpdir(), 'meal-manager-postgres-'))
  const data = join(folder, 'data')
  const user = unprivileged()
  const tool = (name, ...args) =>
    run(name, join(programs, name), ['--pgdata', data, ...args], {
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...user,
    })
  // With a listener, Ctrl-C ends the task's process and this one cleans up.
  process.on('SIGINT', () => {})
  try {
    if (isRoot) chownSync(folder, user.uid, user.gid)
    const password = randomUUID()
    writeFileSync(join(folder, 'password'), password)
    tool(
      'initdb',
      ...['--username', 'postgres', '--pwfile', 'password'],
      ...['--auth', 'scram-sha-256', '--encoding', 'UTF8', '--no-locale'],
    )
    const port = await freePort()
    const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300`
    tool('pg_ctl', 'start', '--log', 'log', '--options', settings)
    try {
      await task(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`)
    } finally {
      tool('pg_ctl', 'stop', '--mode', 'immediate')
    }
  } finally {
    rmSync(folder, { recursive: true, force: true })
  }
}
