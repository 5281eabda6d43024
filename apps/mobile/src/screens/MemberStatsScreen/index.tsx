import { ledgerOf } from '@mess/shared/ledger/books'
import { figuresOf } from '@mess/shared/ledger/figures'
import { totalsByDay } from '@mess/shared/ledger/meals'
import { useRoute, type RouteProp } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { MemberChooser } from '../../components/MemberChooser'
import { OtherMonthBanner } from '../../components/OtherMonthBanner'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { UnbilledMonth } from '../../components/UnbilledMonth'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import type { HouseRoutes } from '../../navigation/routes'
import { DayBars } from './DayBars'
import { MemberTotals } from './MemberTotals'

export const MemberStatsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { params } = useRoute<RouteProp<HouseRoutes, 'MemberStats'>>()
  const { books, me, names, monthId } = useHouse()
  const [chosenId, setChosenId] = useState(params?.memberId ?? me.id)

  // Whoever was chosen may not have lived here in the month on show.
  const members = figuresOf(books, monthId)?.members
  const totals =
    members?.find(({ memberId }) => memberId === chosenId) ?? members?.[0]
  if (!totals) return <UnbilledMonth />
  const cells = ledgerOf(books, monthId).meals[totals.memberId]

  return (
    <Screen>
      <OtherMonthBanner />
      <MemberChooser
        label={t('analysis.member')}
        value={totals.memberId}
        onChange={setChosenId}
      />
      <Section
        title={t('analysis.totals', {
          name: names[totals.memberId],
          month: format.month(monthId),
        })}
      >
        <MemberTotals totals={totals} />
      </Section>
      <Section title={t('analysis.days')}>
        <Card padded>
          {cells && totals.meals ? (
            <DayBars monthId={monthId} meals={totalsByDay(cells)} />
          ) : (
            <Text tone="muted">{t('analysis.noMeals')}</Text>
          )}
        </Card>
      </Section>
    </Screen>
  )
}
