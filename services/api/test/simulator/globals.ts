import crypto from 'node:crypto'
import { syncBuiltinESMExports } from 'node:module'

const replace = (target, standIns) => {
  const real = Object.keys(standIns).map((key) => [key, target[key]])
  Object.assign(target, standIns)
  return () => Object.assign(target, Object.fromEntries(real))
}

/**
 * The server takes its time and its randomness from the process, so a run lends
 * the process its own. The result gives the real ones back.
 */
export const takeOverGlobals = (time, dice) => {
  const undos = [
    replace(globalThis, {
      Date: class extends Date {
        constructor(...given) {
          super(...(given.length ? given : [time.now()]))
        }
        static now = () => time.now()
      },
      setInterval: (task, everyMs) => {
        const interval = { unref: () => interval }
        const schedule = () => {
          interval.cancel = time.after(everyMs, () => {
            schedule()
            task()
          })
        }
        schedule()
        return interval
      },
      clearInterval: (interval) => interval?.cancel?.(),
    }),
    replace(crypto, {
      randomUUID: dice.uuid,
      randomInt: dice.below,
      randomBytes: (size) =>
        Buffer.from(Array.from({ length: size }, () => dice.below(256))),
    }),
  ]
  syncBuiltinESMExports()
  return () => {
    for (const undo of undos) undo()
    syncBuiltinESMExports()
  }
}
