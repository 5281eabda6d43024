import { useTranslation } from 'react-i18next'
import { useFormat } from './useFormat'

/** What a screen reader says for one bar of meals: "Rafi: 2.5 meals". */
export const useMealsLabel = (): ((what: string, meals: number) => string) => {
  const { t } = useTranslation()
  const format = useFormat()
  return (what, count) =>
    t('analysis.mealsLabel', { what, count, meals: format.count(count) })
}
