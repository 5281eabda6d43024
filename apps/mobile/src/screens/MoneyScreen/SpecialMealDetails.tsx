import { specialShares } from '@mess/shared/ledger/figures'
import { rosterOf } from '@mess/shared/ledger/roster'
import type { SpecialMeal } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { usePortionRate } from './usePortionRate'

interface Props {
  meal: SpecialMeal
}

export const SpecialMealDetails = ({ meal }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const portionRate = usePortionRate()
  const { books, names } = useHouse()
  const shares = specialShares(meal, rosterOf(books, meal.monthId))
  return (
    <>
      <Text variant="hero">{format.money(meal.totalCost)}</Text>
      <Card>
        <Row title={t('costs.special.label')} right={meal.label} />
        <Row title={t('common.date')} right={format.day(meal.date)} />
      </Card>
      <Section title={t('costs.special.who')} footer={portionRate(meal)}>
        <Card>
          {meal.participants.map(({ memberId, portions }) => (
            <Row
              key={memberId}
              title={names[memberId] ?? ''}
              subtitle={t('costs.special.portions', {
                count: portions,
                portions: format.count(portions),
              })}
              right={format.money(shares.get(memberId) ?? null)}
            />
          ))}
        </Card>
      </Section>
    </>
  )
}
