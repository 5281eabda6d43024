import { useEffect } from 'react'
import { AppState } from 'react-native'
import {
  clearReminders,
  recheckPermission,
  restoreReminders,
} from '../store/reminders'
import { useAppSelector } from '../store/store'

/** Keeps the device's reminders set while someone is signed in, and only then. */
export const useReminderUpkeep = (): void => {
  const isRestored = useAppSelector((state) => state.account.isRestored)
  const isSignedIn = useAppSelector((state) => state.account.session !== null)

  // What fails here is tried again at the next launch.
  useEffect(() => {
    if (!isRestored) return
    if (!isSignedIn) return void clearReminders().catch(() => {})
    restoreReminders().catch(() => {})
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') recheckPermission().catch(() => {})
    })
    return () => appState.remove()
  }, [isRestored, isSignedIn])
}
