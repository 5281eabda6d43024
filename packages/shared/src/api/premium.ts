import type { PremiumStatus } from '../ledger/premium'
import type { Client } from './client'

export const readPremium = (client: Client): Promise<PremiumStatus> =>
  client.request({ url: '/me/premium' })
