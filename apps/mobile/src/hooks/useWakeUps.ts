import { useEffect } from 'react'
import { AppState } from 'react-native'
import { onNetworkChange } from '../platform/network'
import { connection } from '../store/connection'

/** Tells sync when the network or the app comes and goes. */
export const useWakeUps = (): void => {
  useEffect(() => {
    const { engine } = connection()
    const stopListening = onNetworkChange((isUp) => {
      if (isUp) void engine.wake()
      else engine.setOnline(false)
    })
    const appState = AppState.addEventListener('change', (state) => {
      void (state === 'active' ? engine.wake() : engine.rest())
    })
    return () => {
      stopListening()
      appState.remove()
    }
  }, [])
}
