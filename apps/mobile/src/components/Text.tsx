import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'
import { fontStyle } from '../platform/font'
import type { Colors } from '../theme/colors'
import { useInks } from '../theme/useTheme'

interface Props extends TextProps {
  variant?: 'title' | 'body' | 'heading' | 'figure' | 'hero' | 'caption'
  tone?: keyof Colors
  strong?: boolean
}

export const Text = ({
  variant = 'body',
  tone,
  strong,
  style,
  ...rest
}: Props): ReactElement => {
  const quiet = variant === 'heading' || variant === 'caption'
  const ink = useInks()[tone ?? (quiet ? 'muted' : 'text')]
  return (
    <NativeText
      {...rest}
      style={[
        styles.base,
        styles[variant],
        strong && styles.strong,
        ink,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  base: { ...fontStyle, fontVariant: ['tabular-nums'] },
  title: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  figure: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  hero: { fontSize: 34, lineHeight: 44, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  strong: { fontWeight: '600' },
})
