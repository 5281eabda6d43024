import type { MemberFigures } from '@mess/shared/ledger/figures'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouseNavigation } from '../../navigation/routes'
import { pressedStyle } from '../../theme/metrics'
import { standingOf } from './helpers'

/** Figures are spread into props, so only a row whose numbers changed redraws. */
interface Props extends MemberFigures {
  name: string
  isOwn: boolean
  isFormer: boolean
  /** Whether the month has such costs, so that every row has the same columns. */
  showsUtilities: boolean
  showsSpecials: boolean
}

export const BalanceRow = memo(function BalanceRow({
  name,
  isOwn,
  isFormer,
  showsUtilities,
  showsSpecials,
  memberId,
  ...row
}: Props): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useHouseNavigation()
  const { word, tone } = standingOf(row.balance)

  const part = (label: string, value: string) => (
    <View style={styles.part}>
      <Text variant="caption">{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  )

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        testID={`balance-${name}`}
        onPress={() => navigation.navigate('Statement', { memberId })}
        style={({ pressed }) => pressed && pressedStyle}
      >
        <Card padded style={styles.card}>
          <View style={styles.top}>
            <Avatar name={name} />
            <View style={styles.name}>
              <Text strong>{isOwn ? t('common.you', { name }) : name}</Text>
              {isFormer && (
                <Text variant="caption">{t('balances.former')}</Text>
              )}
            </View>
            <View style={styles.balance}>
              <Text variant="heading" tone={tone}>
                {t(`common.${word}`)}
              </Text>
              <Text variant="title" tone={tone}>
                {format.money(Math.abs(row.balance))}
              </Text>
            </View>
          </View>
          <View style={styles.parts}>
            {part(t('balances.deposits'), format.money(row.deposits))}
            {part(t('balances.meals'), format.count(row.meals))}
            {part(t('balances.mealCost'), format.money(row.mealCost))}
            {showsUtilities &&
              part(t('balances.utilityShare'), format.money(row.utilityShare))}
            {showsSpecials &&
              part(t('balances.specialShare'), format.money(row.specialShare))}
          </View>
        </Card>
      </Pressable>
      <View style={styles.chart}>
        <IconButton
          icon="bar-chart-2"
          label={t('balances.stats', { name })}
          onPress={() => navigation.navigate('MemberStats', { memberId })}
        />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { marginTop: 8 },
  card: { gap: 6, paddingVertical: 12 },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingEnd: 30,
    flexWrap: 'wrap',
  },
  chart: { position: 'absolute', top: 11, end: 4 },
  name: { flexGrow: 1, flexBasis: 80 },
  balance: { alignItems: 'flex-end', marginStart: 'auto' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  value: { fontSize: 14 },
  part: { minWidth: '33.3%', paddingEnd: 8 },
})
