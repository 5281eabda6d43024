import { BURST_MS } from '@mess/shared/sync/author'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { onNetworkChange } from '../platform/network'
import { onOtherTabWrite } from '../platform/tabs'
import { connection } from '../store/connection'

/** Long enough for the other tab's quick taps to merge before this one sends them. */
const OTHER_TAB_DELAY_MS = BURST_MS + 300

/** Tells sync when the network or the app comes and goes, or another tab writes. */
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
    let timer: ReturnType<typeof setTimeout> | undefined
    const stopWatching = onOtherTabWrite((key) => {
      if (!key?.startsWith('outbox|')) return
      clearTimeout(timer)
      timer = setTimeout(() => void engine.wake(), OTHER_TAB_DELAY_MS)
    })
    return () => {
      clearTimeout(timer)
      stopWatching()
      stopListening()
      appState.remove()
    }
  }, [])
}
