import { waitingMonthId } from '@mess/shared/ledger/months'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useNotSavedCount } from '../../hooks/useNotSavedCount'
import { useHouseNavigation } from '../../navigation/routes'
import { useAppDispatch, useAppSelector } from '../../store/store'
import { monthViewed } from '../../store/ui'

export const Alerts = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useHouseNavigation()
  const { house, today, monthId } = useHouse()
  const dispatch = useAppDispatch()
  const waitingId = waitingMonthId(house, today)
  const count = useNotSavedCount()
  const wasRestored = useAppSelector((state) => state.sync.dropped !== null)
  const review = {
    label: t('dashboard.review'),
    onPress: () => navigation.navigate('NotSaved'),
  }
  return (
    <>
      {count > 0 && (
        <Banner text={t('dashboard.notSaved', { count })} action={review} />
      )}
      {wasRestored && <Banner text={t('dashboard.restored')} action={review} />}
      {waitingId && monthId === house.currentMonthId && (
        <Banner
          icon="calendar"
          text={t('dashboard.monthOver', { month: format.month(monthId) })}
          action={{
            label: t('dashboard.enterWaiting', {
              month: format.month(waitingId),
            }),
            onPress: () => dispatch(monthViewed(waitingId)),
          }}
        />
      )}
    </>
  )
}
