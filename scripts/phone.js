import { spawn } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'
import { buildServer, CLI } from './lib/build.js'
import { install } from './lib/install.js'
import { loadSettings, main, runExpo, StepError } from './lib/run.js'

// Under Expo's dev server, the app looks for the API on this port.
const API_PORT = '4780'

const apiAnswers = () =>
  fetch(`http://127.0.0.1:${API_PORT}/health`, {
    signal: AbortSignal.timeout(2000),
  }).then(
    (response) => response.ok,
    () => false,
  )

const startApi = async () => {
  await buildServer()
  // Its output stays hidden: a second QR code would pass for Expo's.
  const api = spawn(process.execPath, [CLI, '--lan'], {
    env: { ...process.env, PORT: API_PORT },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  process.on('exit', () => api.kill())
  api.unref()
  for (let tries = 0; tries < 150 && api.exitCode === null; tries++) {
    if (await apiAnswers()) return
    await sleep(200)
  }
  throw new StepError(`The API did not start on port ${API_PORT}.`)
}

await main(async () => {
  await install()
  loadSettings()
  if (process.env.EXPO_PUBLIC_API_URL) {
    console.log(`Using the API at ${process.env.EXPO_PUBLIC_API_URL}.`)
  } else if (await apiAnswers()) {
    console.log(
      `Using the API on port ${API_PORT}. A phone reaches it only if it was started with --lan.`,
    )
  } else {
    await startApi()
    console.log(`The API is open to this network on port ${API_PORT}.`)
  }
  // Offline, Expo cannot fetch the schema that tells it which settings are files.
  console.log(
    'Expo runs offline and may warn of "manifest assets". That only leaves the icon out of Expo Go.',
  )
  runExpo(['start', ...process.argv.slice(2)])
})
