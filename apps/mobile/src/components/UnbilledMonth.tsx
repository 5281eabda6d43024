import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { EmptyState } from './EmptyState'
import { OtherMonthBanner } from './OtherMonthBanner'
import { Screen } from './Screen'

/** Stands in for a screen of figures while the month on show is still waiting. */
export const UnbilledMonth = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { monthId } = useHouse()
  return (
    <Screen>
      <OtherMonthBanner />
      <EmptyState
        icon="clock"
        title={t('analysis.unbilledTitle', { month: format.month(monthId) })}
        text={t('analysis.unbilledText')}
      />
    </Screen>
  )
}
