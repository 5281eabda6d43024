import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/Text'
import { useChartColors } from '../../theme/useChartColors'

interface Props {
  series: 'rate' | 'cost'
  text: string
}

/** A text behind the mark that its line has in the trend. */
export const SeriesLabel = ({ series, text }: Props): ReactElement => {
  const backgroundColor = useChartColors()[series]
  const borderRadius = series === 'rate' ? 4 : 0
  return (
    <View style={styles.label}>
      <View style={[styles.mark, { backgroundColor, borderRadius }]} />
      <Text variant="heading" tone="text">
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  mark: { width: 8, height: 8 },
})
