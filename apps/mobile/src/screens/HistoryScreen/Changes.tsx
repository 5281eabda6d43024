import { inJoiningOrder } from '@mess/shared/ledger/roster'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Chips } from '../../components/Chips'
import { EmptyState } from '../../components/EmptyState'
import { Section } from '../../components/Section'
import { Skeleton } from '../../components/Skeleton'
import { useHouse } from '../../hooks/useHouse'
import { useProblemText } from '../../hooks/useProblemText'
import { useListStyles } from '../../theme/useListStyles'
import { EventCard } from './EventCard'
import { useAudit } from './useAudit'
import { useWording } from './useWording'

const EVERYONE = ''

export const Changes = (): ReactElement | null => {
  const { t } = useTranslation()
  const problemText = useProblemText()
  const listStyles = useListStyles()
  const wording = useWording()
  const { books } = useHouse()
  const [author, setAuthor] = useState(EVERYONE)
  const { page, problem, refresh, loadOlder } = useAudit(author || undefined)

  // Someone who was only added by name cannot have made a change.
  const authors = inJoiningOrder(books.members)
    .filter(({ userId, mergedInto }) => userId && !mergedInto)
    .map(({ id }) => ({ value: id, label: wording.nameOf(id) }))
  const retry = { label: t('common.retry'), onPress: refresh }

  const placeholder = page ? (
    <EmptyState
      icon="clock"
      title={t('history.emptyTitle')}
      text={t('history.emptyText')}
    />
  ) : problem ? (
    <EmptyState
      icon="cloud-off"
      title={t('history.failedTitle')}
      text={problemText(problem)}
      action={retry}
    />
  ) : (
    <View style={styles.spaced}>
      <Skeleton label={t('common.loading')} />
    </View>
  )

  return (
    <FlatList
      {...listStyles}
      ListHeaderComponentStyle={styles.header}
      data={page?.events}
      keyExtractor={({ seq }) => String(seq)}
      renderItem={({ item }) => <EventCard event={item} wording={wording} />}
      ListHeaderComponent={
        <>
          <Section title={t('history.madeBy')}>
            <Chips
              scroll
              label={t('history.madeBy')}
              options={[
                { value: EVERYONE, label: t('history.everyone') },
                ...authors,
              ]}
              value={author}
              onChange={setAuthor}
            />
          </Section>
          {page && problem && (
            <Banner
              icon="cloud-off"
              text={problemText(problem)}
              action={retry}
            />
          )}
        </>
      }
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        page?.next ? (
          <View style={styles.spaced}>
            {problem && <Banner icon="cloud-off" text={problemText(problem)} />}
            <Button
              kind="secondary"
              label={t('history.older')}
              onPress={loadOlder}
            />
          </View>
        ) : null
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 4 },
  spaced: { marginTop: 8, gap: 8 },
})
