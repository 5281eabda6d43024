import type { Day } from '@mess/shared/ledger/dates'
import type { Hundredths } from '@mess/shared/ledger/money'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../hooks/useFormat'
import { Avatar } from './Avatar'
import { Badge } from './Badge'
import { Row } from './Row'
import { Text } from './Text'

const MOST_DETAIL = 36

interface Props {
  name: string
  date: Day
  amount: Hundredths
  /** Shown after the date, and cut short if it is long. */
  detail: string
  pending: boolean
  lookalike: boolean
  position: { first: boolean; last: boolean }
  onPress: () => void
}

const shortened = (text: string): string => {
  const letters = [...text.replace(/\s+/g, ' ')]
  return (
    letters.slice(0, MOST_DETAIL).join('') +
    (letters.length > MOST_DETAIL ? '…' : '')
  )
}

export const EntryRow = ({
  name,
  date,
  amount,
  detail,
  pending,
  lookalike,
  position,
  onPress,
}: Props) => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Row
      title={name}
      subtitle={[format.day(date), shortened(detail)]
        .filter(Boolean)
        .join(' · ')}
      left={<Avatar name={name} />}
      right={
        <View style={styles.end}>
          <Text strong>{format.money(amount)}</Text>
          {pending && <Badge label={t('common.pendingSync')} />}
          {lookalike && (
            <Badge tone="warning" label={t('money.entry.lookalike')} />
          )}
        </View>
      }
      position={position}
      onPress={onPress}
    />
  )
}

const styles = StyleSheet.create({
  end: { maxWidth: '50%', alignItems: 'flex-end', gap: 4 },
})
