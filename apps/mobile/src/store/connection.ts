import { logOut } from '@mess/shared/api/accounts'
import { createClient, type Client } from '@mess/shared/api/client'
import type { Session } from '@mess/shared/api/protocol'
import { Refusal } from '@mess/shared/commands/refusal'
import { IDLE_STATE, SyncEngine } from '@mess/shared/sync/engine'
import { ownerPrefix } from '@mess/shared/sync/shelf'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { phonePorts } from '../platform/ports'
import { secrets } from '../platform/secrets'
import { canChooseServer, defaultServer } from '../platform/server'
import { accountChanged } from './account'
import { store } from './store'
import { synced } from './sync'
import { monthViewed, themeChosen, toastSet, type ThemeChoice } from './ui'

interface Connection {
  client: Client
  engine: SyncEngine
  /** Where this user's last open house and list of houses are kept. */
  houseKey: string
  listKey: string
}

const SESSION_KEY = 'session'
const THEME_KEY = 'theme'

let current: Connection | null = null

/** The signed-in user's client and sync engine. */
export const connection = (): Connection => {
  if (!current) throw new Refusal('unauthenticated')
  return current
}

const disconnect = async (hasExpired: boolean): Promise<void> => {
  const ended = current
  if (!ended) return
  current = null
  store.dispatch(accountChanged({ session: null, houseId: null, hasExpired }))
  store.dispatch(synced(IDLE_STATE))
  store.dispatch(toastSet(null))
  store.dispatch(monthViewed(null))
  await Promise.all([
    secrets.removeItem(SESSION_KEY),
    ended.engine.stop({ forget: true }),
  ])
}

const connect = async (server: string, session: Session): Promise<void> => {
  const client = createClient({
    server,
    token: session.token,
    onUnauthenticated: () => {
      if (current?.client === client) void disconnect(true)
    },
  })
  const engine = new SyncEngine({
    server,
    session,
    client,
    ports: phonePorts(server),
    onState: (state) => store.dispatch(synced(state)),
  })
  const owner = ownerPrefix(server, session.user.id)
  current = {
    client,
    engine,
    houseKey: `house|${owner}`,
    listKey: `cache|${owner}houses`,
  }
  const houseId = await AsyncStorage.getItem(current.houseKey)
  store.dispatch(
    accountChanged({ server, session, houseId, hasExpired: false }),
  )
  await engine.open(houseId)
}

export const signIn = async (
  server: string,
  session: Session,
): Promise<void> => {
  await secrets.setItem(SESSION_KEY, JSON.stringify({ server, session }))
  await connect(server, session)
}

/** Unsent entries stay on the phone for this user's next sign-in. */
export const signOut = async (): Promise<void> => {
  const { client } = connection()
  const ended = disconnect(false)
  logOut(client).catch(() => {})
  await ended
}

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
  const [stored, theme] = await Promise.all([
    secrets.getItem(SESSION_KEY).catch(() => null),
    AsyncStorage.getItem(THEME_KEY),
  ])
  if (theme) store.dispatch(themeChosen(theme as ThemeChoice))
  if (stored) {
    const { server, session } = JSON.parse(stored) as {
      server: string
      session: Session
    }
    await connect(canChooseServer ? server : defaultServer(), session)
  } else {
    store.dispatch(accountChanged({ server: defaultServer() }))
  }
  store.dispatch(accountChanged({ isRestored: true }))
}
