import { isManager } from '@mess/shared/commands/access'
import { monthOf } from '@mess/shared/ledger/dates'
import { waitingMonthId } from '@mess/shared/ledger/months'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useNotSavedCount } from '../../hooks/useNotSavedCount'
import { useHouseNavigation } from '../../navigation/routes'
import { useAppSelector } from '../../store/store'

export const Alerts = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useHouseNavigation()
  const { house, me, today, monthId } = useHouse()
  const waitingId = waitingMonthId(house, today)
  const count = useNotSavedCount()
  const wasRestored = useAppSelector((state) => state.sync.dropped !== null)
  const review = {
    label: t('dashboard.review'),
    onPress: () => navigation.navigate('NotSaved'),
  }
  const close = {
    label: t('dashboard.closeBooks'),
    onPress: () => navigation.navigate('MonthSwitch'),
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
          text={t(
            waitingId === monthOf(today)
              ? 'dashboard.monthOver'
              : 'dashboard.monthsBehind',
            { month: format.month(monthId) },
          )}
          action={isManager(house, me) ? close : undefined}
        />
      )}
    </>
  )
}
