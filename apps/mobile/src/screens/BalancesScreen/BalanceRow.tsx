import type { MemberFigures } from '@mess/shared/ledger/figures'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { standingOf } from './helpers'

/** Figures are spread into props, so only a row whose numbers changed redraws. */
interface Props extends MemberFigures {
  name: string
  isOwn: boolean
  isFormer: boolean
}

export const BalanceRow = memo(function BalanceRow({
  name,
  isOwn,
  isFormer,
  ...row
}: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const { word, tone } = standingOf(row.balance)

  const part = (label: string, value: string) => (
    <View style={styles.part}>
      <Text variant="caption">{label}</Text>
      <Text>{value}</Text>
    </View>
  )

  return (
    <View accessible testID={`balance-${name}`} style={styles.row}>
      <Card padded>
        <View style={styles.top}>
          <Avatar name={name} />
          <View style={styles.name}>
            <Text strong>{isOwn ? t('common.you', { name }) : name}</Text>
            {isFormer && <Text variant="caption">{t('balances.former')}</Text>}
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
          {row.utilityShare !== 0 &&
            part(t('balances.utilityShare'), format.money(row.utilityShare))}
          {row.specialShare !== 0 &&
            part(t('balances.specialShare'), format.money(row.specialShare))}
        </View>
      </Card>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { marginTop: 8 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1, minWidth: 0 },
  balance: { alignItems: 'flex-end' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  part: { minWidth: '33.3%', paddingEnd: 8 },
})
