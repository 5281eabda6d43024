import { useId, useLayoutEffect, type ReactNode } from 'react'
import { createWatched } from '../store/watched'

export interface SheetProps {
  title: string
  /** Stays in view under the title. */
  pinned?: ReactNode
  /** Called once. The parent answers by unmounting the sheet. */
  onClose: () => void
  footer?: ReactNode
  children: ReactNode
  /** Turns off drag-to-close and asks before closing. */
  dirty?: boolean
}

/** By id, the topmost last. */
export const openSheets = createWatched<Record<string, SheetProps>>({})

/** Open while it is mounted. `SheetHost` draws it, so no screen needs the sheet's libraries. */
export const Sheet = (props: SheetProps): null => {
  const id = useId()
  useLayoutEffect(() => openSheets.set({ ...openSheets.get(), [id]: props }))
  useLayoutEffect(
    () => () => {
      const { [id]: _closed, ...others } = openSheets.get()
      openSheets.set(others)
    },
    [id],
  )
  return null
}
