import { dependantsOf, type OutboxEntry } from '@mess/shared/sync/outbox'
import { StyleSheet, View } from 'react-native'
import { describeCall } from './describe'
import { RefusedCard } from './RefusedCard'
import { useWording } from './useWording'

interface Props {
  entries: readonly OutboxEntry[]
}

/** Needs no open house, so it also serves one that the user has lost. */
export const NotSavedList = ({ entries }: Props) => {
  const wording = useWording()
  return (
    <View style={styles.list}>
      {entries.map((entry) => (
        <RefusedCard
          key={entry.id}
          entry={entry}
          description={describeCall(wording, entry)}
          dependants={dependantsOf(entries, entry).length}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ list: { gap: 8 } })
