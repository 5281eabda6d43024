import type { MonthId } from '@mess/shared/ledger/dates'
import { openFigures } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useTopRowsFirst } from '../../hooks/useHasPainted'
import { useHouse } from '../../hooks/useHouse'
import { rowsToShow, standingOf } from '../BalancesScreen/helpers'

interface Props {
  monthId: MonthId
  carryForward: boolean
}

export const CarryPreview = ({
  monthId,
  carryForward,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, me, names } = useHouse()
  const figures = openFigures(books)
  const { cashInHand, totals } = figures
  const rows = useTopRowsFirst(rowsToShow(books, figures, me.id))
  return (
    <Section
      title={t(carryForward ? 'months.carried' : 'months.settled')}
      footer={t('months.openingCash', {
        month: format.month(monthId),
        amount: format.money(cashInHand - (carryForward ? 0 : totals.balances)),
      })}
    >
      <Card>
        {rows.map(({ memberId, balance }) => {
          const { word, tone } = standingOf(balance)
          return (
            <Row
              key={memberId}
              title={names[memberId] ?? ''}
              subtitle={t(`common.${word}`)}
              right={
                <Text strong tone={tone}>
                  {format.money(Math.abs(balance))}
                </Text>
              }
            />
          )
        })}
      </Card>
    </Section>
  )
}
