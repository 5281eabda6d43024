import type { Language } from '../locales/languages'
import type { Client } from './client'
import type { Session } from './protocol'

export interface Credentials {
  email: string
  password: string
}

export const register = (
  client: Client,
  data: Credentials & { displayName: string },
): Promise<Session> =>
  client.request({ method: 'POST', url: '/auth/register', data })

export const logIn = (client: Client, data: Credentials): Promise<Session> =>
  client.request({ method: 'POST', url: '/auth/login', data })

export const logInWithGoogle = (
  client: Client,
  idToken: string,
): Promise<Session> =>
  client.request({ method: 'POST', url: '/auth/google', data: { idToken } })

/** Where a server sends its reset links. */
export type ResetDelivery = 'mail' | 'console'

export interface ResetRequest {
  email: string
  /** Of the mail. */
  language: Language
}

export const requestReset = (
  client: Client,
  data: ResetRequest,
): Promise<{ delivery: ResetDelivery }> =>
  client.request({ method: 'POST', url: '/auth/forgot', data })

export interface NewPassword {
  /** From the reset link. */
  token: string
  password: string
}

export const resetPassword = (
  client: Client,
  data: NewPassword,
): Promise<Session> =>
  client.request({ method: 'POST', url: '/auth/reset', data })

export const logOut = (client: Client): Promise<object> =>
  client.request({ method: 'POST', url: '/auth/logout' })

/** The OAuth client ID of each platform that has Google sign-in. */
export type GoogleClients = Partial<Record<'web' | 'ios' | 'android', string>>

export interface ServerConfig {
  demo: boolean
  /** The address that other phones reach the server at, where it knows one. */
  publicUrl: string | null
  /** A server of the first release does not send it. */
  google?: GoogleClients
}

export const readConfig = (client: Client): Promise<ServerConfig> =>
  client.request({ url: '/config' })

/** The stand-in sign-in, which only a demo server has. */
export const enterDemo = (client: Client): Promise<Session> =>
  client.request({ method: 'POST', url: '/auth/demo' })
