import type { Store } from '@reduxjs/toolkit'

interface Pausable<State> extends Store<State> {
  /** Holds the state as it is now. Returns the way to go on. */
  pause(): () => void
}

/** A view of a store, which its readers can be kept from following for a time. */
export const createPausable = <State>(store: Store<State>): Pausable<State> => {
  const listeners = new Set<() => void>()
  let held: State | null = null
  return {
    ...store,
    getState: () => held ?? store.getState(),
    subscribe: (listener) => {
      const stop = store.subscribe(() => held ?? listener())
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
        stop()
      }
    },
    pause: () => {
      held = store.getState()
      return () => {
        held = null
        for (const listener of listeners) listener()
      }
    },
  }
}
