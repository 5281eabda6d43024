import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import type { Description } from './describe'

export const Summary = ({ title, amount, lines }: Description) => {
  const format = useFormat()
  return (
    <View accessible style={styles.summary}>
      <View style={styles.top}>
        <Text strong style={styles.title}>
          {title}
        </Text>
        {amount !== undefined && <Text strong>{format.money(amount)}</Text>}
      </View>
      {lines.length > 0 && (
        <Text selectable tone="muted">
          {lines.join('\n')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  top: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
})
