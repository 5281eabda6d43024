import Constants, { ExecutionEnvironment } from 'expo-constants'
import type { GoogleClients } from '@mess/shared/api/accounts'
import { originOf } from '@mess/shared/input/origin'
import { Platform } from 'react-native'
import { defaultServer } from './server'

/** Google returns to a scheme that is the build's own identifier. */
export const googleRedirect = (): string | undefined => {
  const { ios, android } = Constants.expoConfig ?? {}
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package
  return appId && `${appId}:/oauthredirect`
}

/**
 * Only the build's own server is offered Google: another could name that one's
 * client ID, and sign in there with the token. Expo Go cannot be returned to.
 */
export const googleClientFor = (
  server: string,
  clients: GoogleClients,
): string | undefined => {
  const isExpoGo =
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient
  if (isExpoGo || server !== originOf(defaultServer()) || !googleRedirect())
    return undefined
  return Platform.OS === 'ios' ? clients.ios : clients.android
}
