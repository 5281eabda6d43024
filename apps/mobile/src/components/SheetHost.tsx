// Started with the house's screens, so that the first sheet does not wait for it.
import '@gorhom/bottom-sheet'
import { memo, type ReactElement } from 'react'
import { useWatched } from '../store/watched'
import { openSheets } from './Sheet'
import { SheetModal } from './SheetModal'

const Modal = memo(SheetModal)

/** Draws the open sheets over whatever comes before it. */
export const SheetHost = (): ReactElement[] =>
  Object.entries(useWatched(openSheets)).map(([id, props]) => (
    <Modal key={id} {...props} />
  ))
