import type { Statement } from '@mess/shared/ledger/statement'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { standingOf } from '../BalancesScreen/helpers'
import { useWording } from './useWording'

interface Props {
  statement: Statement
}

export const Arithmetic = ({ statement }: Props): ReactElement => {
  const { t } = useTranslation()
  const { signed, partHint } = useWording()
  const { books, monthId, isClosed } = useHouse()
  const rateMoves =
    !isClosed && books.months[monthId]?.pricingMode === 'calculated'

  return (
    <Section
      title={t('statement.sum')}
      footer={rateMoves ? t('statement.rateMoves') : undefined}
    >
      <Card>
        {statement.parts.map(({ kind, amount }) => (
          <Row
            key={kind}
            title={t(`statement.parts.${kind}`)}
            subtitle={partHint(kind, statement)}
            right={<Text>{signed(amount)}</Text>}
          />
        ))}
        <Row
          title={t('statement.balance')}
          right={
            <Text variant="title" tone={standingOf(statement.balance).tone}>
              {signed(statement.balance)}
            </Text>
          }
        />
      </Card>
    </Section>
  )
}
