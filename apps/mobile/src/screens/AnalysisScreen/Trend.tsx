import { trendOf } from '@mess/shared/ledger/analysis'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { TrendLine } from './TrendLine'

export const Trend = (): ReactElement => {
  const { t } = useTranslation()
  const points = trendOf(useHouse().books.months)
  if (!points.length)
    return (
      <Card padded>
        <Text tone="muted">{t('analysis.noTrend')}</Text>
      </Card>
    )
  return (
    <>
      <TrendLine points={points} />
      {points.some(({ isFixed }) => isFixed) && (
        <Text variant="caption" style={styles.hint}>
          {t('analysis.trendHint')}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 4 } })
