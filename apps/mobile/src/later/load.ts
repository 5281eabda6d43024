import { restartIfReplaced } from '../platform/offline'
import { createWatched } from '../store/watched'

type LaterParts = typeof import('./laterParts')

/** Null until they have loaded. */
export const laterParts = createWatched<LaterParts | null>(null)

/** Set while the user is kept waiting for them. */
export const holdUp = createWatched<'loading' | 'failed' | null>(null)

/** Resolves to whether they are there now. */
export const fetchLaterParts = (): Promise<boolean> =>
  import('./laterParts').then(
    (parts) => {
      if (!laterParts.get()) laterParts.set(parts)
      holdUp.set(null)
      return true
    },
    () => {
      if (holdUp.get()) holdUp.set('failed')
      return false
    },
  )

/** Resolves once they are there, however many tries that takes. */
export const needLaterParts = (): Promise<LaterParts> =>
  new Promise((resolve) => {
    const parts = laterParts.get()
    if (parts) return resolve(parts)
    laterParts.subscribe(() => resolve(laterParts.get() as LaterParts))
    holdUp.set('loading')
    void fetchLaterParts()
  })

/** For "Try again". After a new release, the server no longer has this one's chunk. */
export const retryLaterParts = async (): Promise<void> => {
  if (!(await fetchLaterParts())) await restartIfReplaced()
}
