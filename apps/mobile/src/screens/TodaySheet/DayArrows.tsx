import { monthOf, shiftDay, type Day } from '@mess/shared/ledger/dates'
import { takesEntries } from '@mess/shared/ledger/months'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useStyles } from './styles'

interface DayArrowsProps {
  date: Day
  onOpen(date: Day): void
}

/** The day, and the way to its neighbours. */
export const DayArrows = ({ date, onOpen }: DayArrowsProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { house, today } = useHouse()
  const arrow = (days: -1 | 1): ReactElement => (
    <View style={styles.arrow}>
      {takesEntries(house, monthOf(shiftDay(date, days)), today) && (
        <IconButton
          icon={days < 0 ? 'chevron-left' : 'chevron-right'}
          label={t(days < 0 ? 'today.previous' : 'today.next')}
          onPress={() => onOpen(shiftDay(date, days))}
        />
      )}
    </View>
  )
  return (
    <View style={styles.line}>
      {arrow(-1)}
      <Text variant="title" aria-live="polite" style={styles.centred}>
        {date === today
          ? t('today.todayIs', { day: format.day(date) })
          : format.day(date)}
      </Text>
      {arrow(1)}
    </View>
  )
}
