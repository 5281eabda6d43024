import type { MemberFigures } from '@mess/shared/ledger/figures'
import type { Hundredths } from '@mess/shared/ledger/money'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { pressedStyle } from '../../theme/metrics'
import { useStyles } from './styles'

interface MyBalanceProps {
  title: string
  mine: MemberFigures
  /** The rate of meals still to come; null in a closed month. */
  rate: Hundredths | null
  onPress(): void
}

export const MyBalance = ({
  title,
  mine,
  rate,
  onPress,
}: MyBalanceProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { money, count } = useFormat()
  const standing = mine.balance < 0 ? 'owes' : 'credit'
  const tone = mine.balance ? standing : 'text'
  const covered = rate ? Math.floor(mine.balance / rate) : 0
  const otherCosts = mine.utilityShare + mine.specialShare
  return (
    <Pressable
      role="button"
      testID="my-balance"
      onPress={onPress}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <Card padded style={styles.balance}>
        <View style={styles.balanceTitle}>
          <Text variant="heading" tone="muted">
            {title}
          </Text>
          <Icon name="chevron-right" size={18} tone="muted" />
        </View>
        <View style={styles.balanceLine}>
          <Text variant="hero" tone={tone}>
            {money(Math.abs(mine.balance))}
          </Text>
          <Text strong tone={tone}>
            {t(mine.balance ? `common.${standing}` : 'common.square')}
          </Text>
        </View>
        <Text variant="caption" tone="muted">
          {t(
            otherCosts > 0 ? 'dashboard.workingWithCosts' : 'dashboard.working',
            {
              count: mine.meals,
              deposits: money(mine.deposits),
              cost: money(mine.mealCost),
              meals: count(mine.meals),
              other: money(otherCosts),
            },
          )}
        </Text>
        {covered > 0 && (
          <Text variant="caption" tone="muted">
            {t('dashboard.covers', { count: covered })}
          </Text>
        )}
      </Card>
    </Pressable>
  )
}
