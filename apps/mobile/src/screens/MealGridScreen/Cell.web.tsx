import {
  memo,
  type KeyboardEvent,
  type MouseEvent,
  type SyntheticEvent,
} from 'react'
import { View } from 'react-native'
import { useColors } from '../../theme/useTheme'
import { CELL_HEIGHT } from './layout'
import { useStyles } from './styles'
import { HOLD_MS, paintOf, type CellProps } from './tiles'

const sheet = document.head.appendChild(document.createElement('style'))
sheet.textContent = `
  .cell { height: ${CELL_HEIGHT}px; padding: 3px; border: 0; background: none; font: inherit; cursor: pointer; touch-action: manipulation }
  .cell:active { opacity: 0.7 }
  .cell > span { position: relative; display: block; height: ${CELL_HEIGHT - 8}px; border: 1px solid transparent; border-radius: 10px; font-size: 16px; font-weight: 600; line-height: ${CELL_HEIGHT - 8}px }`

// One cell is pressed at a time.
let holdTimer: ReturnType<typeof setTimeout> | undefined
let wasHeld = false
let wasKeyHeld = false

const letGo = (): void => clearTimeout(holdTimer)

/** The lifted finger would become a click on the backdrop of the sheet that the hold has opened. */
const handleTouchEnd = (event: SyntheticEvent): void => {
  if (wasHeld && event.cancelable) event.preventDefault()
}

/** Space clicks when it is let go. Enter would click again and again. */
const handleKeyDown = (event: KeyboardEvent): void => {
  wasKeyHeld = event.repeat && event.key === ' '
  if (event.repeat && event.key === 'Enter') event.preventDefault()
}

/** The browser's own button: scrolling draws thirty in a frame, which `Pressable` is too heavy for. */
export const Cell = memo(function Cell({
  memberId,
  date,
  slot,
  label,
  text,
  tile,
  pendingText,
  onTap,
  onHold,
}: CellProps) {
  const styles = useStyles()
  const colors = useColors()
  const at = { memberId, date, slot }
  const hold = (event?: SyntheticEvent): void => {
    event?.preventDefault()
    letGo()
    if (!wasHeld) onHold(at)
    wasHeld = true
  }
  const handlePointerDown = (): void => {
    letGo()
    wasHeld = false
    holdTimer = setTimeout(hold, HOLD_MS)
  }
  const handleClick = ({ detail }: MouseEvent): void => {
    // A key's or a screen reader's click follows no press, and has no count.
    if (wasKeyHeld) onHold(at)
    else if (!wasHeld || detail === 0) onTap(at)
    wasKeyHeld = false
  }
  return (
    <button
      className="cell"
      tabIndex={0}
      aria-label={label}
      aria-description={pendingText}
      onClick={handleClick}
      onContextMenu={hold}
      onKeyDown={handleKeyDown}
      onPointerDown={handlePointerDown}
      onPointerUp={letGo}
      onPointerLeave={letGo}
      onTouchEnd={handleTouchEnd}
    >
      <span style={{ ...paintOf(tile, colors), color: colors[tile.tone] }}>
        {text}
        {!!pendingText && (
          <View testID="cell-pending" style={styles.pendingDot} />
        )}
      </span>
    </button>
  )
})
