const listeners: (() => void)[] = []

const handleKey = (event: KeyboardEvent) => {
  if (event.key === 'Escape' && !event.repeat) listeners.at(-1)?.()
}

/** Gives the Escape key to the newest listener. Returns its remover. */
export const onSystemBack = (listener: () => void): (() => void) => {
  listeners.push(listener)
  // Captured, since text inputs stop their key events from bubbling.
  document.addEventListener('keydown', handleKey, true)
  return () => {
    listeners.splice(listeners.indexOf(listener), 1)
    if (listeners.length === 0)
      document.removeEventListener('keydown', handleKey, true)
  }
}
