import { listHouses } from '@mess/shared/api/houses'
import type { HouseSummary } from '@mess/shared/api/protocol'
import type { Problem } from '@mess/shared/commands/refusal'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { problemIn } from '../../hooks/useProblemText'
import { connection } from '../../store/connection'

interface Houses {
  houses: HouseSummary[] | null
  problem: Problem | null
  reload(): Promise<void>
}

/** The user's houses: the stored list at once, then the server's. */
export const useHouses = (): Houses => {
  const [houses, setHouses] = useState<HouseSummary[] | null>(null)
  const [problem, setProblem] = useState<Problem | null>(null)

  const reload = useCallback(async (): Promise<void> => {
    try {
      const { client, listKey } = connection()
      const stored = await AsyncStorage.getItem(listKey).catch(() => null)
      if (stored) setHouses(JSON.parse(stored) as HouseSummary[])
      const fresh = await listHouses(client)
      setHouses(fresh)
      setProblem(null)
      // The copy only speeds up the next start, so a full phone can do without.
      await AsyncStorage.setItem(listKey, JSON.stringify(fresh)).catch(() => {})
    } catch (error) {
      setProblem(problemIn(error))
    }
  }, [])

  // Someone who has been readmitted hears of it in another app.
  useEffect(() => {
    void reload()
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void reload()
    })
    return () => appState.remove()
  }, [reload])
  return { houses, problem, reload }
}
