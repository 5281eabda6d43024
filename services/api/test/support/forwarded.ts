import { randomUUID } from 'node:crypto'

/** Posts as a proxy would, for the people that X-Forwarded-For names. */
export const postFor = async (forwardedFor, url, body, headers = {}) => {
  const reply = await fetch(url, {
    method: 'POST',
    headers: {
      'x-forwarded-for': forwardedFor,
      'idempotency-key': randomUUID(),
      ...headers,
    },
    body: JSON.stringify(body),
  })
  return { ok: reply.ok, status: reply.status, body: await reply.json() }
}
