import { resolve } from 'node:path'
import envPaths from 'env-paths'
import { readAccountSettings } from './accountSettings'
import type { ServerOptions } from './server'
import { StartupError } from './startupError'

export const DEFAULT_PORT = 4780
export const DEFAULT_DATA_DIR: string = envPaths('meal-manager', {
  suffix: '',
}).data

export interface Flags {
  lan?: boolean
  demo?: boolean
}

const portOf = (text: string | undefined): number => {
  if (!text) return DEFAULT_PORT
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text)
  throw new StartupError(
    `PORT must be a number from 0 to 65535, not "${text}".`,
  )
}

const publicUrlOf = (text: string | undefined): string | undefined => {
  if (!text) return undefined
  const url = URL.canParse(text) ? new URL(text) : null
  if (url && /^https?:$/.test(url.protocol) && url.pathname === '/')
    return url.origin
  throw new StartupError(
    'PUBLIC_URL must be an address with no path, such as https://mess.example.com.',
  )
}

const databaseUrlOf = (text: string | undefined): string | undefined => {
  if (!text || /^postgres(ql)?:\/\//.test(text)) return text || undefined
  throw new StartupError(
    'DATABASE_URL must look like postgres://user:password@host/database.',
  )
}

export const readSettings = (
  env: NodeJS.ProcessEnv,
  { lan = false, demo = false }: Flags,
): ServerOptions => {
  const publicUrl = publicUrlOf(env.PUBLIC_URL)
  return {
    ...readAccountSettings(env, publicUrl),
    port: portOf(env.PORT),
    host: lan ? '0.0.0.0' : env.HOST || '127.0.0.1',
    dataDir: demo ? null : resolve(env.DATA_DIR || DEFAULT_DATA_DIR),
    databaseUrl: demo ? undefined : databaseUrlOf(env.DATABASE_URL),
    publicUrl,
    lan,
    demo,
  }
}
