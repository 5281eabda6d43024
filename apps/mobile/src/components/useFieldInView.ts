import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet'
import { useEffect, useRef, type RefObject } from 'react'
import { Keyboard, TextInput } from 'react-native'

/** A sheet is still making room when the keyboard reports that it is up. */
const SETTLE_MS = 400

/**
 * A ref for a sheet's scroller, which brings the focused field into view once
 * the keyboard is up. `covered` is the height above the keyboard that is not
 * the field's to use: all that is over the scroller, and the footer.
 */
export const useFieldInView = (
  covered: number,
): RefObject<BottomSheetScrollViewMethods | null> => {
  const scroller = useRef<BottomSheetScrollViewMethods>(null)
  const room = useRef(covered)
  useEffect(() => void (room.current = covered))

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    const reveal = (): void => {
      const field = TextInput.State.currentlyFocusedInput()
      if (!field) return
      scroller.current
        ?.getScrollResponder()
        ?.scrollResponderScrollNativeHandleToKeyboard(field, room.current, true)
    }
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      clearTimeout(timer)
      timer = setTimeout(reveal, SETTLE_MS)
    })
    return () => {
      clearTimeout(timer)
      listener.remove()
    }
  }, [])
  return scroller
}
