// Started once the house is on screen, so that the first sheet does not wait for it.
import '@gorhom/bottom-sheet'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { useWatched } from '../store/watched'
import { openSheets, type SheetProps } from './Sheet'
import { SheetModal } from './SheetModal'

interface PartProps {
  id: string
  name: 'pinned' | 'children' | 'footer'
}

const Part = ({ id, name }: PartProps): ReactNode =>
  useWatched(openSheets)[id]?.[name]

/** Each part follows its owner by itself, so a tap or a letter redraws none of the frame. */
const OpenSheet = ({
  id,
  title,
  dirty,
  pinned,
  footer,
}: SheetProps & { id: string }): ReactElement => {
  const hasPinned = !!pinned
  const hasFooter = !!footer
  return useMemo(
    () => (
      <SheetModal
        title={title}
        dirty={dirty}
        onClose={() => openSheets.get()[id]?.onClose()}
        pinned={hasPinned && <Part id={id} name="pinned" />}
        footer={hasFooter && <Part id={id} name="footer" />}
      >
        <Part id={id} name="children" />
      </SheetModal>
    ),
    [id, title, dirty, hasPinned, hasFooter],
  )
}

/** Draws the open sheets over whatever comes before it. */
export const SheetHost = (): ReactElement[] =>
  Object.entries(useWatched(openSheets)).map(([id, props]) => (
    <OpenSheet key={id} id={id} {...props} />
  ))
