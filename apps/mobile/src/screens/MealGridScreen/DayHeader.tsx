import { dayNumber, type Day } from '@mess/shared/ledger/dates'
import { sumBy } from '@mess/shared/ledger/money'
import { SLOTS, type Pattern } from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '../../components/Icon'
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
        {isSpecial && <Icon name="star" size={13} tone={tone} />}
        <Label variant="heading" tone={tone} style={styles.grow}>
          {day}
        </Label>
        <Label variant="heading" tone={tone} testID={`day-total-${date}`}>
          {total}
        </Label>
      </View>
      <View style={styles.slots}>
        {SLOTS.map((slot) => (
          <View key={slot} style={styles.slot}>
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
    </Pressable>
  )
})
