const listeners: (() => void)[] = []

const handleKey = (event: KeyboardEvent) => {
  if (event.key !== 'Escape') return
  // Or the close watcher would hear it too.
  event.preventDefault()
  if (!event.repeat) listeners.at(-1)?.()
}

interface Watcher {
  onclose: () => void
  destroy(): void
}
const { CloseWatcher } = window as { CloseWatcher?: new () => Watcher }

/** Android's back button, in the browsers that tell of it. A watcher is good for one press. */
const watchBack = (listener: () => void): (() => void) => {
  let watcher: Watcher | undefined
  const watch = (): void => {
    if (!CloseWatcher) return
    watcher = new CloseWatcher()
    watcher.onclose = () => {
      watch()
      listener()
    }
  }
  watch()
  return () => watcher?.destroy()
}

/** Gives Escape and the back button to the newest listener. Returns its remover. */
export const onSystemBack = (listener: () => void): (() => void) => {
  listeners.push(listener)
  // Captured, since text inputs stop their key events from bubbling.
  document.addEventListener('keydown', handleKey, true)
  const stopWatching = watchBack(listener)
  return () => {
    stopWatching()
    listeners.splice(listeners.indexOf(listener), 1)
    if (listeners.length === 0)
      document.removeEventListener('keydown', handleKey, true)
  }
}
