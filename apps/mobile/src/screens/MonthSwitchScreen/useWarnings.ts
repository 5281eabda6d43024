import { lastDayOf, nearestDayIn } from '@mess/shared/ledger/dates'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useAppSelector } from '../../store/store'

interface Warnings {
  /** Why this phone cannot close the month now. */
  blocked: string | null
  /** The days that closing now would lock before they are over. */
  early: string | null
}

export const useWarnings = (): Warnings => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, today } = useHouse()
  const online = useAppSelector(({ sync }) => sync.online)
  const count = useAppSelector(
    ({ sync }) => sync.pending.filter((e) => e.houseId === house.id).length,
  )
  const unsent = count > 0 ? t('months.unsent', { count }) : null

  const monthId = house.currentMonthId
  const last = lastDayOf(monthId)
  const from = format.day(nearestDayIn(monthId, today))
  const to = format.day(last)
  const days = from === to ? to : t('months.dayRange', { from, to })
  return {
    blocked: online ? unsent : t('months.offline'),
    early:
      today <= last
        ? t('months.early', { month: format.month(monthId), days })
        : null,
  }
}
