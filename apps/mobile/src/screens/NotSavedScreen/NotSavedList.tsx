import { groupRefused } from '@mess/shared/refused/groups'
import type { OutboxEntry } from '@mess/shared/sync/outbox'
import { useEffect, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Section } from '../../components/Section'
import { DOUBLE_TAP_MS } from '../../theme/metrics'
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
  // When a card goes the next slides under the finger, and must not take a second tap.
  const [steadyCount, setSteadyCount] = useState(groups.length)
  useEffect(() => {
    const timer = setTimeout(() => setSteadyCount(groups.length), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [groups.length])

  return (
    <Section title={t('sync.heading')}>
      <View
        style={[styles.list, groups.length < steadyCount && styles.shifting]}
      >
        {groups.slice(0, shown).map((group) => (
          <RefusedCard key={group.causes[0].id} group={group} />
        ))}
      </View>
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

const styles = StyleSheet.create({
  list: { gap: 8 },
  shifting: { pointerEvents: 'none' },
})
