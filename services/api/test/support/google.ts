import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { SignJWT, exportJWK, generateKeyPair } from 'jose'

export const claimsWith = (claims = {}) => ({
  iss: 'https://accounts.google.com',
  aud: 'for-web',
  exp: Math.floor(Date.now() / 1000) + 3600,
  sub: randomUUID(),
  email: `${randomUUID()}@example.com`,
  email_verified: true,
  name: 'Nila',
  ...claims,
})

/** A key server on loopback, the settings that trust it, and ID tokens signed for it. */
export const standInForGoogle = async (isDown = () => false) => {
  const { publicKey, privateKey } = await generateKeyPair('RS256')
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'one', alg: 'RS256' }]
  const keyServer = createServer((_request, reply) =>
    reply.writeHead(isDown() ? 502 : 200).end(JSON.stringify({ keys })),
  ).listen(0, '127.0.0.1')
  await once(keyServer, 'listening')
  const google = {
    audience: ['for-web', 'for-ios'],
    clients: { web: 'for-web', ios: 'for-ios' },
    keysUrl: `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}`,
  }
  const sign = (claims = {}, key = privateKey, header = {}) =>
    new SignJWT(claimsWith(claims))
      .setProtectedHeader({ alg: 'RS256', kid: 'one', ...header })
      .sign(key)
  return { keyServer, keys, privateKey, google, sign }
}
