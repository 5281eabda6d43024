import { useSyncExternalStore } from 'react'

/** A value that components follow, for what does not belong in the Redux store. */
export interface Watched<Value> {
  get(): Value
  set(next: Value): void
  subscribe(listener: () => void): () => void
}

export const createWatched = <Value>(value: Value): Watched<Value> => {
  const listeners = new Set<() => void>()
  return {
    get: () => value,
    set: (next) => {
      value = next
      for (const listener of listeners) listener()
    },
    subscribe: (listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

export const useWatched = <Value>({ subscribe, get }: Watched<Value>): Value =>
  useSyncExternalStore(subscribe, get)
