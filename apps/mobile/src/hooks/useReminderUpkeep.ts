import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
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
  // A phone keeps a reminder's words, so a new language sets it again.
  const { language } = useTranslation().i18n

  // What fails here is tried again at the next launch.
  useEffect(() => {
    if (!isRestored) return
    if (!isSignedIn) return void clearReminders().catch(() => {})
    restoreReminders().catch(() => {})
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') recheckPermission().catch(() => {})
    })
    return () => appState.remove()
  }, [isRestored, isSignedIn, language])
}
