import { compareText } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import type { Month } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { problemIn } from '../../hooks/useProblemText'
import { useHouseNavigation } from '../../navigation/routes'
import { connection } from '../../store/connection'
import { useAppDispatch } from '../../store/store'
import { monthViewed } from '../../store/ui'

export const Months = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const dispatch = useAppDispatch()
  const navigation = useHouseNavigation()
  const { report } = useMake()
  const { books, house, monthId } = useHouse()
  const [loading, setLoading] = useState<MonthId | null>(null)
  const months = Object.values(books.months)
    .filter(({ status }) => status !== 'skipped')
    .sort((a, b) => compareText(b.id, a.id))

  const view = async ({ id, status }: Month): Promise<void> => {
    if (loading) return
    setLoading(id)
    try {
      if (status === 'closed') await connection().engine.loadMonth(id)
      dispatch(monthViewed(id === house.currentMonthId ? null : id))
      if (navigation.isFocused()) navigation.popTo('Tabs')
    } catch (error) {
      report(problemIn(error))
    }
    setLoading(null)
  }

  const summaryOf = ({ status, mealRate, carriedForward }: Month): string => {
    if (status === 'open' || status === 'waiting') {
      return t(`history.months.${status}`)
    }
    if (mealRate === null) return t('history.months.closed')
    return t(`history.months.${carriedForward ? 'carried' : 'settled'}`, {
      rate: format.money(mealRate),
    })
  }

  return (
    <Screen>
      <Card>
        {months.map((month) => (
          <Row
            key={month.id}
            title={format.month(month.id)}
            subtitle={summaryOf(month)}
            right={
              month.id === loading ? (
                <ActivityIndicator aria-label={t('common.loading')} />
              ) : (
                month.id === monthId && t('history.months.onShow')
              )
            }
            chevron
            onPress={() => void view(month)}
          />
        ))}
      </Card>
      <Text variant="caption">{t('history.months.hint')}</Text>
    </Screen>
  )
}
