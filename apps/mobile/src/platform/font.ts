import type { TextStyle } from 'react-native'

/** iOS and Android draw Bangla and ৳ with their own fonts. */
export const fontStyle: TextStyle = {}
