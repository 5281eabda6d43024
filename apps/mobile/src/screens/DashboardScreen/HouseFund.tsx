import type { Figures } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useCashHint } from '../BalancesScreen/useCashHint'
import { useSurplusWords } from '../BalancesScreen/useSurplusWords'

interface HouseFundProps {
  figures: Figures
  isFixed: boolean
  onPress(): void
}

export const HouseFund = ({
  figures,
  isFixed,
  onPress,
}: HouseFundProps): ReactElement => {
  const { t } = useTranslation()
  const { money } = useFormat()
  const cashHint = useCashHint(figures)
  const surplus = useSurplusWords(figures, isFixed)
  const row = (
    title: string,
    subtitle: string,
    amount: Hundredths | null,
    isAlarming = false,
  ): ReactElement => (
    <Row
      title={title}
      subtitle={subtitle}
      right={
        <Text strong tone={isAlarming ? 'owes' : 'text'}>
          {money(amount)}
        </Text>
      }
      onPress={onPress}
    />
  )
  const { cashInHand, mealSurplus, breakEvenRate } = figures
  return (
    <Section title={t('dashboard.houseFund')}>
      <Card>
        {row(t('balances.cash'), cashHint, cashInHand, cashInHand < 0)}
        {row(
          surplus.title,
          surplus.hint,
          Math.abs(mealSurplus),
          surplus.isAlarming,
        )}
        {isFixed &&
          row(
            t('balances.breakEven'),
            t('balances.breakEvenHint'),
            breakEvenRate,
          )}
      </Card>
    </Section>
  )
}
