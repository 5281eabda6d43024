import { cached } from '@mess/shared/ledger/cached'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

interface Props {
  name: string
  size?: number
}

export const Avatar = memo(function Avatar({ name, size = 36 }: Props) {
  const styles = useStyles()
  const sized = stylesAt(size)
  const [initial = ''] = name.trim()
  return (
    <View aria-hidden style={[styles.circle, sized.circle]}>
      <Text
        strong
        tone="accentText"
        allowFontScaling={false}
        style={sized.initial}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  )
})

const stylesAt = cached((size: number) =>
  StyleSheet.create({
    circle: { width: size, height: size, borderRadius: size / 2 },
    initial: { fontSize: size * 0.45, lineHeight: size * 0.7 },
  }),
)

const useStyles = makeStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}))
