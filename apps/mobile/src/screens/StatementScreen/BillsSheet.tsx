import { byDate, ledgerOf, liveEntries } from '@mess/shared/ledger/books'
import { rosterOf } from '@mess/shared/ledger/roster'
import type { Utility } from '@mess/shared/ledger/rows'
import { totalsOf } from '@mess/shared/ledger/totals'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { UtilitySheet } from '../MoneyScreen/UtilitySheet'

interface Props {
  onClose: () => void
}

/** The bills that a utility share is made of. */
export const BillsSheet = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, monthId } = useHouse()
  const [opened, setOpened] = useState<Utility | null>(null)
  if (opened) return <UtilitySheet utility={opened} onClose={onClose} />

  const bills = liveEntries(ledgerOf(books, monthId).utilities).sort(byDate)
  return (
    <Sheet
      title={t('costs.utilities.bills', { month: format.month(monthId) })}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('costs.utilities.share', {
          total: format.money(totalsOf(books, monthId).utilities),
          count: rosterOf(books, monthId).filter(({ shares }) => shares).length,
        })}
      </Text>
      <Card>
        {bills.map((bill) => (
          <Row
            key={bill.id}
            title={bill.name}
            subtitle={format.day(bill.date)}
            right={format.money(bill.amount)}
            chevron
            onPress={() => setOpened(bill)}
          />
        ))}
      </Card>
    </Sheet>
  )
}
