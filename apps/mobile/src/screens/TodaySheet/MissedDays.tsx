import { monthOf, type Day, type MonthId } from '@mess/shared/ledger/dates'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { useFormat } from '../../hooks/useFormat'
import { useMissedDays } from './useMissedDays'

interface MissedDaysProps {
  /** Leaves out the days of any other month. */
  monthId?: MonthId
  onOpen(date: Day): void
}

export const MissedDays = ({
  monthId,
  onOpen,
}: MissedDaysProps): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const days = useMissedDays().filter(
    (day) => !monthId || monthOf(day) === monthId,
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
