import Feather from '@expo/vector-icons/Feather'
import { cached } from '@mess/shared/ledger/cached'
import { memo } from 'react'
import { StyleSheet, Text } from 'react-native'
import { createWatched, useWatched } from '../store/watched'
import type { Colors } from '../theme/colors'
import { useInks } from '../theme/useTheme'

export type IconName = keyof typeof Feather.glyphMap

interface Props {
  name: IconName
  size?: number
  tone?: keyof Colors
}

const hasFont = createWatched(false)
// A browser that gives up waiting still draws the font once it arrives.
const showIcons = (): void => hasFont.set(true)
Feather.loadFont().then(showIcons, showIcons)

/** One glyph as plain text, which is several times cheaper than the font's own component. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'text',
}: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[stylesAt(size).glyph, useInks()[tone]]}
    >
      {useWatched(hasFont) &&
        String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  )
})

const stylesAt = cached((size: number) =>
  StyleSheet.create({
    glyph: {
      minWidth: size,
      minHeight: size,
      fontFamily: Feather.getFontFamily(),
      fontSize: size,
      userSelect: 'none',
    },
  }),
)
