// `npm run soak` runs the sync simulator on 10,000 seeds; `npm run soak --
// --seed 42` replays one and prints all that happens in it.
import { install } from './lib/install.js'
import { main, run } from './lib/run.js'

await main(async () => {
  await install()
  run('The simulator', process.execPath, [
    ...['--import', 'tsx', 'services/api/test/simulator/soak.ts'],
    ...process.argv.slice(2),
  ])
})
