import { cashInBox, waitingCash } from '@mess/shared/ledger/figures'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

/** Explains a month's cash in hand, which is not the whole box while entries wait. */
export const useCashHint = (): string => {
  const { t } = useTranslation()
  const { money } = useFormat()
  const { books, isClosed } = useHouse()
  return isClosed || !waitingCash(books)
    ? t('balances.cashHint')
    : t('balances.cashWithWaiting', { amount: money(cashInBox(books)) })
}
