import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import type { TextInput } from 'react-native'

// It forwards its ref to a TextInput, but is typed with gesture-handler's.
export const SheetInput = BottomSheetTextInput as unknown as typeof TextInput
