import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { Confirmation } from './Confirmation'
import { counterpartsOf } from './counterpartsOf'
import { NameChips } from './NameChips'
import type { PanelProps } from './panel'

export const SamePersonPanel = ({
  member,
  name,
  onDone,
}: PanelProps): ReactElement => {
  const { t } = useTranslation()
  const { books, names } = useHouse()
  const [otherId, setOtherId] = useState<string | null>(null)
  const isName = member.userId === null
  const question = t(
    `housemates.samePerson.${isName ? 'pickAccount' : 'pickName'}`,
    { name },
  )
  const [nameId, joinerId] = isName
    ? [member.id, otherId]
    : [otherId, member.id]
  const pair = { name: names[nameId ?? ''], joiner: names[joinerId ?? ''] }

  return (
    <>
      <Text tone="muted">{question}</Text>
      <NameChips
        label={question}
        people={counterpartsOf(books, member)}
        value={otherId}
        onChange={setOtherId}
      />
      {nameId !== null && joinerId !== null && (
        <Confirmation
          key={otherId}
          call={{ name: 'members.takeOver', input: { nameId, joinerId } }}
          words={{
            explain: t('housemates.samePerson.explain', pair),
            confirm: t('housemates.samePerson.confirm'),
            done: t('housemates.samePerson.done', pair),
          }}
          onDone={onDone}
        />
      )}
    </>
  )
}
