import { memo, useRef } from 'react'
import {
  Pressable,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native'
import { useColors } from '../../theme/useTheme'
import { Label } from './Label'
import { useStyles } from './styles'
import { HOLD_MS, paintOf, type CellProps } from './tiles'

export const Cell = memo(function Cell({
  label,
  holdLabel,
  text,
  tile,
  pendingText,
  onTap,
  onHold,
  ...at
}: CellProps) {
  const styles = useStyles()
  const colors = useColors()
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
            paintOf(tile, colors),
            pressed && styles.tilePressed,
          ]}
        >
          {text !== null && (
            <Label strong tone={tile.tone}>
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
