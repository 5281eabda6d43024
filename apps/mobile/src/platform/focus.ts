import type { Ref } from 'react'
import type { PressableProps, View, ViewStyle } from 'react-native'

/** The keys of a switch, checkbox or radio button. A phone brings its own. */
export const choiceKeys: (isTabStop?: boolean) => PressableProps = () => ({})

/** A ref for a dialog. On a phone, `aria-modal` holds the focus. */
export const useDialogFocus = (): Ref<View> => null

/** Keeps the Tab key out of a screen that another covers. A phone detaches it. */
export const outOfReach: ViewStyle = {}

/** For a backdrop, which must not take the focus when it is pressed. */
export const leavesFocus: PressableProps = {}
