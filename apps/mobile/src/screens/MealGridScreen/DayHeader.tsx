import { dayNumber, type Day } from '@mess/shared/ledger/dates'
import { sumBy } from '@mess/shared/ledger/money'
import { SLOTS, type Pattern } from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { useFormat } from '../../hooks/useFormat'
import { pressedStyle } from '../../theme/metrics'
import { Label } from './Label'
import { DAY_WIDTH } from './layout'
import { useStyles } from './styles'

interface DayHeaderProps extends Pattern {
  date: Day
  isToday: boolean
  isSpecial: boolean
  /** Opens the day's sheet; left out in a closed month. */
  onOpen?(date: Day): void
}

export const DayHeader = memo(function DayHeader({
  date,
  isToday,
  isSpecial,
  onOpen,
  ...headcount
}: DayHeaderProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const day = format.day(date)
  const total = format.count(sumBy(SLOTS, (slot) => headcount[slot]))
  const tone = isToday ? 'onAccent' : 'text'
  return (
    <Pressable
      role={onOpen ? 'button' : 'heading'}
      aria-label={t(isSpecial ? 'meals.specialDayTotal' : 'meals.dayTotal', {
        day,
        value: total,
        breakfast: format.count(headcount.breakfast),
        lunch: format.count(headcount.lunch),
        dinner: format.count(headcount.dinner),
      })}
      onPress={() => onOpen?.(date)}
      style={({ pressed }) => [
        styles.dayHeader,
        { left: (dayNumber(date) - 1) * DAY_WIDTH },
        pressed && onOpen && pressedStyle,
      ]}
    >
      <View style={[styles.date, isToday && styles.today]}>
        <Label variant="caption" tone={tone} style={styles.small}>
          {format.weekday(date)}
        </Label>
        <Label strong tone={tone} style={styles.dayNumber}>
          {format.count(dayNumber(date))}
        </Label>
      </View>
      <Label variant="caption" testID={`day-total-${date}`}>
        {total}
      </Label>
    </Pressable>
  )
})
