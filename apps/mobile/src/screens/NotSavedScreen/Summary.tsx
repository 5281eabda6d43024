import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import type { Description } from './describe'

const FIRST_LINES = 6

export const Summary = ({
  title,
  amount,
  lines,
}: Description): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [isWhole, setIsWhole] = useState(false)
  const isCut = !isWhole && lines.length > FIRST_LINES + 1
  return (
    <View>
      <View accessible style={styles.summary}>
        <View style={styles.top}>
          <Text strong style={styles.title}>
            {title}
          </Text>
          {amount !== undefined && <Text strong>{format.money(amount)}</Text>}
        </View>
        {lines.length > 0 && (
          <Text selectable tone="muted">
            {(isCut ? lines.slice(0, FIRST_LINES) : lines).join('\n')}
          </Text>
        )}
      </View>
      {isCut && (
        <Button
          kind="plain"
          label={t('sync.more', { count: lines.length - FIRST_LINES })}
          onPress={() => setIsWhole(true)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  top: { flexDirection: 'row', gap: 12 },
  title: { flex: 1 },
})
