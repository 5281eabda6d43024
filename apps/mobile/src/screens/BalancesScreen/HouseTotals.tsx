import type { Figures } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation, type TabRoutes } from '../../navigation/routes'
import { useCashHint } from './useCashHint'
import { useSurplusWords } from './useSurplusWords'

interface Props {
  figures: Figures
}

export const HouseTotals = ({ figures }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useHouseNavigation()
  const { books, monthId, isClosed } = useHouse()
  const [showsAll, setShowsAll] = useState(false)
  const isFixed = books.months[monthId]?.pricingMode === 'fixed'
  const cashHint = useCashHint(figures)
  const surplus = useSurplusWords(figures, isFixed)
  const { totals, totalMeals, mealRate } = figures
  const worked = isClosed ? 'rateFinal' : 'rateEstimate'
  const rateHint = isFixed
    ? 'rateFixed'
    : mealRate === null
      ? 'rateNone'
      : worked

  const money = (
    amount: Hundredths | null,
    isBad = (amount ?? 0) < 0,
  ): ReactElement => (
    <Text strong tone={isBad ? 'owes' : 'text'}>
      {format.money(amount)}
    </Text>
  )
  const total = (
    name: 'meals' | 'deposits' | 'bazar' | 'utilities' | 'specialMeals',
    value: ReactElement,
    screen: keyof TabRoutes,
  ): ReactElement => (
    <Row
      key={name}
      title={t(`balances.${name}`)}
      subtitle={t(`balances.${name}Hint`)}
      right={value}
      chevron
      onPress={() => navigation.popTo('Tabs', { screen })}
    />
  )

  return (
    <Section title={t('balances.house', { month: format.month(monthId) })}>
      <Card>
        <Row
          title={t('balances.rate')}
          subtitle={t(`balances.${rateHint}`, {
            bazar: format.money(totals.bazar),
            meals: format.count(totalMeals),
          })}
          right={money(mealRate)}
        />
        {isFixed && (
          <Row
            title={t('balances.breakEven')}
            subtitle={t('balances.breakEvenHint')}
            right={money(figures.breakEvenRate)}
          />
        )}
        <Row
          title={surplus.title}
          subtitle={surplus.hint}
          right={money(Math.abs(figures.mealSurplus), surplus.isAlarming)}
        />
        <Row
          title={t('balances.cash')}
          subtitle={cashHint}
          right={money(figures.cashInHand)}
        />
        <Row
          title={t('balances.houseBalance')}
          subtitle={t('balances.houseBalanceHint')}
          right={money(figures.houseBalance)}
        />
        {showsAll && [
          total(
            'meals',
            <Text strong>{format.count(totalMeals)}</Text>,
            'Meals',
          ),
          total('deposits', money(totals.deposits), 'Money'),
          total('bazar', money(totals.bazar), 'Bazar'),
          total('utilities', money(totals.utilities), 'Money'),
          total('specialMeals', money(totals.specialMeals), 'Money'),
        ]}
        <Button
          kind="plain"
          label={t(showsAll ? 'balances.fewerTotals' : 'balances.allTotals')}
          onPress={() => setShowsAll(!showsAll)}
        />
      </Card>
    </Section>
  )
}
