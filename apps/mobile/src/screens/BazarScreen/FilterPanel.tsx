import { dayIn, lastDayOf, laterOf } from '@mess/shared/ledger/dates'
import type { ReceiptFilter } from '@mess/shared/ledger/receipts'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { DayChooser } from '../../components/DayChooser'
import { useHouse } from '../../hooks/useHouse'

interface Props {
  shopperIds: string[]
  filter: ReceiptFilter
  onChange: (filter: ReceiptFilter) => void
}

export const FilterPanel = ({
  shopperIds,
  filter,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { names, monthId } = useHouse()
  const { from = dayIn(monthId, 1), to = lastDayOf(monthId) } = filter
  return (
    <Card padded>
      <Chips
        scroll
        label={t('bazar.filter.shopper')}
        options={[
          { value: '', label: t('bazar.filter.everyone') },
          ...shopperIds.map((value) => ({ value, label: names[value] ?? '' })),
        ]}
        value={filter.shopperId ?? ''}
        onChange={(shopperId) => onChange({ ...filter, shopperId })}
      />
      <DayChooser
        label={t('bazar.filter.from')}
        monthId={monthId}
        value={from}
        onChange={(day) =>
          onChange({ ...filter, from: day, to: laterOf(day, to) })
        }
      />
      <DayChooser
        label={t('bazar.filter.to')}
        monthId={monthId}
        value={to}
        onChange={(day) =>
          onChange({ ...filter, from: day < from ? day : from, to: day })
        }
      />
    </Card>
  )
}
