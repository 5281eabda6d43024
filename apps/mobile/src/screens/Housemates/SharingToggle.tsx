import { openFigures } from '@mess/shared/ledger/figures'
import type { Member } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { Toggle } from '../../components/Toggle'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { ProblemNote } from './ProblemNote'
import { useAttempt } from './useAttempt'

interface Props {
  member: Member
}

export const SharingToggle = ({ member }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, names } = useHouse()
  const { attempt, problem } = useAttempt()
  const figures = openFigures(books).members.find(
    ({ memberId }) => memberId === member.id,
  )
  return (
    <>
      <Card>
        <Toggle
          label={t('housemates.shares.label')}
          hint={t('housemates.shares.hint', {
            month: format.month(house.currentMonthId),
            amount: format.money(figures?.utilityShare ?? 0),
          })}
          value={member.sharesUtilities}
          onChange={(sharesUtilities) =>
            void attempt(
              {
                name: 'members.edit',
                input: { id: member.id, sharesUtilities },
              },
              t(
                sharesUtilities
                  ? 'housemates.shares.on'
                  : 'housemates.shares.off',
                { name: names[member.id] },
              ),
            )
          }
        />
      </Card>
      <ProblemNote problem={problem} />
    </>
  )
}
