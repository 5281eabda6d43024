import { daysOf, type Day, type MonthId } from '@mess/shared/ledger/dates'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { Chips } from './Chips'
import { Section } from './Section'

interface Props {
  label?: string
  hint?: string
  monthId: MonthId | readonly MonthId[]
  /** The last day on offer. */
  until?: Day
  value: Day
  onChange: (day: Day) => void
}

/** Offers the days of the given months, so no date can fall outside them. */
export const DayChooser = ({
  label,
  hint,
  monthId,
  until,
  value,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { today } = useHouse()
  const options = [monthId]
    .flat()
    .flatMap(daysOf)
    .filter((day) => !until || day <= until)
    .map((day) => ({
      value: day,
      label: day === today ? t('common.today') : format.day(day),
    }))
  return (
    <Section title={label ?? t('common.date')} footer={hint}>
      <Chips
        scroll
        label={label ?? t('common.date')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Section>
  )
}
