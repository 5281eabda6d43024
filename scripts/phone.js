import { spawn } from 'node:child_process'
import { CLI, EXPO_ENV, MOBILE, build, run } from './steps.js'

// Under Expo's dev server the app looks for the API on this port of this computer.
const PORT = '4780'

build()
const isServing = await fetch(`http://127.0.0.1:${PORT}/health`).then(
  (reply) => reply.ok,
  () => false,
)
if (isServing) {
  console.log(
    'Using the running server. A phone reaches it only if it was started with --lan.',
  )
} else {
  const api = spawn(process.execPath, [CLI, '--lan'], {
    env: { ...process.env, PORT },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  api.unref()
  process.on('exit', () => api.kill())
  console.log(`Started the server on port ${PORT}, open to this network.`)
}
run('npx', ['expo', 'start', '--go', ...process.argv.slice(2)], {
  cwd: MOBILE,
  env: EXPO_ENV,
})
