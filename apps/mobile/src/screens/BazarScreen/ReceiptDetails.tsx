import type { Receipt } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { ItemRow } from './ItemRow'

interface Props {
  receipt: Receipt
}

export const ReceiptDetails = ({ receipt }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { names } = useHouse()
  return (
    <>
      <Text variant="hero">{format.money(receipt.amount)}</Text>
      <Card>
        <Row title={t('bazar.shopper')} right={names[receipt.shopperId]} />
        <Row title={t('common.date')} right={format.day(receipt.date)} />
        <Row
          title={t('bazar.paidFrom')}
          right={t(`bazar.source.${receipt.paidFrom}`)}
        />
      </Card>
      {receipt.items.length > 0 && (
        <Section title={t('bazar.items')}>
          <Card>
            {receipt.items.map((item, index) => (
              <ItemRow key={index} item={item} />
            ))}
          </Card>
        </Section>
      )}
    </>
  )
}
