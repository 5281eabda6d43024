import { toInstant } from '@mess/shared/ledger/dates'
import {
  premiumEnd,
  statusAt,
  type PremiumStatus,
} from '@mess/shared/ledger/premium'
import { premiumTerms } from '../db/directory'
import type { Db } from '../db/schema'

export const premiumOf = async (
  db: Db,
  userId: string,
): Promise<PremiumStatus> => {
  const terms = await premiumTerms(db, userId)
  const expiresAt = premiumEnd(terms, userId)
  const status = statusAt(expiresAt, toInstant(Date.now()))
  return { status, expiresAt, terms }
}
