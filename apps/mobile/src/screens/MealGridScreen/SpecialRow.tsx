import type { ById } from '@mess/shared/ledger/books'
import { dayNumber, type Day } from '@mess/shared/ledger/dates'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '../../components/Icon'
import { useFormat } from '../../hooks/useFormat'
import { Label } from './Label'
import { DAY_WIDTH } from './layout'
import { useStyles } from './styles'

interface SpecialRowProps {
  days: Day[]
  /** What was served, by day. */
  labels: ById<string>
}

export const SpecialName = (): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View accessible style={styles.name}>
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
}: SpecialRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  return (
    <View style={styles.row}>
      {days.map((date) => (
        <View
          key={date}
          style={[styles.day, { left: (dayNumber(date) - 1) * DAY_WIDTH }]}
        >
          {!!labels[date] && (
            <View
              accessible
              role="note"
              aria-label={t('meals.special.on', {
                day: format.day(date),
                label: labels[date],
              })}
              style={styles.special}
            >
              <Icon name="star" size={14} tone="warning" />
              <Label variant="heading" tone="warning" style={styles.grow}>
                {labels[date]}
              </Label>
            </View>
          )}
          <View style={styles.dayEdge} />
        </View>
      ))}
    </View>
  )
})
