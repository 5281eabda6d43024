import { dayNumber, type Day } from '@mess/shared/ledger/dates'
import { sumBy } from '@mess/shared/ledger/money'
import { SLOTS, type Pattern } from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { Label } from './Label'
import { DAY_WIDTH } from './layout'
import { useStyles } from './styles'

interface DayHeaderProps extends Pattern {
  date: Day
  isToday: boolean
}

export const DayHeader = memo(function DayHeader({
  date,
  isToday,
  ...headcount
}: DayHeaderProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const day = format.day(date)
  const total = format.count(sumBy(SLOTS, (slot) => headcount[slot]))
  const tone = isToday ? 'onAccent' : 'text'
  return (
    <View
      style={[styles.dayHeader, { left: (dayNumber(date) - 1) * DAY_WIDTH }]}
    >
      <View
        accessible
        role="heading"
        aria-label={t('meals.dayTotal', { day, value: total })}
        style={[styles.date, isToday && styles.today]}
      >
        <Label variant="heading" tone={tone} style={styles.dateText}>
          {day}
        </Label>
        <Label variant="heading" tone={tone} testID={`day-total-${date}`}>
          {total}
        </Label>
      </View>
      <View style={styles.slots}>
        {SLOTS.map((slot) => (
          <View key={slot} accessible style={styles.slot}>
            <Label variant="caption" style={styles.slotText}>
              {t(`common.slots.${slot}`)}
            </Label>
            <Label variant="heading" tone="text">
              {format.count(headcount[slot])}
            </Label>
          </View>
        ))}
      </View>
      <View style={styles.dayEdge} />
    </View>
  )
})
