import { todayIn } from '@mess/shared/ledger/months'
import { inJoiningOrder } from '@mess/shared/ledger/roster'
import type { Member } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Section } from '../../components/Section'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { actionsFor } from './actionsFor'
import { useBalanceWords } from './useBalanceWords'

interface Props {
  onOpen: (member: Member) => void
}

export const FormerMembers = ({ onOpen }: Props): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me, names } = useHouse()
  const balanceWords = useBalanceWords()

  const rows = inJoiningOrder(books.members).flatMap((member) => {
    const { id, departure, leftAt } = member
    if (!leftAt || (departure !== 'left' && departure !== 'removed')) return []
    const name = names[id] ?? member.displayName
    const day = format.day(todayIn(house, leftAt))
    const opens = actionsFor(books, me, member).length > 0
    return (
      <Row
        key={id}
        title={name}
        subtitle={[
          t(`housemates.former.${departure}`, { day }),
          balanceWords(id),
        ]
          .filter(Boolean)
          .join('\n')}
        left={<Avatar name={name} />}
        chevron={opens}
        onPress={opens ? () => onOpen(member) : undefined}
      />
    )
  })

  if (rows.length === 0) return null
  return (
    <Section title={t('housemates.former.title')}>
      <Card>{rows}</Card>
    </Section>
  )
}
