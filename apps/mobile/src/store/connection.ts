import { logOut } from '@mess/shared/api/accounts'
import { createClient, type Client } from '@mess/shared/api/client'
import type { Session } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import type { SyncEngine } from '@mess/shared/sync/engine'
import { inheritOutbox } from '@mess/shared/sync/inheritance'
import { createQueue, ownerPrefix } from '@mess/shared/sync/shelf'
import { IDLE_STATE, type SyncState } from '@mess/shared/sync/state'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { t } from 'i18next'
import { needLaterParts } from '../later/load'
import { canChooseServer, defaultServer } from '../platform/server'
import { onOtherTabWrite } from '../platform/tabs'
import { accountChanged } from './account'
import { store } from './store'
import {
  clearOthersCaches,
  dropSession,
  keepSession,
  readSession,
  SESSION_KEY,
} from './storedSession'
import { synced } from './sync'
import { monthViewed, themeChosen, toastSet, type ThemeChoice } from './ui'

interface Connection {
  token: string
  client: Client
  engine: SyncEngine
  /** Where this user's last open house and list of houses are kept. */
  houseKey: string
  listKey: string
}

const THEME_KEY = 'theme'

let current: Connection | null = null
/** One account has left the storage before the next takes it up. */
const inTurn = createQueue()

/** The signed-in user's client and sync engine. */
export const connection = (): Connection => {
  if (!current) throw new Refusal('unauthenticated')
  return current
}

/**
 * Only signing out clears the cache. A restored backup can end a session too,
 * and the cache is then the one record of what the backup dropped.
 */
const disconnect = async (
  why: 'signedOut' | 'expired' | 'replaced',
): Promise<void> => {
  const ended = current
  if (!ended) return
  current = null
  const hasExpired = why === 'expired'
  const forget = why === 'signedOut'
  store.dispatch(accountChanged({ session: null, houseId: null, hasExpired }))
  store.dispatch(synced(IDLE_STATE))
  store.dispatch(toastSet(null))
  store.dispatch(monthViewed(null))
  if (!forget) await ended.engine.rest().catch(() => {})
  await Promise.allSettled([
    dropSession(ended.token),
    ended.engine.stop({ forget }),
  ])
}

const showState = (state: SyncState): void => {
  const { sync, ui } = store.getState()
  // The undo bar must not go on saying "added" of an entry that was refused.
  if (ui.toast?.action && state.notSaved.length > sync.notSaved.length)
    store.dispatch(toastSet(null))
  store.dispatch(synced(state))
}

const connect = async (server: string, session: Session): Promise<void> => {
  const { SyncEngine, phonePorts } = await needLaterParts()
  await inheritOutbox(AsyncStorage, server, session.user).catch(() => {})
  const client = createClient({
    server,
    token: session.token,
    onUnauthenticated: () => {
      void inTurn(async () => {
        if (current?.client === client) await disconnect('expired')
      })
    },
  })
  const engine = new SyncEngine({
    server,
    session,
    client,
    ports: phonePorts(server),
    onState: (state) => {
      if (current?.client === client) showState(state)
    },
  })
  const owner = ownerPrefix(server, session.user.id)
  current = {
    token: session.token,
    client,
    engine,
    houseKey: `house|${owner}`,
    listKey: `cache|${owner}houses`,
  }
  const stored = await AsyncStorage.getItem(current.houseKey).catch(() => null)
  const houseId = stored || null
  store.dispatch(
    accountChanged({ server, session, houseId, hasExpired: false }),
  )
  await engine.open(houseId)
}

/** With full storage the user is still let in, until the app is closed. */
export const signIn = (server: string, session: Session): Promise<void> =>
  inTurn(async () => {
    await disconnect('replaced')
    await clearOthersCaches(ownerPrefix(server, session.user.id)).catch(
      () => {},
    )
    const isKept = await keepSession({ server, session })
    await connect(server, session)
    if (!isKept) store.dispatch(toastSet({ text: t('sync.notRemembered') }))
  })

/** Unsent entries stay on the phone for this user's next sign-in. */
export const signOut = (): Promise<void> =>
  inTurn(async () => {
    const client = current?.client
    await disconnect('signedOut')
    if (client) logOut(client).catch(() => {})
  })

/** Takes up the stored session, which the last run or another tab left. */
const followStored = (): Promise<void> =>
  inTurn(async () => {
    const stored = await readSession()
    if (stored?.session.token === current?.token) return
    await disconnect('replaced')
    if (!stored) return
    await connect(
      canChooseServer ? stored.server : defaultServer(),
      stored.session,
    )
  })

onOtherTabWrite((key) => {
  if (key === null || key === SESSION_KEY) void followStored()
})

export const openHouse = async (houseId: string | null): Promise<void> => {
  const { engine, houseKey } = connection()
  store.dispatch(monthViewed(null))
  store.dispatch(accountChanged({ houseId }))
  await engine.open(houseId)
  await AsyncStorage.setItem(houseKey, houseId ?? '').catch(() => {})
}

export const chooseTheme = (theme: ThemeChoice): void => {
  store.dispatch(themeChosen(theme))
  AsyncStorage.setItem(THEME_KEY, theme).catch(() => {})
}

/** Picks up where the last run stopped, with no wait for the network. */
export const restore = async (): Promise<void> => {
  store.dispatch(accountChanged({ server: defaultServer() }))
  const theme = await AsyncStorage.getItem(THEME_KEY).catch(() => null)
  if (theme) store.dispatch(themeChosen(theme as ThemeChoice))
  await followStored().finally(() =>
    store.dispatch(accountChanged({ isRestored: true })),
  )
}
