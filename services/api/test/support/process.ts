import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { fileURLToPath } from 'node:url'
import { onTestFinished, vi } from 'vitest'

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url))

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

/** The server as a process of its own, so that a test can kill it. */
export const spawnServer = async ({ dataDir, databaseUrl }) => {
  const port = await freePort()
  const child = spawn(process.execPath, ['--import', 'tsx', CLI], {
    // The caller's own settings stay out: they could name a real database.
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const exited = once(child, 'exit')
  const kill = async () => {
    child.kill('SIGKILL')
    await exited
  }
  onTestFinished(kill)
  const url = `http://127.0.0.1:${port}`
  await vi.waitUntil(
    async () => {
      if (child.exitCode !== null) throw new Error('The server did not start')
      const health = await fetch(`${url}/health`).catch(() => null)
      return health?.ok
    },
    { timeout: 60_000, interval: 100 },
  )
  return { url, kill }
}
