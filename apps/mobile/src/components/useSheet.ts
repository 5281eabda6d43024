import type { BottomSheetModal } from '@gorhom/bottom-sheet'
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react'
import { onSystemBack } from './onSystemBack'

interface SheetControls {
  modal: RefObject<BottomSheetModal | null>
  /** Closing has stopped to ask about what was typed. */
  asking: boolean
  keepEditing(): void
  close(): void
  requestClose(): void
}

/** Ties a modal to its owner's lifetime, and reports its closing once. */
export const useSheet = (
  onClose: () => void,
  guarded: boolean,
): SheetControls => {
  const modal = useRef<BottomSheetModal>(null)
  const closed = useRef(false)
  const latest = useRef({ onClose, guarded })
  const [asking, setAsking] = useState(false)

  useLayoutEffect(() => {
    latest.current = { onClose, guarded }
  })

  useLayoutEffect(() => {
    const sheet = modal.current
    closed.current = false
    sheet?.present()
    return () => {
      closed.current = true
      // The modal lives in a portal, where it would outlast its owner.
      sheet?.dismiss({ duration: 1 })
    }
  }, [])

  const close = useCallback(() => {
    if (closed.current) return
    closed.current = true
    latest.current.onClose()
  }, [])

  const requestClose = useCallback(() => {
    if (latest.current.guarded) setAsking(true)
    else close()
  }, [close])

  useEffect(() => onSystemBack(requestClose), [requestClose])

  return {
    modal,
    asking: asking && guarded,
    keepEditing: () => setAsking(false),
    close,
    requestClose,
  }
}
