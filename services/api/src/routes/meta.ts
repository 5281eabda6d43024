import { sql } from 'kysely'
import type { GoogleClients, ServerConfig } from '@mess/shared/api/accounts'
import type { Services } from '../services/services'
import type { Api } from './api'

export interface Config {
  demo: boolean
  /** Where other people's phones reach this server, for join links. */
  publicUrl: string | null
}

export const metaRoutes = (
  api: Api,
  { db }: Services,
  config: () => Config,
  google: GoogleClients = {},
): void => {
  api.get(
    '/health',
    { schema: { summary: 'Whether the server and its database are ready' } },
    async () => {
      await sql`select 1`.execute(db)
      return { status: 'ok' }
    },
  )
  api.get(
    '/config',
    { schema: { summary: 'What the app needs to know of this server' } },
    async (): Promise<ServerConfig> => ({ ...config(), google }),
  )
  api.get('/openapi.json', { schema: { hide: true } }, async () =>
    api.swagger(),
  )
}
