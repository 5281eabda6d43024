import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'

interface Props {
  title: string
  action?: ReactNode
  footer?: string
  children: ReactNode
}

export const Section = ({
  title,
  action,
  footer,
  children,
}: Props): ReactElement => (
  <View style={styles.section}>
    <View style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
    {children}
    {!!footer && (
      <Text variant="caption" style={styles.footer}>
        {footer}
      </Text>
    )}
  </View>
)

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The button's target reaches into the gaps, so that all headings sit alike.
  action: { maxWidth: '100%', marginVertical: -8, marginEnd: -8 },
  footer: { paddingHorizontal: 4 },
})
