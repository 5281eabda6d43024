import type { Session } from '@mess/shared/api/protocol'
import { cacheShelf, writeMakingRoom } from '@mess/shared/sync/cache'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { secrets } from '../platform/secrets'

export const SESSION_KEY = 'session'

export interface StoredSession {
  server: string
  session: Session
}

/** Null where there is none, or none that can be read. */
export const readSession = async (): Promise<StoredSession | null> => {
  try {
    const text = await secrets.getItem(SESSION_KEY)
    const stored = JSON.parse(text ?? '') as StoredSession
    return stored.session.token && stored.session.user.id ? stored : null
  } catch {
    return null
  }
}

/** Resolves to whether it was stored. Caches make room, as they do for entries. */
export const keepSession = async (stored: StoredSession): Promise<boolean> => {
  const write = (): Promise<void> =>
    secrets.setItem(SESSION_KEY, JSON.stringify(stored))
  try {
    await writeMakingRoom(AsyncStorage, write)
    return true
  } catch {
    return false
  }
}

/** Leaves alone a newer session that another tab has stored. */
export const dropSession = async (token: string): Promise<void> => {
  const stored = await readSession()
  if (!stored || stored.session.token === token) {
    await secrets.removeItem(SESSION_KEY)
  }
}

/** A session that expired leaves its cache, which goes when someone else signs in. */
export const clearOthersCaches = async (owner: string): Promise<void> => {
  const caches = cacheShelf(AsyncStorage, '')
  const keys = await caches.keys()
  await caches.remove(keys.filter((key) => !key.startsWith(owner)))
}
