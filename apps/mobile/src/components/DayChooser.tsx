import { daysOf, type Day, type MonthId } from '@mess/shared/ledger/dates'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { Chips } from './Chips'
import { Section } from './Section'

interface Props {
  label?: string
  monthId: MonthId
  value: Day
  onChange: (day: Day) => void
}

/** Offers the days of one month, so no date can fall outside it. */
export const DayChooser = ({ label, monthId, value, onChange }: Props) => {
  const { t } = useTranslation()
  const format = useFormat()
  const { today } = useHouse()
  const options = daysOf(monthId).map((day) => ({
    value: day,
    label: day === today ? t('common.today') : format.day(day),
  }))
  return (
    <Section title={label ?? t('common.date')}>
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
