import { useEffect, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppDispatch, useAppSelector } from '../store/store'
import { toastSet } from '../store/ui'
import { createWatched, useWatched } from '../store/watched'
import { pressedStyle } from '../theme/metrics'
import { useGutter } from '../theme/useGutter'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

const SHOWN_MS = 6000
const TAB_BAR_ROOM = 72

const fabsOnShow = createWatched(0)

/** Keeps the bar clear of the floating add button until the result is called. */
export const makeRoomForFab = (): (() => void) => {
  fabsOnShow.set(fabsOnShow.get() + 1)
  return () => fabsOnShow.set(fabsOnShow.get() - 1)
}

interface ToastBarProps {
  /** Set for the bar of a sheet, which covers the app's own. */
  sheetId?: string
}

export const ToastBar = ({ sheetId }: ToastBarProps): ReactElement | null => {
  const styles = useStyles()
  const dispatch = useAppDispatch()
  const { bottom } = useSafeAreaInsets()
  const gutter = useGutter()
  const hasFab = useWatched(fabsOnShow) > 0
  const toast = useAppSelector(({ ui }) =>
    ui.toastSheetId === (sheetId ?? null) ? ui.toast : null,
  )

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(() => dispatch(toastSet(null)), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [toast, dispatch])

  if (!toast) return null
  const handleAction = (): void => {
    dispatch(toastSet(null))
    toast.action?.onPress()
  }
  return (
    <View
      role="alert"
      style={[
        styles.bar,
        hasFab && styles.besideFab,
        sheetId
          ? styles.overTitle
          : { bottom: bottom + TAB_BAR_ROOM, marginHorizontal: gutter },
      ]}
    >
      <Text tone="card" style={styles.text}>
        {toast.text}
      </Text>
      {toast.action && (
        <Pressable
          role="button"
          onPress={handleAction}
          style={({ pressed }) => [styles.action, pressed && pressedStyle]}
        >
          <Text tone="card" strong>
            {toast.action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 16,
    right: 16,
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    backgroundColor: colors.text,
  },
  besideFab: { right: 76 },
  // There it hides no control, and moves none from under a thumb.
  overTitle: { top: 0, right: 52, maxWidth: '100%' },
  text: {
    flex: 1,
    fontSize: 14,
    lineHeight: 18,
    paddingVertical: 6,
    paddingHorizontal: 14,
  },
  action: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 14 },
}))
