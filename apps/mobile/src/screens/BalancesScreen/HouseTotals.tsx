import type { Figures } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'

interface Props {
  figures: Figures
}

export const HouseTotals = ({ figures }: Props) => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, monthId } = useHouse()
  const [showsAll, setShowsAll] = useState(false)
  const isFixed = books.months[monthId]?.pricingMode === 'fixed'
  const isShort = figures.mealSurplus < 0

  const money = (amount: Hundredths | null, isBad = (amount ?? 0) < 0) => (
    <Text strong tone={isBad ? 'owes' : 'text'}>
      {format.money(amount)}
    </Text>
  )

  return (
    <Section title={t('balances.house', { month: format.month(monthId) })}>
      <Card>
        <Row
          title={t('balances.cash')}
          subtitle={t('balances.cashHint')}
          right={money(figures.cashInHand)}
        />
        <Row
          title={t(isShort ? 'balances.shortfall' : 'balances.surplus')}
          subtitle={t(
            isShort ? 'balances.shortfallHint' : 'balances.surplusHint',
          )}
          right={money(Math.abs(figures.mealSurplus), isShort)}
        />
        <Row
          title={t('balances.rate')}
          subtitle={t(
            isFixed ? 'balances.rateFixed' : 'balances.rateCalculated',
          )}
          right={money(figures.mealRate)}
        />
        <Row
          title={t('balances.breakEven')}
          subtitle={t('balances.breakEvenHint')}
          right={money(figures.breakEvenRate)}
        />
        {showsAll && (
          <Row
            title={t('balances.meals')}
            subtitle={t('balances.mealsHint')}
            right={<Text strong>{format.count(figures.totalMeals)}</Text>}
          />
        )}
        {showsAll && (
          <Row
            title={t('balances.deposits')}
            subtitle={t('balances.depositsHint')}
            right={money(figures.totals.deposits)}
          />
        )}
        {showsAll && (
          <Row
            title={t('balances.bazar')}
            subtitle={t('balances.bazarHint')}
            right={money(figures.totals.bazar)}
          />
        )}
        {showsAll && (
          <Row
            title={t('balances.houseBalance')}
            subtitle={t('balances.houseBalanceHint')}
            right={money(figures.houseBalance)}
          />
        )}
        <Button
          kind="plain"
          label={t(showsAll ? 'balances.fewerTotals' : 'balances.allTotals')}
          onPress={() => setShowsAll(!showsAll)}
        />{' '}
      </Card>
    </Section>
  )
}
