import { may } from '@mess/shared/commands/access'
import { dayIn, laterOf, shiftDay, type Day } from '@mess/shared/ledger/dates'
import type { Member } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { Section } from '../../components/Section'
import { Toggle } from '../../components/Toggle'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

const DAYS_OFFERED = 92

interface Props {
  away: Member['away']
  saved: Member['away']
  onChange: (away: Member['away']) => void
}

export const AwayFields = ({ away, saved, onChange }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, me, today } = useHouse()
  const firstOpen = dayIn(house.currentMonthId, 1)
  const earliest =
    may(house, me, 'mealEdit') && firstOpen < today ? firstOpen : today
  const tomorrow = shiftDay(today, 1)
  const isSecondTrip =
    away &&
    saved &&
    saved.to >= today &&
    (away.from > saved.to || away.to < saved.from)

  const chooser = (
    label: string,
    first: Day,
    value: Day,
    choose: (day: Day) => void,
  ) => {
    const offered = Array.from({ length: DAYS_OFFERED }, (_, i) =>
      shiftDay(first, i),
    )
    const options = [...new Set([...offered, value])].sort().map((day) => ({
      value: day,
      label: day === today ? t('common.today') : format.day(day),
    }))
    return (
      <Section title={label}>
        <Chips
          scroll
          label={label}
          options={options}
          value={value}
          onChange={choose}
        />
      </Section>
    )
  }

  return (
    <>
      <Card>
        <Toggle
          label={t('today.usual.away')}
          hint={t('today.usual.awayHint')}
          value={away !== null}
          onChange={(on) =>
            onChange(on ? { from: tomorrow, to: tomorrow } : null)
          }
        />
      </Card>
      {away &&
        chooser(t('today.usual.from'), earliest, away.from, (from) =>
          onChange({ from, to: laterOf(from, away.to) }),
        )}
      {away &&
        chooser(t('today.usual.to'), away.from, away.to, (to) =>
          onChange({ ...away, to }),
        )}
      {isSecondTrip && (
        <Banner
          text={t('today.usual.replaces', {
            from: format.day(saved.from),
            to: format.day(saved.to),
          })}
        />
      )}
    </>
  )
}
