import { groupRefused } from '@mess/shared/refused/groups'
import type { OutboxEntry } from '@mess/shared/sync/outbox'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Section } from '../../components/Section'
import { RefusedCard } from './RefusedCard'

interface Props {
  entries: readonly OutboxEntry[]
}

const PAGE = 20

/** Needs no open house, so it also serves one that the user has lost. */
export const NotSavedList = ({ entries }: Props): ReactElement => {
  const { t } = useTranslation()
  const groups = useMemo(() => groupRefused(entries), [entries])
  const [shown, setShown] = useState(PAGE)
  return (
    <Section title={t('sync.heading')}>
      {groups.slice(0, shown).map((group) => (
        <RefusedCard key={group.causes[0].id} group={group} />
      ))}
      {groups.length > shown && (
        <Button
          kind="plain"
          label={t('sync.showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  )
}
