import type { ById } from '@mess/shared/ledger/books'
import { dayNumber, type Day } from '@mess/shared/ledger/dates'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { useFormat } from '../../hooks/useFormat'
import { pressedStyle } from '../../theme/metrics'
import { Label } from './Label'
import { DAY_WIDTH } from './layout'
import { useStyles } from './styles'

interface SpecialRowProps {
  days: Day[]
  /** What was served, by day. */
  labels: ById<string>
  /** Opens the day's sheet, which names the meal; left out in a closed month. */
  onOpen?(date: Day): void
}

export const SpecialName = (): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible style={styles.specialName}>
      <Label strong style={styles.nameText}>
        {t('meals.special.title')}
      </Label>
      <Label variant="caption">{t('meals.special.note')}</Label>
    </View>
  )
}

/** The grid's first row, in a month that has special meals. */
export const SpecialRow = memo(function SpecialRow({
  days,
  labels,
  onOpen,
}: SpecialRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  return (
    <View style={[styles.row, styles.specialRow]}>
      {days
        .filter((date) => labels[date])
        .map((date) => (
          <Pressable
            key={date}
            role={onOpen ? 'button' : 'note'}
            aria-label={t('meals.special.on', {
              day: format.day(date),
              label: labels[date],
            })}
            onPress={() => onOpen?.(date)}
            style={({ pressed }) => [
              styles.cell,
              styles.specialDay,
              { left: (dayNumber(date) - 1) * DAY_WIDTH },
              pressed && onOpen && pressedStyle,
            ]}
          >
            <View style={[styles.tile, styles.special]}>
              <Icon name="star" size={18} tone="warning" />
            </View>
          </Pressable>
        ))}
    </View>
  )
})
