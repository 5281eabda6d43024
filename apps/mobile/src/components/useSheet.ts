import { useEffect, useRef, useState } from 'react'
import useLatestCallback from 'use-latest-callback'
import { onSystemBack } from './onSystemBack'

interface SheetControls {
  /** Closing has stopped to ask about what was typed. */
  asking: boolean
  keepEditing(): void
  close(): void
  requestClose(): void
}

/** The ways out of a sheet, which report its closing once. */
export const useSheet = (
  onClose: () => void,
  guarded: boolean,
): SheetControls => {
  const closed = useRef(false)
  const [asking, setAsking] = useState(false)

  const close = useLatestCallback(() => {
    if (closed.current) return
    closed.current = true
    onClose()
  })
  const requestClose = useLatestCallback(() =>
    guarded ? setAsking(true) : close(),
  )

  useEffect(() => onSystemBack(requestClose), [requestClose])

  return {
    asking: asking && guarded,
    keepEditing: () => setAsking(false),
    close,
    requestClose,
  }
}
