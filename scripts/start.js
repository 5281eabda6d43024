import { pathToFileURL } from 'node:url'
import { build, CLI } from './lib/build.js'
import { loadSettings, main } from './lib/run.js'

await main(async () => {
  await build()
  loadSettings()
  // In this process, so that the server gets the flags and signals itself.
  await import(pathToFileURL(CLI).href)
})
