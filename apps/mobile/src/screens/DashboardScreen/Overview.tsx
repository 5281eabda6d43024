import { isManager } from '@mess/shared/commands/access'
import { headcountOn } from '@mess/shared/ledger/attendance'
import type { Day } from '@mess/shared/ledger/dates'
import { figuresOf, openFigures } from '@mess/shared/ledger/figures'
import { sumBy } from '@mess/shared/ledger/money'
import { SLOTS } from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '../../components/Screen'
import { Stat } from '../../components/Stat'
import { useFormat } from '../../hooks/useFormat'
import { useHasPainted } from '../../hooks/useHasPainted'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'
import { useAppDispatch } from '../../store/store'
import { monthViewed } from '../../store/ui'
import { BazarToday } from '../BazarPlanScreen/BazarToday'
import { ClaimPrompt } from '../Housemates/ClaimPrompt'
import { PendingRequests } from '../Housemates/PendingRequests'
import { NoticeBanner } from '../NoticesScreen/NoticeBanner'
import { PremiumOffer } from '../PremiumScreen/PremiumOffer'
import { MissedDays } from '../TodaySheet/MissedDays'
import { MyMeals } from '../TodaySheet/MyMeals'
import { Alerts } from './Alerts'
import { FirstSteps, type Step } from './FirstSteps'
import { HouseFund } from './HouseFund'
import { HouseLinks } from './HouseLinks'
import { MyBalance } from './MyBalance'
import { QuickAction } from './QuickAction'
import { useStyles } from './styles'

export type QuickSheet = 'receipt' | 'deposit' | { date?: Day }

interface OverviewProps {
  onOpen(sheet: QuickSheet): void
}

export const Overview = memo(function Overview({ onOpen }: OverviewProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { money, count, month } = useFormat()
  const dispatch = useAppDispatch()
  const navigation = useHouseNavigation()
  const { books, house, me, today, monthId, isClosed } = useHouse()
  const hasPainted = useHasPainted()

  const figures = figuresOf(books, monthId)
  // A waiting month bills nobody, so the open month's balance still stands.
  const isWaiting = monthId > house.currentMonthId
  const billed = isWaiting ? openFigures(books) : figures
  const mine = billed?.members.find(({ memberId }) => memberId === me.id)
  const headcount = headcountOn(books, today)
  const mealsToday = sumBy(SLOTS, (slot) => headcount[slot])
  const isFixed = books.months[monthId]?.pricingMode !== 'calculated'
  const calculatedLabel = isClosed
    ? 'dashboard.finalRate'
    : 'dashboard.estimatedRate'
  const isFirstMonth = Object.keys(books.months).every(
    (id) => id >= house.currentMonthId,
  )
  const manages = isManager(house, me)

  const openBalances = (): void => navigation.navigate('Balances')
  const openStatement = (): void => {
    if (isWaiting) dispatch(monthViewed(null))
    navigation.navigate('Statement', { memberId: me.id })
  }
  const openToday = (): void => onOpen({})
  const addDeposit = (): void => onOpen('deposit')
  const steps: Step[] = [
    {
      name: 'people',
      isDone: Object.keys(books.members).length > 1,
      onPress: () => navigation.navigate('People'),
    },
    {
      name: 'deposit',
      isDone: !!figures?.totals.deposits,
      onPress: addDeposit,
    },
    {
      name: 'meals',
      isDone: !!figures?.totalMeals || mealsToday > 0,
      onPress: openToday,
    },
  ]

  return (
    // Another month opens at its top.
    <Screen key={monthId}>
      <Alerts />
      <NoticeBanner />
      <ClaimPrompt />
      {mine && (
        <MyBalance
          title={
            isWaiting
              ? t('dashboard.balanceIn', { month: month(house.currentMonthId) })
              : t('dashboard.myBalance')
          }
          mine={mine}
          rate={isClosed ? null : (figures?.mealRate ?? null)}
          onPress={openStatement}
        />
      )}
      {!isClosed && (
        <View style={styles.row}>
          <QuickAction kind="addMeals" onPress={openToday} />
          <QuickAction kind="addBazar" onPress={() => onOpen('receipt')} />
          {manages && <QuickAction kind="addDeposit" onPress={addDeposit} />}
        </View>
      )}
      {figures && isFirstMonth && manages && <FirstSteps steps={steps} />}
      {!isClosed && <MyMeals />}
      {!isClosed && <MissedDays onOpen={(date) => onOpen({ date })} />}
      <View style={styles.row}>
        {figures && (
          <Stat
            label={t(isFixed ? 'dashboard.fixedRate' : calculatedLabel)}
            value={money(figures.mealRate)}
            onPress={openBalances}
          />
        )}
        <Stat
          label={t('dashboard.mealsToday')}
          value={count(mealsToday)}
          onPress={openToday}
        />
      </View>
      {!isClosed && <BazarToday />}
      <PendingRequests />
      {figures && (
        <HouseFund figures={figures} isFixed={isFixed} onPress={openBalances} />
      )}
      {hasPainted && <HouseLinks />}
      {hasPainted && <PremiumOffer />}
    </Screen>
  )
})
