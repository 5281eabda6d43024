import type { PressableProps, View } from 'react-native'

/** The keys of a switch, checkbox or radio button. A phone brings its own. */
export const choiceKeys: (isTabStop?: boolean) => PressableProps = () => ({})

/** A ref for a dialog. On a phone, `aria-modal` does this. */
export const holdFocus: (dialog: View | null) => void = () => {}
