import { countedMembers, mostMealsFirst } from '@mess/shared/ledger/analysis'
import { figuresOf, type MemberFigures } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, type ListRenderItem } from 'react-native'
import { Card } from '../../components/Card'
import { OtherMonthBanner } from '../../components/OtherMonthBanner'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { UnbilledMonth } from '../../components/UnbilledMonth'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'
import { useListStyles } from '../../theme/useListStyles'
import { PremiumGate } from '../PremiumScreen/PremiumGate'
import { MemberBar } from './MemberBar'
import { SpendingPie } from './SpendingPie'
import { Trend } from './Trend'

export const AnalysisScreen = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const listStyles = useListStyles()
  const navigation = useHouseNavigation()
  const { books, me, names, monthId } = useHouse()
  const figures = figuresOf(books, monthId)
  if (!figures) return <UnbilledMonth />

  const rows = figures.totalMeals
    ? mostMealsFirst(countedMembers(books, figures))
    : []

  const renderBar: ListRenderItem<MemberFigures> = ({ item, index }) => {
    const { memberId, meals } = item
    const name = names[memberId] ?? ''
    return (
      <MemberBar
        name={memberId === me.id ? t('common.you', { name }) : name}
        meals={meals}
        most={rows[0]?.meals ?? meals}
        isFirst={index === 0}
        isLast={index === rows.length - 1}
        onPress={() => navigation.navigate('MemberStats', { memberId })}
      />
    )
  }

  return (
    <FlatList
      {...listStyles}
      data={rows}
      keyExtractor={(row) => row.memberId}
      renderItem={renderBar}
      ListHeaderComponent={
        <>
          <OtherMonthBanner />
          <Section
            title={t('analysis.spending', { month: format.month(monthId) })}
          >
            <SpendingPie totals={figures.totals} />
          </Section>
          <Section title={t('analysis.trend')}>
            <PremiumGate
              title={t('analysis.trendLockedTitle')}
              text={t('analysis.trendLockedText')}
            >
              <Trend />
            </PremiumGate>
          </Section>
          <Section title={t('analysis.mealsPerMember')}>
            {!rows.length && (
              <Card padded>
                <Text tone="muted">{t('analysis.noMeals')}</Text>
              </Card>
            )}
          </Section>
        </>
      }
    />
  )
}
