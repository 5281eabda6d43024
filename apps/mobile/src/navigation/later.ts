import { restartIfReplaced } from '../platform/offline'
import { createWatched } from '../store/watched'

export type LaterParts = typeof import('./laterParts')

/** Null until they have loaded. */
export const laterParts = createWatched<LaterParts | null>(null)

/** Resolves to whether they are there now. */
export const loadLaterParts = (): Promise<boolean> =>
  import('./laterParts').then(
    (parts) => {
      if (!laterParts.get()) laterParts.set(parts)
      return true
    },
    () => false,
  )

/** For "Try again". After a new release, the server no longer has this one's chunk. */
export const retryLaterParts = async (): Promise<void> => {
  if (!(await loadLaterParts())) await restartIfReplaced()
}
