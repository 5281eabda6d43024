import {
  boxOf,
  cashInBox,
  waitingCash,
  type Figures,
} from '@mess/shared/ledger/figures'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

/** Explains a month's cash in hand, which is not the whole box while entries wait. */
export const useCashHint = ({ totals, cashInHand }: Figures): string => {
  const { t } = useTranslation()
  const { money } = useFormat()
  const { books, isClosed } = useHouse()
  const { opening, corrected } = boxOf(totals)
  const paidIn = opening + totals.cash
  const paidOut = paidIn + corrected - cashInHand
  return [
    t('balances.cashHint', { paidIn: money(paidIn), paidOut: money(paidOut) }),
    corrected && t('balances.cashCorrected', { amount: money(corrected) }),
    !isClosed &&
      waitingCash(books) &&
      t('balances.cashWithWaiting', { amount: money(cashInBox(books)) }),
  ]
    .filter(Boolean)
    .join('\n')
}
