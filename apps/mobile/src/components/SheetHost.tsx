import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { memo, type ReactElement } from 'react'
import { useWatched } from '../store/watched'
import { openSheets } from './Sheet'
import { SheetModal } from './SheetModal'

const Modal = memo(SheetModal)

const Modals = (): ReactElement[] =>
  Object.entries(useWatched(openSheets)).map(([id, props]) => (
    <Modal key={id} {...props} />
  ))

/** Draws the open sheets over whatever comes before it. */
export const SheetHost = (): ReactElement => (
  <BottomSheetModalProvider>
    <Modals />
  </BottomSheetModalProvider>
)
