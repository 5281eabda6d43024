import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios'
import { Refusal, type Problem } from '../commands/refusal'
import { SERVER_TIME_HEADER } from './protocol'

export const TIMEOUT_MS = 15_000

export interface ClientOptions {
  server: string
  token?: string
  onUnauthenticated?: () => void
  /** Stands in for the network in tests. */
  adapter?: AxiosAdapter
}

export interface Client {
  /** Resolves to the reply's body. Every failure is a `Refusal`. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>
  onServerTime(listener: (epochMs: number) => void): void
}

const TRANSIENT_STATUSES = [401, 408, 429]

/** Whether trying the same thing again could go differently. */
export const isTransient = ({ status }: Problem): boolean =>
  status >= 500 || TRANSIENT_STATUSES.includes(status)

export const createClient = ({
  server,
  token,
  onUnauthenticated,
  adapter,
}: ClientOptions): Client => {
  const http = axios.create({
    baseURL: server,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    adapter,
  })
  let reportTime: (epochMs: number) => void = () => {}

  const request = async <Body>(config: AxiosRequestConfig): Promise<Body> => {
    const reply = await http.request(config).catch(() => null)
    const serverTime = Date.parse(String(reply?.headers[SERVER_TIME_HEADER]))
    if (!reply || Number.isNaN(serverTime) || typeof reply.data !== 'object') {
      throw new Refusal('unreachable')
    }
    reportTime(serverTime)
    if (reply.status < 300) return reply.data as Body

    const refusal = new Refusal(reply.data as Problem)
    if (refusal.problem.code === 'unauthenticated') onUnauthenticated?.()
    throw refusal
  }

  return {
    request,
    onServerTime: (listener) => {
      reportTime = listener
    },
  }
}
