import { SERVER_TIME_HEADER } from '@mess/shared/api/protocol'

export const SERVER = 'https://meals.test'

const replies = new Map<string, { status: number; data: unknown }>()
const requests: { route: string; body: unknown }[] = []

/** Sets the reply to a route such as `GET /houses`. Any other is unreachable. */
export const answer = (route: string, data: unknown, status = 200) =>
  void replies.set(route, { status, data })

export const sentTo = (route: string) =>
  requests.filter((request) => request.route === route).map(({ body }) => body)

export const resetNetwork = () => {
  replies.clear()
  requests.length = 0
}

export const adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url}`
  requests.push({ route, body: config.data && JSON.parse(config.data) })
  const reply = replies.get(route)
  if (!reply) throw new Error('Network Error')
  const headers = { [SERVER_TIME_HEADER]: new Date().toISOString() }
  return { ...reply, headers, config }
}
