import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useMake } from '../../hooks/useMake'

const onAppState = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Marks a notice as read once it is really in front of its reader. */
export const useMarkRead = (id: string | undefined): void => {
  const { make, report } = useMake()
  const isFocused = useIsFocused()
  const isInFront = useSyncExternalStore(
    onAppState,
    () => AppState.currentState !== 'background',
  )
  // A refused mark makes the notice unread again, which must not send another.
  const markedId = useRef<string>(undefined)

  useEffect(() => {
    if (!id || !isFocused || !isInFront || markedId.current === id) return
    markedId.current = id
    void make([{ name: 'notices.read', input: { id } }]).then(report)
  }, [id, isFocused, isInFront, make, report])
}
