import type { Figures } from '@mess/shared/ledger/figures'
import { useTranslation } from 'react-i18next'

interface SurplusWords {
  title: string
  hint: string
  /** Whether the house is losing money that the manager should act on. */
  isAlarming: boolean
}

/** At a calculated rate a surplus is only rounding, or bazar with no meals yet. */
export const useSurplusWords = (
  { mealSurplus, totalMeals }: Figures,
  isFixed: boolean,
): SurplusWords => {
  const { t } = useTranslation()
  const isShort = mealSurplus < 0
  const fixed = isShort ? 'shortfall' : 'surplus'
  const rounding = isShort ? 'roundingShortfall' : 'roundingSurplus'
  const kind = isFixed ? fixed : isShort && !totalMeals ? 'unbilled' : rounding
  return {
    title: t(`balances.${kind}`),
    hint: t(`balances.${kind}Hint`),
    isAlarming: kind === 'shortfall',
  }
}
