import type { AuditEvent } from '@mess/shared/api/protocol'
import { memo, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Text } from '../../components/Text'
import { describeEvent } from './describe'
import type { Wording } from './wording'

const FIRST_LINES = 4
/** A write that took longer than this to arrive shows both of its times. */
const DELAY_MS = 60_000

interface Props {
  event: AuditEvent
  wording: Wording
}

export const EventCard = memo(function EventCard({
  event,
  wording,
}: Props): ReactElement {
  const { t, clock } = wording
  const [isOpen, setOpen] = useState(false)
  const { sentence, details } = describeEvent(event, wording)
  const shown = isOpen ? details : details.slice(0, FIRST_LINES)
  const made = Date.parse(event.madeAt)
  const arrived = Date.parse(event.at)

  return (
    <Card padded style={styles.card}>
      <Text>{sentence}</Text>
      {shown.map((line, i) => (
        <Text key={i} variant="caption">
          {line}
        </Text>
      ))}
      <Text variant="caption">
        {Math.abs(arrived - made) < DELAY_MS
          ? clock(event.at)
          : t('history.times', {
              made: clock(event.madeAt),
              arrived: clock(event.at),
            })}
      </Text>
      {shown.length < details.length && (
        <Button
          kind="plain"
          label={t('history.showAll', { count: details.length - shown.length })}
          onPress={() => setOpen(true)}
        />
      )}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { marginTop: 8, gap: 2, paddingVertical: 12 },
})
