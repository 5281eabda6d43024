import type { Figures } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '../../components/Section'
import { Stat } from '../../components/Stat'
import { useFormat } from '../../hooks/useFormat'
import { useSurplusWords } from '../BalancesScreen/useSurplusWords'
import { useStyles } from './styles'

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
  const styles = useStyles()
  const { money } = useFormat()
  const surplus = useSurplusWords(figures, isFixed)
  return (
    <Section
      title={t('dashboard.houseFund')}
      footer={isFixed ? t('dashboard.breakEvenNote') : undefined}
    >
      <View style={styles.row}>
        <Stat
          label={t('dashboard.cashInHand')}
          value={money(figures.cashInHand)}
          hint={t('balances.cashHint')}
          onPress={onPress}
        />
        <Stat
          label={surplus.title}
          value={money(Math.abs(figures.mealSurplus))}
          tone={surplus.isAlarming ? 'owes' : 'text'}
          hint={
            isFixed
              ? t('dashboard.breakEven', { rate: money(figures.breakEvenRate) })
              : surplus.hint
          }
          onPress={onPress}
        />
      </View>
    </Section>
  )
}
