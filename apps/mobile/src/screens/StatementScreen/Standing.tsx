import { isManager } from '@mess/shared/commands/access'
import { waitingCredit } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'
import type { Statement } from '@mess/shared/ledger/statement'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { standingOf } from '../BalancesScreen/helpers'
import { useChatShare } from './useChatShare'

interface Props {
  statement: Statement
  /** With what they are to pay or, below zero, to be paid. */
  onSettle: (amount: Hundredths) => void
}

export const Standing = ({ statement, onSettle }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me, names, monthId, isClosed } = useHouse()
  const { shareStatement } = useChatShare()
  const { memberId, balance, deposits } = statement
  const name = names[memberId] ?? ''
  const { word, tone } = standingOf(balance)
  const since = isClosed ? 0 : waitingCredit(books, memberId)
  const due = -(balance + since)
  const isToSettle = due > 0 || (due < 0 && !books.members[memberId]?.active)

  return (
    <Card padded>
      <View style={styles.person}>
        <Avatar name={name} />
        <View style={styles.name}>
          <Text variant="title">
            {memberId === me.id ? t('common.you', { name }) : name}
          </Text>
          <Text variant="caption">{format.month(monthId)}</Text>
        </View>
      </View>
      <View accessible testID="statement-standing">
        <Text variant="heading" tone={tone}>
          {t(`common.${word}`)}
        </Text>
        <Text variant="hero" tone={tone}>
          {format.money(Math.abs(balance))}
        </Text>
      </View>
      <Text tone="muted">
        {t('statement.words', {
          name,
          paid: format.money(deposits),
          charged: format.money(deposits - balance),
        })}
      </Text>
      {since !== 0 && (
        <Text>{t('statement.since', { amount: format.money(since) })}</Text>
      )}
      {isToSettle && !isClosed && isManager(house, me) && (
        <Button
          icon="plus"
          label={t(due > 0 ? 'statement.record' : 'statement.recordRefund')}
          onPress={() => onSettle(due)}
        />
      )}
      <Button
        kind="secondary"
        icon="share"
        label={t('statement.share')}
        onPress={() => shareStatement(statement)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1, minWidth: 0 },
})
