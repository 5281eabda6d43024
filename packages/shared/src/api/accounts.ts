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

export const logOut = (client: Client): Promise<object> =>
  client.request({ method: 'POST', url: '/auth/logout' })

export interface ServerConfig {
  demo: boolean
  /** The address that other phones reach the server at, where it knows one. */
  publicUrl: string | null
}

export const readConfig = (client: Client): Promise<ServerConfig> =>
  client.request({ url: '/config' })

/** The stand-in sign-in, which only a demo server has. */
export const enterDemo = (client: Client): Promise<Session> =>
  client.request({ method: 'POST', url: '/auth/demo' })
