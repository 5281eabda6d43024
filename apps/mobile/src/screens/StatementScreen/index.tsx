import type { Hundredths } from '@mess/shared/ledger/money'
import { statementOf, type StatementLine } from '@mess/shared/ledger/statement'
import { useRoute, type RouteProp } from '@react-navigation/native'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useFormat } from '../../hooks/useFormat'
import { useTopRowsFirst } from '../../hooks/useHasPainted'
import { useHouse } from '../../hooks/useHouse'
import type { HouseRoutes } from '../../navigation/routes'
import { DepositSheet } from '../MoneyScreen/DepositSheet'
import { Arithmetic } from './Arithmetic'
import { LineRow } from './LineRow'
import { LineSheet } from './LineSheet'
import { Standing } from './Standing'

type Route = RouteProp<HouseRoutes, 'Statement'>

export const StatementScreen = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { memberId } = useRoute<Route>().params
  const { books, monthId } = useHouse()
  const statement = useMemo(
    () => statementOf(books, monthId, memberId),
    [books, monthId, memberId],
  )
  const lines = useTopRowsFirst(statement?.lines ?? [])
  const [opened, setOpened] = useState<StatementLine | null>(null)
  const [settling, setSettling] = useState<Hundredths | null>(null)

  if (!statement) {
    return (
      <Screen>
        <EmptyState
          icon="user-x"
          title={t('statement.absentTitle', { month: format.month(monthId) })}
          text={t('statement.absentText')}
        />
      </Screen>
    )
  }

  return (
    <Screen>
      <Standing statement={statement} onSettle={setSettling} />
      <Arithmetic statement={statement} />
      {statement.lines.length > 0 ? (
        <Section title={t('statement.days')} footer={t('statement.daysHint')}>
          <Card>
            {lines.map((line) => (
              <LineRow
                key={`${line.kind} ${line.id}`}
                line={line}
                onOpen={setOpened}
              />
            ))}
          </Card>
        </Section>
      ) : (
        <EmptyState
          icon="file-text"
          title={t('statement.emptyTitle')}
          text={t('statement.emptyText')}
        />
      )}
      {opened && (
        <LineSheet
          memberId={memberId}
          line={opened}
          onClose={() => setOpened(null)}
        />
      )}
      {settling !== null && (
        <DepositSheet
          memberId={memberId}
          amount={settling}
          onClose={() => setSettling(null)}
        />
      )}
    </Screen>
  )
}
