import * as z from 'zod'
import type { GoogleClients } from '@mess/shared/api/accounts'
import type { AppLinkOptions } from './routes/appLinks'
import type { GoogleOptions } from './services/google'
import type { MailOptions } from './services/resetMail'
import { StartupError } from './startupError'

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs'

/** The settings of how people sign in, and of who they are taken to be. */
export interface AccountOptions extends AppLinkOptions {
  /** The proxies whose X-Forwarded-For header is believed. */
  trustProxy?: string[]
  google?: GoogleOptions
  /** Without it, reset links are printed on the console. */
  mail?: MailOptions
}

const listOf = (text = ''): string[] => text.split(/[\s,]+/).filter(Boolean)

const proxy = z
  .union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ])
  .refine((range) => !range.endsWith('/0'))

const proxiesOf = (text: string | undefined): string[] => {
  if (text === 'none') return []
  const proxies = listOf(text || 'loopback')
  if (z.array(proxy).safeParse(proxies).success) return proxies
  throw new StartupError(
    `TRUST_PROXY must be "none", or the addresses of your proxies, such as loopback,172.18.0.0/16; not "${text}".`,
  )
}

const googleOf = (text: string | undefined): GoogleOptions | undefined => {
  const audience: string[] = []
  const clients: GoogleClients = {}
  for (const entry of listOf(text)) {
    const [, platform = 'web', id] =
      /^(?:(web|ios|android):)?([\w.-]+)$/.exec(entry) ?? []
    if (!id) {
      throw new StartupError(
        `GOOGLE_CLIENT_IDS must be a list such as web:ID,ios:ID,android:ID; "${entry}" does not fit.`,
      )
    }
    audience.push(id)
    clients[platform as keyof GoogleClients] ??= id
  }
  return audience.length
    ? { audience, clients, keysUrl: GOOGLE_KEYS_URL }
    : undefined
}

const mailOf = (
  { SMTP_URL: smtpUrl, MAIL_FROM: from }: NodeJS.ProcessEnv,
  publicUrl: string | undefined,
): MailOptions | undefined => {
  if (!smtpUrl) return undefined
  if (!/^smtps?:\/\/[^/]/.test(smtpUrl) || !URL.canParse(smtpUrl)) {
    // The value is not repeated, as it holds a password.
    throw new StartupError(
      'SMTP_URL must be an address such as smtps://user:password@mail.example.com.',
    )
  }
  const host = publicUrl ? new URL(publicUrl).hostname : 'localhost'
  return { smtpUrl, from: from || `Meal Manager <no-reply@${host}>` }
}

const appleAppIdOf = (text: string | undefined): string | undefined => {
  if (!text || /^[A-Z\d]{10}\.[\w.-]+$/.test(text)) return text || undefined
  throw new StartupError(
    'APPLE_APP_ID must be the team ID and the bundle identifier, such as ABCDE12345.com.example.meals.',
  )
}

const androidAppOf = (
  text: string | undefined,
): AppLinkOptions['androidApp'] => {
  const [name, ...prints] = listOf(text)
  if (!name) return undefined
  const fingerprints = prints.map((print) => print.toUpperCase())
  const isSha256 = (print: string): boolean =>
    /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(print)
  if (fingerprints.length && fingerprints.every(isSha256))
    return { name, fingerprints }
  throw new StartupError(
    "ANDROID_APP must be the package name, a comma, and its signing certificate's SHA-256 fingerprint.",
  )
}

export const readAccountSettings = (
  env: NodeJS.ProcessEnv,
  publicUrl: string | undefined,
): AccountOptions => ({
  trustProxy: proxiesOf(env.TRUST_PROXY),
  google: googleOf(env.GOOGLE_CLIENT_IDS),
  mail: mailOf(env, publicUrl),
  appleAppId: appleAppIdOf(env.APPLE_APP_ID),
  androidApp: androidAppOf(env.ANDROID_APP),
})
