// Runs the seeds that it is given, and tells its parent of each.
import { simulate } from './run'

const [first, last, stride] = process.argv.slice(2).map(Number)

for (let seed = first; seed <= last; seed += stride) {
  const { failure, counts } = await simulate(seed)
  await new Promise((sent) => process.send({ seed, failure, counts }, sent))
}
process.disconnect()
