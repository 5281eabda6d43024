import { isManager } from '@mess/shared/commands/access'
import { headcountOn } from '@mess/shared/ledger/attendance'
import { openFigures } from '@mess/shared/ledger/figures'
import { sumBy } from '@mess/shared/ledger/money'
import { openMonthOf } from '@mess/shared/ledger/months'
import { SLOTS } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Stat } from '../../components/Stat'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'
import { ReceiptSheet } from '../BazarScreen/ReceiptSheet'
import { DepositSheet } from '../MoneyScreen/DepositSheet'
import { Alerts } from './Alerts'
import { FirstSteps, type Step } from './FirstSteps'
import { HouseLinks } from './HouseLinks'
import { MyBalance } from './MyBalance'
import { QuickAction } from './QuickAction'
import { useStyles } from './styles'

export const DashboardScreen = (): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { money, count, day } = useFormat()
  const navigation = useHouseNavigation()
  const { books, house, me, today } = useHouse()
  const [sheet, setSheet] = useState<'receipt' | 'deposit' | null>(null)

  const figures = openFigures(books)
  const mine = figures.members.find(({ memberId }) => memberId === me.id)
  const headcount = headcountOn(books, today)
  const isFixed = openMonthOf(books).pricingMode === 'fixed'
  const isShort = figures.mealSurplus < 0
  const manages = isManager(house, me)

  const openBalances = (): void => navigation.navigate('Balances')
  const openMeals = (): void => navigation.navigate('Tabs', { screen: 'Meals' })
  const addDeposit = (): void => setSheet('deposit')
  const closeSheet = (): void => setSheet(null)
  const mealStep: Step = {
    name: 'meals',
    isDone: figures.totalMeals > 0,
    onPress: openMeals,
  }
  const managerSteps: Step[] = [
    {
      name: 'people',
      isDone: figures.members.length > 1,
      onPress: () => navigation.navigate('People'),
    },
    {
      name: 'deposit',
      isDone: figures.totals.deposits !== 0,
      onPress: addDeposit,
    },
  ]

  return (
    <Screen>
      <Alerts />
      {mine && <MyBalance mine={mine} onPress={openBalances} />}
      <View style={styles.row}>
        <Stat
          label={t(isFixed ? 'dashboard.fixedRate' : 'dashboard.estimatedRate')}
          value={money(figures.mealRate)}
          onPress={openBalances}
        />
        <Stat
          label={t('dashboard.mealsToday')}
          value={count(sumBy(SLOTS, (slot) => headcount[slot]))}
          onPress={openMeals}
        />
      </View>
      <View style={styles.row}>
        <QuickAction kind="addMeals" onPress={openMeals} />
        <QuickAction kind="addBazar" onPress={() => setSheet('receipt')} />
        {manages && <QuickAction kind="addDeposit" onPress={addDeposit} />}
      </View>
      <FirstSteps steps={manages ? [...managerSteps, mealStep] : [mealStep]} />
      <HouseLinks />
      <Section title={t('dashboard.today', { day: day(today) })}>
        <View style={styles.row}>
          {SLOTS.map((slot) => (
            <Stat
              key={slot}
              label={t(`common.slots.${slot}`)}
              value={count(headcount[slot])}
              onPress={openMeals}
            />
          ))}
        </View>
      </Section>
      <Section
        title={t('dashboard.houseFund')}
        footer={t('dashboard.breakEvenNote')}
      >
        <View style={styles.row}>
          <Stat
            label={t('dashboard.cashInHand')}
            value={money(figures.cashInHand)}
            onPress={openBalances}
          />
          <Stat
            label={t(isShort ? 'dashboard.shortfall' : 'dashboard.surplus')}
            value={money(Math.abs(figures.mealSurplus))}
            tone={isShort ? 'owes' : 'text'}
            hint={`${t('dashboard.breakEven')} ${money(figures.breakEvenRate)}`}
            onPress={openBalances}
          />
        </View>
      </Section>
      {sheet === 'receipt' && <ReceiptSheet onClose={closeSheet} />}
      {sheet === 'deposit' && <DepositSheet onClose={closeSheet} />}
    </Screen>
  )
}
