import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { onTestFinished } from 'vitest'
import { CLI } from '../../../../scripts/lib/build.js'

// The caller's own settings stay out: they could name a real database.
const environment = ({ dataDir, databaseUrl, env }) => ({
  PATH: process.env.PATH,
  HOST: '127.0.0.1',
  PORT: '0',
  DATA_DIR: dataDir ?? undefined,
  DATABASE_URL: databaseUrl,
  ...env,
})

/** Runs the built command to its end. */
export const runCli = (options, ...args) =>
  new Promise((resolve) => {
    const env = environment(options)
    execFile(process.execPath, [CLI, ...args], { env }, (error, out, err) =>
      resolve({ failed: error !== null, out: out.trim(), err: err.trim() }),
    )
  })

/** The built server as a process of its own, so that a test can kill it. */
export const spawnServer = async (options) => {
  const child = spawn(process.execPath, [CLI], { env: environment(options) })
  const exited = once(child, 'exit')
  const kill = async (signal = 'SIGKILL') => {
    child.kill(signal)
    const [code] = await exited
    return code
  }
  onTestFinished(() => kill())

  let output = ''
  const url = await new Promise((resolve, reject) => {
    const read = (text) => {
      output += text
      const found = /running at (\S+)\n/.exec(output)
      if (found) resolve(found[1])
    }
    child.stdout.on('data', read)
    child.stderr.on('data', read)
    exited.then(() => reject(new Error(`The server did not start: ${output}`)))
  })
  return { url, kill, output: () => output }
}
