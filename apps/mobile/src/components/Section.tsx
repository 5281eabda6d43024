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
      {action}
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
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: 4 },
})
