import { build } from './lib/build.js'
import { main } from './lib/run.js'

await main(build)
