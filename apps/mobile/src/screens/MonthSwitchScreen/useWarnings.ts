import { lastDayOf, nearestDayIn } from '@mess/shared/ledger/dates'
import { openFigures } from '@mess/shared/ledger/figures'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useAppSelector } from '../../store/store'
import { requestsFor } from '../Housemates/requestsFor'

interface Warnings {
  /** Why this phone cannot close the month now. */
  blocked: string | null
  /** The days that closing now would lock before they are over. */
  early: string | null
  /** Bazar that closing would bill to nobody. */
  unbilled: string | null
}

export const useWarnings = (): Warnings => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me, today } = useHouse()
  const online = useAppSelector(({ sync }) => sync.online)
  const count = useAppSelector(
    ({ sync }) => sync.pending.filter((e) => e.houseId === house.id).length,
  )
  const unsent = count > 0 ? t('months.unsent', { count }) : null
  // Two rows of one person cannot be joined once a closed month holds both.
  const hasClaims = requestsFor(books, me).some(({ claimedId }) => claimedId)
  const claims = hasClaims ? t('months.claims') : null
  const { totalMeals, totals } = openFigures(books)

  const monthId = house.currentMonthId
  const last = lastDayOf(monthId)
  const from = format.day(nearestDayIn(monthId, today))
  const to = format.day(last)
  const days = from === to ? to : t('months.dayRange', { from, to })
  return {
    blocked: online ? (unsent ?? claims) : t('months.offline'),
    unbilled:
      totals.bazar && !totalMeals
        ? t('months.unbilled', { amount: format.money(totals.bazar) })
        : null,
    early:
      today <= last
        ? t('months.early', { month: format.month(monthId), days })
        : null,
  }
}
