import { eatersOn, headcountOn } from '@mess/shared/ledger/attendance'
import { ledgerOf } from '@mess/shared/ledger/books'
import { monthOf, type Day } from '@mess/shared/ledger/dates'
import { SLOTS } from '@mess/shared/ledger/rows'
import { specialLabels } from '@mess/shared/ledger/specialDays'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useStyles } from './styles'

interface DayHeadingProps {
  date: Day
}

/** What is unusual about the day, and the cook's headcount. */
export const DayHeading = ({ date }: DayHeadingProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { books, house } = useHouse()
  const monthId = monthOf(date)
  const headcount = headcountOn(books, date)
  const eaters = eatersOn(books, date)
  const special = specialLabels(ledgerOf(books, monthId).specialMeals)[date]

  return (
    <>
      {monthId !== house.currentMonthId && (
        <Banner
          icon="clock"
          text={t('today.waiting', { month: format.month(monthId) })}
        />
      )}
      {!!special && (
        <Banner icon="star" text={t('today.special', { label: special })} />
      )}
      <View style={styles.headcount}>
        {SLOTS.map((slot) => (
          <View key={slot} accessible style={styles.grow}>
            <Text variant="figure" style={styles.mealName}>
              {format.count(headcount[slot])}
            </Text>
            <Text
              variant="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.mealName}
            >
              {t(`common.slots.${slot}`)}
            </Text>
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.4}
              style={styles.mealName}
            >
              {t('today.eaters', { count: eaters[slot] })}
            </Text>
          </View>
        ))}
      </View>
    </>
  )
}
