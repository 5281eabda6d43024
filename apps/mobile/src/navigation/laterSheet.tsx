import type { ComponentType } from 'react'
import { Sheet, type SheetProps } from '../components/Sheet'
import { useWatched } from '../store/watched'
import { laterParts, type LaterParts } from './later'

/** A sheet that is not part of the first download. An empty one asks for it meanwhile. */
export const laterSheet = <
  Name extends Extract<keyof LaterParts, `${string}Sheet`>,
>(
  name: Name,
): LaterParts[Name] =>
  function LaterSheet(props: Pick<SheetProps, 'onClose'>) {
    const Loaded = useWatched(laterParts)?.[name] as
      ComponentType<typeof props> | undefined
    return Loaded ? (
      <Loaded {...props} />
    ) : (
      <Sheet title="" onClose={props.onClose}>
        {null}
      </Sheet>
    )
  } as LaterParts[Name]
