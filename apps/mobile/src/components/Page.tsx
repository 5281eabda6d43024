import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Screen } from './Screen'

interface PageProps {
  children: ReactNode
}

/** A screen that has no header above it. */
export const Page = ({ children }: PageProps): ReactElement => (
  <SafeAreaView edges={['top']} style={styles.page}>
    <Screen>{children}</Screen>
  </SafeAreaView>
)

const styles = StyleSheet.create({ page: { flex: 1 } })
