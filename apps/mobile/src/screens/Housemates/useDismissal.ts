import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect, useState } from 'react'

/** Remembers on this phone that a prompt was put away. Hidden until that is known. */
export const useDismissal = (
  key: string,
): { isShown: boolean; dismiss(): void } => {
  const [shownKey, setShownKey] = useState<string | null>(null)

  useEffect(() => {
    let isWanted = true
    void AsyncStorage.getItem(key)
      .catch(() => null)
      .then((stored) => isWanted && setShownKey(stored === null ? key : null))
    return () => {
      isWanted = false
    }
  }, [key])

  const dismiss = (): void => {
    setShownKey(null)
    // A failed write only means that the prompt returns at the next launch.
    AsyncStorage.setItem(key, 'dismissed').catch(() => undefined)
  }
  return { isShown: shownKey === key, dismiss }
}
