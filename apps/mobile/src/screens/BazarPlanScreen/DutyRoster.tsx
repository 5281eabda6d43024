import { daysOf, monthOf, type Day } from '@mess/shared/ledger/dates'
import { dutyOn } from '@mess/shared/ledger/duties'
import { startingDay } from '@mess/shared/ledger/entryDays'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { shortName } from '../../components/shortName'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

interface Props {
  /** Left out where the roster cannot change. */
  onOpen?: (day: Day) => void
}

export const DutyRoster = ({ onOpen }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, names, monthId: shown, today } = useHouse()
  const [showsPast, setShowsPast] = useState(false)
  const monthId = monthOf(startingDay(house, shown, today))
  const days = daysOf(monthId)
  const hidden = showsPast ? 0 : Math.max(0, days.indexOf(today))

  const row = (day: Day): ReactElement => {
    const memberId = dutyOn(books, day)
    return (
      <Row
        key={day}
        title={day === today ? t('common.today') : format.day(day)}
        right={
          memberId ? shortName(names[memberId] ?? '') : t('plan.duty.nobody')
        }
        chevron={!!onOpen}
        onPress={onOpen && (() => onOpen(day))}
      />
    )
  }

  return (
    <Section
      title={t('plan.duty.month', { month: format.month(monthId) })}
      action={
        hidden > 0 && (
          <Button
            kind="plain"
            label={t('plan.duty.earlier')}
            onPress={() => setShowsPast(true)}
          />
        )
      }
    >
      <Card>{days.slice(hidden).map(row)}</Card>
    </Section>
  )
}
