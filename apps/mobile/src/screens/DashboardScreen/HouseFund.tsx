import type { Figures } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '../../components/Section'
import { Stat } from '../../components/Stat'
import { useFormat } from '../../hooks/useFormat'
import { useStyles } from './styles'

interface HouseFundProps {
  figures: Figures
  onPress(): void
}

export const HouseFund = ({
  figures,
  onPress,
}: HouseFundProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { money } = useFormat()
  const isShort = figures.mealSurplus < 0
  return (
    <Section
      title={t('dashboard.houseFund')}
      footer={t('dashboard.breakEvenNote')}
    >
      <View style={styles.row}>
        <Stat
          label={t('dashboard.cashInHand')}
          value={money(figures.cashInHand)}
          onPress={onPress}
        />
        <Stat
          label={t(isShort ? 'dashboard.shortfall' : 'dashboard.surplus')}
          value={money(Math.abs(figures.mealSurplus))}
          tone={isShort ? 'owes' : 'text'}
          hint={`${t('dashboard.breakEven')} ${money(figures.breakEvenRate)}`}
          onPress={onPress}
        />
      </View>
    </Section>
  )
}
