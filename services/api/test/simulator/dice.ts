import { derivedUuid, sha256 } from '../../src/services/secrets'
import { seeded } from '../support/chance'

/** Every choice of one run. Neighbouring seeds have nothing in common. */
export const diceOf = (seed) => {
  const start = parseInt(sha256(String(seed)).slice(0, 7), 16) + 1
  const { below, pick, shuffled } = seeded(start)
  let ids = 0
  return {
    below,
    pick,
    between: (low, high) => low + below(high - low + 1),
    chance: (odds) => below(1_000_000) < odds * 1_000_000,
    some: (items, most) => shuffled(items).slice(0, 1 + below(most)),
    uuid: () => derivedUuid(String(seed), String((ids += 1))),
  }
}
