import { isManager } from '@mess/shared/commands/access'
import type { Problem } from '@mess/shared/commands/refusal'
import type { Figures } from '@mess/shared/ledger/figures'
import { rosterOf, type Place } from '@mess/shared/ledger/roster'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Card } from '../../components/Card'
import { Row } from '../../components/Row'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { useProblemText } from '../../hooks/useProblemText'

interface Props {
  figures: Figures
  onClose: () => void
}

export const SharersSheet = ({ figures, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const { make } = useMake()
  const { books, house, me, names, monthId, isClosed } = useHouse()
  const [problem, setProblem] = useState<Problem | null>(null)
  const canSwitch = !isClosed && isManager(house, me)

  const person = ({ id, shares }: Place, index: number): ReactElement => {
    const name = names[id] ?? ''
    const hint = shares
      ? t('costs.sharing.pays', {
          amount: format.money(figures.members[index]?.utilityShare ?? 0),
        })
      : t('costs.sharing.paysNothing')
    const handleChange = async (sharesUtilities: boolean): Promise<void> =>
      setProblem(
        await make([{ name: 'members.edit', input: { id, sharesUtilities } }]),
      )
    return canSwitch ? (
      <Toggle
        key={id}
        label={name}
        hint={hint}
        value={shares}
        onChange={(value) => void handleChange(value)}
      />
    ) : (
      <Row key={id} title={name} subtitle={hint} />
    )
  }

  return (
    <Sheet
      title={t('costs.sharing.title')}
      footer={
        problem && <Banner icon="alert-circle" text={problemText(problem)} />
      }
      onClose={onClose}
    >
      <Text tone="muted">
        {t('costs.sharing.hint', { month: format.month(monthId) })}
      </Text>
      <Card>{rosterOf(books, monthId).map(person)}</Card>
    </Sheet>
  )
}
