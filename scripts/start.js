import { pathToFileURL } from 'node:url'
import { CLI, build } from './steps.js'

build()
await import(pathToFileURL(CLI).href)
