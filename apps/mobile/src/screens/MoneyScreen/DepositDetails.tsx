import { creditOf } from '@mess/shared/ledger/figures'
import type { Deposit } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

interface Props {
  deposit: Deposit
}

export const DepositDetails = ({ deposit }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { names } = useHouse()
  return (
    <>
      <Text variant="hero">{format.money(creditOf(deposit))}</Text>
      <Card>
        <Row title={t('money.member')} right={names[deposit.memberId]} />
        <Row title={t('common.date')} right={format.day(deposit.date)} />
        <Row title={t('money.kind')} right={t(`money.kinds.${deposit.kind}`)} />
        {!!deposit.note && (
          <Row title={t('money.note')} subtitle={deposit.note} />
        )}
      </Card>
    </>
  )
}
