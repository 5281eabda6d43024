import type { Dropped } from '@mess/shared/sync/dropped'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useMake } from '../../hooks/useMake'
import { problemIn } from '../../hooks/useProblemText'
import { connection } from '../../store/connection'
import { describeDropped } from './describeDropped'
import { Summary } from './Summary'
import { useWording } from './useWording'

interface Props {
  dropped: Dropped
}

export const DroppedList = ({ dropped }: Props): ReactElement => {
  const { t } = useTranslation()
  const { report } = useMake()
  const losses = describeDropped(useWording(), dropped)
  const handleDismiss = () =>
    connection()
      .engine.dismissDropped()
      .catch((error) => report(problemIn(error)))

  return (
    <Section title={t('sync.dropped.title')}>
      <Card padded>
        <Text tone="warning">
          {t(losses.length ? 'sync.dropped.text' : 'sync.dropped.none')}
        </Text>
        <View testID="dropped" style={styles.list}>
          {losses.map((description, index) => (
            <Summary key={index} {...description} />
          ))}
        </View>
        <Button
          kind="secondary"
          label={t('sync.dropped.dismiss')}
          onPress={handleDismiss}
        />
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({ list: { gap: 12 } })
