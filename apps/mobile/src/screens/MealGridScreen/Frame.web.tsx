import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type UIEvent,
} from 'react'
import { View, type ViewStyle } from 'react-native'
import { fontStyle } from '../../platform/font'
import { handleGridKey } from './gridKeys'
import { END_ROOM, HEADER_HEIGHT, NAME_WIDTH, type FrameProps } from './layout'

const css = {
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    overscrollBehavior: 'none',
    userSelect: 'none',
    willChange: 'scroll-position',
    // A cell that takes the focus scrolls clear of the frozen parts.
    scrollPadding: `${HEADER_HEIGHT}px 0 ${END_ROOM}px ${NAME_WIDTH}px`,
  },
  corner: { position: 'sticky', top: 0, left: 0, zIndex: 3 },
  dates: { position: 'sticky', top: 0, zIndex: 2 },
  names: { position: 'sticky', left: 0, zIndex: 1 },
} satisfies Record<string, CSSProperties>

/** One scroller with sticky edges, which the browser moves in the same frame. */
export const Frame = ({
  ref,
  corner,
  dates,
  names,
  children,
  bodyWidth,
  bodyHeight,
  startX,
  onScroll,
}: FrameProps): ReactElement => {
  const scroller = useRef<HTMLDivElement>(null)
  const [start] = useState(startX)

  useLayoutEffect(() => {
    const element = scroller.current as HTMLDivElement
    // A hidden tab cannot scroll, so this waits until the grid has a size.
    const observer = new ResizeObserver(() => {
      if (element.clientWidth === 0) return
      element.scrollLeft = start
      observer.disconnect()
    })
    observer.observe(element)
    return () => observer.disconnect()
  }, [start])

  useImperativeHandle(ref, () => ({
    scrollTo: (left) =>
      scroller.current?.scrollTo({ left, behavior: 'smooth' }),
    toTop: () => scroller.current?.scrollTo({ top: 0 }),
  }))

  const handleScroll = ({ currentTarget }: UIEvent): void =>
    onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })

  return (
    <div
      ref={scroller}
      onScroll={handleScroll}
      onKeyDown={handleGridKey}
      style={css.scroller}
    >
      <div
        style={{
          display: 'grid',
          gridTemplateColumns: `${NAME_WIDTH}px ${bodyWidth}px`,
          gridTemplateRows: `${HEADER_HEIGHT}px ${bodyHeight}px ${END_ROOM}px`,
          width: NAME_WIDTH + bodyWidth,
        }}
      >
        <div style={css.corner}>{corner}</div>
        <div style={css.dates}>{dates}</div>
        <div style={css.names}>{names}</div>
        <View style={fontStyle as ViewStyle}>{children}</View>
      </div>
    </div>
  )
}
