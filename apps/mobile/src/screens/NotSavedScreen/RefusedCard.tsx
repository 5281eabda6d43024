import type { OutboxEntry } from '@mess/shared/sync/outbox'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { problemIn, useProblemText } from '../../hooks/useProblemText'
import { connection } from '../../store/connection'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'
import type { Description } from './describe'
import { Summary } from './Summary'

interface Props {
  entry: OutboxEntry
  description: Description
  /** How many other refused entries are retried or discarded with this one. */
  dependants: number
}

export const RefusedCard = ({ entry, description, dependants }: Props) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const problemText = useProblemText()

  const announce = async (work: Promise<void>, done: string) => {
    const text = await work.then(
      () => done,
      (error) => problemText(problemIn(error)),
    )
    dispatch(toastSet({ text }))
  }
  const handleRetry = () =>
    announce(connection().engine.retry(entry.id), t('sync.retrying'))
  const handleDiscard = () =>
    announce(connection().engine.discard(entry.id), t('sync.discarded'))

  return (
    <Card padded>
      <Summary {...description} />
      {entry.refusal && <Text tone="owes">{problemText(entry.refusal)}</Text>}
      {dependants > 0 && (
        <Text variant="caption">
          {t('sync.dependants', { count: dependants })}
        </Text>
      )}
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            kind="danger"
            label={t('common.discard')}
            onPress={handleDiscard}
          />
        </View>
        <View style={styles.action}>
          <Button label={t('common.retry')} onPress={handleRetry} />
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
})
