import type { SpecialMeal } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ManagersOnly } from './ManagersOnly'
import { SpecialMealDetails } from './SpecialMealDetails'
import { SpecialMealForm } from './SpecialMealForm'

interface Props {
  /** Left out to add one. */
  meal?: SpecialMeal
  onClose: () => void
}

export const SpecialMealSheet = ({ meal, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <ManagersOnly
      title={t(`costs.special.${meal ? 'one' : 'add'}`)}
      form={<SpecialMealForm meal={meal} onClose={onClose} />}
      details={meal && <SpecialMealDetails meal={meal} />}
      onClose={onClose}
    />
  )
}
