import type { MemberFigures } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouseNavigation } from '../../navigation/routes'
import { standingOf } from '../BalancesScreen/helpers'

const SHARES = ['utilityShare', 'specialShare'] as const

interface Props {
  totals: MemberFigures
}

export const MemberTotals = ({ totals }: Props): ReactElement => {
  const { t } = useTranslation()
  const { money, count } = useFormat()
  const navigation = useHouseNavigation()
  const { memberId, meals, balance } = totals
  const { word, tone } = standingOf(balance)
  const amounts = [
    'mealCost',
    ...SHARES.filter((share) => totals[share]),
    'deposits',
  ] as const
  return (
    <Card>
      <Row
        title={t('analysis.meals')}
        right={<Text strong>{count(meals)}</Text>}
      />
      {amounts.map((key) => (
        <Row
          key={key}
          title={t(`analysis.${key}`)}
          right={<Text strong>{money(totals[key])}</Text>}
        />
      ))}
      <Row
        title={t('analysis.balance')}
        subtitle={t(`common.${word}`)}
        right={
          <Text strong tone={tone}>
            {money(balance)}
          </Text>
        }
        chevron
        onPress={() => navigation.navigate('Statement', { memberId })}
      />
    </Card>
  )
}
