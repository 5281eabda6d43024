import type { StatementLine } from '@mess/shared/ledger/statement'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useWording } from './useWording'

interface Props {
  line: StatementLine
  onOpen: (line: StatementLine) => void
}

export const LineRow = ({ line, onOpen }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { signed, lineTitle, lineDetail } = useWording()
  const day = format.day(line.date)
  const what = lineTitle(line)
  const amount = signed(line.amount)
  const balance = format.money(line.balance)

  return (
    <Row
      title={what}
      subtitle={[day, lineDetail(line)].filter(Boolean).join(' · ')}
      label={t('statement.line', { day, what, amount, balance })}
      right={
        <View style={styles.end}>
          <Text strong tone={line.amount > 0 ? 'credit' : 'text'}>
            {amount}
          </Text>
          <Text variant="caption" tone={line.balance < 0 ? 'owes' : 'muted'}>
            {t('statement.after', { balance })}
          </Text>
        </View>
      }
      onPress={() => onOpen(line)}
    />
  )
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } })
