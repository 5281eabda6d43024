import { openFigures } from '@mess/shared/ledger/figures'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { offerGlimpse, type Glimpse } from '../platform/launch'
import { standingOf } from '../screens/BalancesScreen/helpers'
import { store } from '../store/store'
import { useColors } from '../theme/useTheme'
import { useFormat } from './useFormat'
import { selectMe } from './useHouse'

/** While a house is open, leaves the reader's balance for the next start to show at once. */
export const useGlimpse = (): void => {
  const { t } = useTranslation()
  const format = useFormat()
  const colors = useColors()
  useEffect(() => {
    const take = (): Glimpse | null => {
      const { books } = store.getState().sync
      const me = selectMe(store.getState())
      const mine =
        books &&
        openFigures(books).members.find((one) => one.memberId === me?.id)
      if (!books || !mine) return null
      const { word, tone } = standingOf(mine.balance)
      const { ground, card, text, muted } = colors
      return {
        words: {
          house: books.house.name,
          month: format.month(books.house.currentMonthId),
          title: t('dashboard.myBalance'),
          amount: format.money(Math.abs(mine.balance)),
          standing: t(`common.${word}`),
          note: t('dashboard.asLastSeen'),
        },
        colors: { ground, card, text, muted, tone: colors[tone] },
      }
    }
    return offerGlimpse(take)
  }, [t, format, colors])
}
