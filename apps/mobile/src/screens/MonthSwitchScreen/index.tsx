import { isManager } from '@mess/shared/commands/access'
import { switchChoices } from '@mess/shared/commands/monthSwitch'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { SwitchForm } from './SwitchForm'

export const MonthSwitchScreen = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me, today } = useHouse()
  const month = format.month(house.currentMonthId)
  const [first, ...later] = switchChoices(books, today)

  return (
    <Screen>
      {!isManager(house, me) ? (
        <EmptyState
          icon="lock"
          title={t('months.managerOnlyTitle')}
          text={t('months.managerOnlyText', { month })}
        />
      ) : first ? (
        <SwitchForm key={house.currentMonthId} choices={[first, ...later]} />
      ) : (
        <EmptyState
          icon="calendar"
          title={t('months.tooEarlyTitle', { month })}
          text={t('months.tooEarlyText', { month })}
        />
      )}
    </Screen>
  )
}
