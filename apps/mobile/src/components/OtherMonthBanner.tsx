import { waitingMonthId } from '@mess/shared/ledger/months'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { useAppDispatch } from '../store/store'
import { monthViewed } from '../store/ui'
import { Banner } from './Banner'

interface OtherMonthBannerProps {
  /** Also leads from an open month that has ended to the one that waits. */
  offersWaiting?: boolean
}

/** Says so while the month on show is closed or waiting, with the way back. */
export const OtherMonthBanner = ({
  offersWaiting,
}: OtherMonthBannerProps): ReactElement | null => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const { house, monthId, isClosed, today } = useHouse()
  if (monthId === house.currentMonthId) {
    const waitingId = waitingMonthId(house, today)
    if (!offersWaiting || !waitingId) return null
    return (
      <Banner
        icon="calendar"
        text={t('dashboard.monthEnded', { month: format.month(monthId) })}
        action={{
          label: t('dashboard.enterWaiting', {
            month: format.month(waitingId),
          }),
          onPress: () => dispatch(monthViewed(waitingId)),
        }}
      />
    )
  }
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
