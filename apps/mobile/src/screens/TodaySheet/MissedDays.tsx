import { may } from '@mess/shared/commands/access'
import { unfilledDays } from '@mess/shared/ledger/attendance'
import type { Day } from '@mess/shared/ledger/dates'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

export const MissedDays = ({ onOpen }: { onOpen: (date: Day) => void }) => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me, today } = useHouse()
  const mayFill = may(house, me, 'mealEdit')
  const days = useMemo(
    () =>
      mayFill ? unfilledDays(books, books.house.currentMonthId, today) : [],
    [books, mayFill, today],
  )
  const [first] = days
  if (!first) return null
  return (
    <Banner
      icon="calendar"
      text={t('today.missed.text', {
        count: days.length,
        day: format.day(first),
      })}
      action={{ label: t('today.missed.action'), onPress: () => onOpen(first) }}
    />
  )
}
