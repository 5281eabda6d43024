import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular'
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold'
import { Asset } from 'expo-asset'
import type { TextStyle } from 'react-native'

// Many computers have no font with ৳ or Bangla. The range keeps all else in
// the system's font, and a page without Bangla from fetching these files.
const FACES = [
  [NotoSansBengali_400Regular, '400'],
  [NotoSansBengali_600SemiBold, '600 700'],
] as const

for (const [file, weight] of FACES) {
  const source = `url("${Asset.fromModule(file).uri}")`
  const range = {
    unicodeRange: 'U+0964-0965, U+0980-09FF, U+200C-200D',
    display: 'swap',
  } as const
  document.fonts.add(new FontFace('Bangla', source, { ...range, weight }))
}

export const fontStyle: TextStyle = { fontFamily: 'Bangla, System' }
