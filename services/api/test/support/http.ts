import { randomUUID } from 'node:crypto'

export const PASSWORD = 'rice and lentils'

/** A plain HTTP caller, which shares no code with the app's own client. */
export const caller = (url, token = '') => {
  const send = async (method, path, body, { key = randomUUID() } = {}) => {
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && method !== 'GET' && { 'idempotency-key': key }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    })
    const text = await reply.text()
    return {
      status: reply.status,
      ok: reply.ok,
      headers: reply.headers,
      body: text ? JSON.parse(text) : null,
    }
  }
  /** The body of a request that has to succeed. */
  const must = async (method, path, ...rest) => {
    const { ok, status, body } = await send(method, path, ...rest)
    if (ok) return body
    throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`)
  }
  return { send, must, get: (path) => must('GET', path) }
}

export const signUp = async (url, displayName) => {
  const session = await caller(url).must('POST', '/auth/register', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName,
  })
  return { ...session, ...caller(url, session.token) }
}

/** A refusal in a few words, as in "409 stale_version"; "ok" for a success. */
export const outcome = async (request) => {
  const { ok, status, body } = await request
  return ok
    ? 'ok'
    : [status, body.code, body.permission].filter(Boolean).join(' ')
}
