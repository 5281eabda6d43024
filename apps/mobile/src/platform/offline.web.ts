import type { OfflineOptions } from './offline'

/** Lets the first screen have the network to itself. */
const HEAD_START_MS = 1000

/**
 * A stored release waits while a page is open, so the page keeps its chunks
 * and its forms. It takes over as the app starts, before anything is typed.
 */
const startWaitingRelease = async (
  workers: ServiceWorkerContainer,
): Promise<void> => {
  const address = location.href
  let isInUse = false
  for (const event of ['pointerdown', 'keydown', 'input']) {
    addEventListener(event, () => (isInUse = true), {
      once: true,
      capture: true,
    })
  }
  const waiting = (await workers.getRegistration())?.waiting
  if (!waiting || isInUse) return
  waiting.addEventListener('statechange', () => {
    if (waiting.state !== 'activated' || isInUse) return
    // The app may have cleared a join link from the address by now.
    history.replaceState(null, '', address)
    location.reload()
  })
  waiting.postMessage({ type: 'SKIP_WAITING' })
}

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
      if (active && installing.state === 'installed') {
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
  startWaitingRelease(navigator.serviceWorker).catch(() => {})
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
