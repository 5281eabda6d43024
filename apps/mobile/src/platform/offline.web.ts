import type { OfflineOptions } from './offline'

/** Lets the first screen have the network to itself. */
const HEAD_START_MS = 1000

const register = async (
  workers: ServiceWorkerContainer,
  { shown, onRelease }: OfflineOptions,
): Promise<void> => {
  await shown
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))
  const registration = await workers.register('/sw.js')
  const watch = (): void => {
    const { installing, active } = registration
    installing?.addEventListener('statechange', () => {
      if (active && installing.state === 'activated') {
        onRelease(() => location.reload())
      }
    })
  }
  watch()
  registration.addEventListener('updatefound', watch)
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {})
  })
}

/** Where the browser refuses, as on plain HTTP, the app needs the network to open. */
export const keepOffline = (options: OfflineOptions): void => {
  if (__DEV__ || !('serviceWorker' in navigator)) return
  register(navigator.serviceWorker, options).catch(() => {})
}

/** Only with the new page in hand: a reload with no network would lose this one. */
export const restartIfReplaced = async (): Promise<void> => {
  const own = [...document.querySelectorAll('body script[src]')]
  const page = await fetch('/app', { cache: 'no-store' })
    .then((reply) => (reply.ok ? reply.text() : null))
    .catch(() => null)
  if (page && own.some((tag) => !page.includes(`${tag.getAttribute('src')}`)))
    location.reload()
}
