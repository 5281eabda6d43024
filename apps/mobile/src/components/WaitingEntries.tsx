import { ledgerOf, liveEntries } from '@mess/shared/ledger/books'
import { moneyIn, type MoneyTable } from '@mess/shared/ledger/moneyEntries'
import { waitingMonthId } from '@mess/shared/ledger/months'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { useAppDispatch } from '../store/store'
import { monthViewed } from '../store/ui'
import { Banner } from './Banner'

interface Props {
  table: MoneyTable
}

/** Over the open month's list: points to entries that went to the month after. */
export const WaitingEntries = ({ table }: Props): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const dispatch = useAppDispatch()
  const { books, house, monthId, today } = useHouse()
  const waiting = waitingMonthId(house, today)
  if (!waiting || monthId !== house.currentMonthId) return null
  const count = liveEntries(moneyIn(ledgerOf(books, waiting), table)).length
  if (count === 0) return null
  return (
    <Banner
      icon="clock"
      text={t('money.entry.waiting', { count, month: format.month(waiting) })}
      action={{
        label: t('money.entry.showWaiting'),
        onPress: () => dispatch(monthViewed(waiting)),
      }}
    />
  )
}
