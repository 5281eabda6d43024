import { readPremium } from '@mess/shared/api/premium'
import type { PremiumStatus, Term } from '@mess/shared/ledger/premium'
import { cacheShelf } from '@mess/shared/sync/cache'
import { ownerPrefix, type Shelf } from '@mess/shared/sync/shelf'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { connection } from './connection'
import { termsFetched, termsRecalled } from './premium'
import { store } from './store'

const KEY = 'premium'

/** The user's cache, which signing out clears. Null once they have left. */
const shelfOf = (userId: string): Shelf | null => {
  const { server, session } = store.getState().account
  return session?.user.id === userId
    ? cacheShelf(AsyncStorage, ownerPrefix(server, userId))
    : null
}

export const keepPremium = (userId: string, { terms }: PremiumStatus): void => {
  const shelf = shelfOf(userId)
  if (!shelf) return
  store.dispatch(termsFetched(terms))
  shelf.write([KEY, JSON.stringify(terms)]).catch(() => {})
}

const storedTerms = async (userId: string): Promise<Term[] | null> => {
  const found = await shelfOf(userId)
    ?.read<Term[]>(KEY)
    .catch(() => null)
  return found?.[0] ?? null
}

/** Shows the stored answer at once, then the server's if it can be had. */
export const loadPremium = async (userId: string): Promise<void> => {
  const recall = (terms: Term[]): void => {
    if (shelfOf(userId)) store.dispatch(termsRecalled(terms))
  }
  const stored = await storedTerms(userId)
  if (stored) recall(stored)
  try {
    keepPremium(userId, await readPremium(connection().client))
  } catch {
    recall([])
  }
}
