import { ratePerMeal, sumBy } from '@mess/shared/ledger/money'
import type { SpecialMeal } from '@mess/shared/ledger/rows'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'

type Priced = Pick<SpecialMeal, 'totalCost' | 'participants'>

/** "3 portions at ৳100.00 each" */
export const usePortionRate = (): ((meal: Priced) => string) => {
  const { t } = useTranslation()
  const format = useFormat()
  return ({ totalCost, participants }) => {
    const count = sumBy(participants, ({ portions }) => portions)
    return t('costs.special.rate', {
      count,
      portions: format.count(count),
      rate: format.money(ratePerMeal(totalCost, count)),
    })
  }
}
