import type { CellAddress } from '@mess/shared/ledger/meals'
import { memo, useRef } from 'react'
import {
  Pressable,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native'
import { Label } from './Label'
import { useStyles } from './styles'

export interface CellActions {
  onTap(at: CellAddress): void
  onHold(at: CellAddress): void
}

interface CellProps extends CellAddress, CellActions {
  label: string
  /** What a screen reader calls the long press. */
  holdLabel: string
  count: number | null
  text: string
  isLocked: boolean
  isClosed: boolean
  /** Set while the server has yet to take the count. */
  pendingText?: string
}

const HOLD_MS = 400

export const Cell = memo(function Cell({
  label,
  holdLabel,
  count,
  text,
  isLocked,
  isClosed,
  pendingText,
  onTap,
  onHold,
  ...at
}: CellProps) {
  const styles = useStyles()
  const eatenTone = isClosed ? 'text' : 'accentText'
  const wasHeld = useRef(false)
  const handleHold = (): void => {
    wasHeld.current = true
    onHold(at)
  }
  // A browser turns the lifted finger into a click, which would land on the
  // backdrop of the sheet that the hold has just opened.
  const handleTouchEnd = (event: GestureResponderEvent): void => {
    if (wasHeld.current) event.preventDefault()
  }
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    if (nativeEvent.actionName === 'longpress') onHold(at)
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={pendingText}
      accessibilityActions={[{ name: 'longpress', label: holdLabel }]}
      onAccessibilityAction={handleAction}
      delayLongPress={HOLD_MS}
      onPress={() => onTap(at)}
      onLongPress={handleHold}
      onTouchStart={() => (wasHeld.current = false)}
      onTouchEnd={handleTouchEnd}
      style={styles.cell}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.tile,
            isLocked && styles.tileLocked,
            count === 0 && !isClosed && styles.tileZero,
            !!count && (isClosed ? styles.tileZero : styles.tileEaten),
            pressed && styles.tilePressed,
          ]}
        >
          {count !== null && (
            <Label strong tone={count ? eatenTone : 'muted'}>
              {text}
            </Label>
          )}
          {!!pendingText && (
            <View testID="cell-pending" style={styles.pendingDot} />
          )}
        </View>
      )}
    </Pressable>
  )
})
