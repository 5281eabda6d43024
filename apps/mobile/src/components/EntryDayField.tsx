import { entryMonths } from '@mess/shared/ledger/entryDays'
import { monthOf, type Day } from '@mess/shared/ledger/dates'
import type { Entry } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useController, type Control, type Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { DayChooser } from './DayChooser'

interface Props<Values extends { date: Day }> {
  control: Control<Values>
  /** An entry that exists stays in its month. */
  entry?: Entry
}

/** A form's `date`, in any month that takes entries. */
export const EntryDayField = <Values extends { date: Day }>({
  control,
  entry,
}: Props<Values>): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, monthId, today } = useHouse()
  const { field } = useController({ control, name: 'date' as Path<Values> })
  const day = field.value as Day
  const months = entry ? [entry.monthId] : entryMonths(house, monthId, today)
  const isWaiting = monthOf(day) > house.currentMonthId
  return (
    <DayChooser
      monthId={months}
      value={day}
      onChange={field.onChange}
      hint={
        months.length > 1
          ? t(`money.entry.${isWaiting ? 'waitingDay' : 'openDay'}`, {
              month: format.month(monthOf(day)),
              open: format.month(house.currentMonthId),
            })
          : undefined
      }
    />
  )
}
