import type { Instant } from '@mess/shared/ledger/dates'
import {
  isDueToBuy,
  ownPurchaseEnd,
  premiumEnd,
  statusAt,
  type PremiumStatus,
  type Term,
} from '@mess/shared/ledger/premium'
import { useEffect, useState } from 'react'
import { connection } from '../store/connection'
import { loadPremium } from '../store/premiumMemory'
import { useAppSelector } from '../store/store'
import { useHouse } from './useHouse'

export interface Premium {
  userId: string
  status: PremiumStatus['status'] | 'loading'
  expiresAt: Instant | null
  /** The end of the user's own running purchase, which housemates can join. */
  ownEnd: Instant | null
  canBuy: boolean
  /** All that is known: the user's across houses, and everyone's in this one. */
  terms: Term[]
}

export const usePremium = (): Premium => {
  const [engine] = useState(() => connection().engine)
  const { books, me } = useHouse()
  const userId = me.userId as string
  const remembered = useAppSelector((state) => state.premium.terms)
  const online = useAppSelector((state) => state.sync.online)
  const here = Object.values(books.grants)
  const mineHere = here.filter((term) =>
    [term.userId, term.buyerId].includes(userId),
  ).length

  // A grant in this house arrives live; asking again keeps it for the others.
  useEffect(() => void loadPremium(userId), [userId, online, mineHere])

  const terms = [...here, ...(remembered ?? [])]
  const now = engine.now()
  const expiresAt = premiumEnd(terms, userId)
  const status = statusAt(expiresAt, now)
  const ownEnd = ownPurchaseEnd(terms, userId, now)
  return {
    userId,
    status: remembered || status === 'active' ? status : 'loading',
    expiresAt,
    ownEnd,
    canBuy: isDueToBuy(ownEnd, now),
    terms,
  }
}
