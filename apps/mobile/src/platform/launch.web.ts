import type { Glimpse } from './launch'

/** Read by `public/launch.js`, which runs long before the app does. */
const KEY = 'launch'

const keep = (glimpse: Glimpse | null): void => {
  try {
    localStorage.removeItem(KEY)
    if (glimpse) localStorage.setItem(KEY, JSON.stringify(glimpse))
  } catch {
    // With full storage the next start shows none.
  }
}

/** It is stored only while the page is out of sight, so it is never older than the last look. */
export const offerGlimpse = (take: () => Glimpse | null): (() => void) => {
  const follow = (): void => keep(document.hidden ? take() : null)
  follow()
  document.addEventListener('visibilitychange', follow)
  return () => {
    document.removeEventListener('visibilitychange', follow)
    keep(null)
  }
}

export const endGlimpse = (): void => document.getElementById(KEY)?.remove()
