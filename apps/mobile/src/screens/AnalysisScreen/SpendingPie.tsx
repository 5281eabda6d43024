import { spendingOf } from '@mess/shared/ledger/analysis'
import type { Totals } from '@mess/shared/ledger/figures'
import { sumBy } from '@mess/shared/ledger/money'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { PieChart } from 'react-native-svg-charts'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useChartColors } from '../../theme/useChartColors'

const SIZE = 200

interface Props {
  totals: Totals
}

export const SpendingPie = ({ totals }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const palette = useChartColors()
  const spending = spendingOf(totals)
  const total = format.money(sumBy(spending, ({ amount }) => amount))

  if (!spending.length)
    return (
      <Card padded>
        <Text tone="muted">{t('analysis.noSpending')}</Text>
      </Card>
    )

  return (
    <Card padded>
      <View
        accessible
        role="img"
        aria-label={t('analysis.spentLabel', { amount: total })}
        style={styles.pie}
      >
        <PieChart
          style={StyleSheet.absoluteFill}
          innerRadius="68%"
          padAngle={0.02}
          sort={() => 0}
          data={spending.map(({ category, amount }) => ({
            key: category,
            value: amount,
            svg: { fill: palette[category] },
          }))}
        />
        <Text strong maxFontSizeMultiplier={1.2}>
          {total}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {t('analysis.spent')}
        </Text>
      </View>
      {spending.map(({ category, ...part }) => {
        const words = {
          category: t(`analysis.categories.${category}`),
          amount: format.money(part.amount),
          percent: format.count(part.percent),
        }
        return (
          <View
            key={category}
            accessible
            role="img"
            aria-label={t('analysis.sliceLabel', words)}
            style={styles.entry}
          >
            <View
              style={[styles.swatch, { backgroundColor: palette[category] }]}
            />
            <View style={styles.name}>
              <Text>{words.category}</Text>
              <Text variant="caption">{t('analysis.percent', words)}</Text>
            </View>
            <Text strong>{words.amount}</Text>
          </View>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  pie: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  name: { flex: 1 },
})
