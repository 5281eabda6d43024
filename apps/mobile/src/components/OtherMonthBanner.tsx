import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { useAppDispatch } from '../store/store'
import { monthViewed } from '../store/ui'
import { Banner } from './Banner'

/** Says so while the month on show is closed or waiting, with the way back. */
export const OtherMonthBanner = (): ReactElement | null => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const { house, monthId, isClosed } = useHouse()
  if (monthId === house.currentMonthId) return null
  return (
    <Banner
      icon={isClosed ? 'lock' : 'clock'}
      text={t(
        isClosed ? 'dashboard.viewingClosed' : 'dashboard.viewingWaiting',
        { month: format.month(monthId) },
      )}
      action={{
        label: t('dashboard.backToOpen', {
          month: format.month(house.currentMonthId),
        }),
        onPress: () => dispatch(monthViewed(null)),
      }}
    />
  )
}
