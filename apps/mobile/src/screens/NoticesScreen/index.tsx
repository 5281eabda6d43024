import { isManager } from '@mess/shared/commands/access'
import {
  pastNotices,
  pinnedNotice,
  readersOf,
  unreadNotice,
  type Reader,
} from '@mess/shared/commands/notices'
import type { Notice } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet, View } from 'react-native'
import { Segments } from '../../components/Segments'
import { EmptyState } from '../../components/EmptyState'
import { Fab } from '../../components/Fab'
import { NotificationHint } from '../../components/NotificationHint'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { MARGIN } from '../../theme/metrics'
import { useListStyles } from '../../theme/useListStyles'
import { NoticeCard } from './NoticeCard'
import { NoticeSheet } from './NoticeSheet'
import { ReaderRow } from './ReaderRow'
import { useMarkRead } from './useMarkRead'

const LISTS = ['readList', 'past'] as const

interface Group {
  key: string
  title: string
  data: (Reader | Notice)[]
}

export const NoticesScreen = (): ReactElement => {
  const { t } = useTranslation()
  const listStyles = useListStyles()
  const { books, house, me } = useHouse()
  const [list, setList] = useState<(typeof LISTS)[number]>('readList')
  const [isWriting, setIsWriting] = useState(false)
  useMarkRead(unreadNotice(books, me.id)?.id)

  const canPin = isManager(house, me)
  const pinned = pinnedNotice(books)
  const past = pastNotices(books)
  const readers = pinned ? readersOf(books, pinned.id) : []
  const people = (key: 'readers' | 'nonReaders', data: Reader[]): Group => ({
    key,
    title: t(`notices.${key}`, { number: data.length }),
    data,
  })
  const groups: Group[] =
    pinned && (list === 'readList' || !past.length)
      ? [
          people(
            'readers',
            readers.filter(({ readAt }) => readAt),
          ),
          people(
            'nonReaders',
            readers.filter(({ readAt }) => !readAt),
          ),
        ]
      : [{ key: 'past', title: t('notices.past'), data: past }]

  const header = (
    <>
      {pinned ? (
        <Section title={t('notices.pinned')}>
          <NoticeCard notice={pinned} />
        </Section>
      ) : (
        <EmptyState
          icon="message-square"
          title={t('notices.emptyTitle')}
          text={t(
            canPin ? 'notices.emptyForManager' : 'notices.emptyForMember',
          )}
        />
      )}
      <NotificationHint />
      {pinned && past.length > 0 && (
        <Segments
          label={t('notices.show')}
          choices={LISTS}
          wordFor={(name) => t(`notices.${name}`)}
          value={list}
          onChange={setList}
        />
      )}
    </>
  )

  return (
    <>
      <SectionList
        {...listStyles}
        sections={groups.filter(({ data }) => data.length)}
        keyExtractor={(item) => ('member' in item ? item.member.id : item.id)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        renderSectionHeader={({ section }) => (
          <Text variant="heading" role="heading" style={styles.heading}>
            {section.title}
          </Text>
        )}
        renderItem={({ item, index, section }) =>
          'member' in item ? (
            <ReaderRow
              reader={item}
              position={{
                first: index === 0,
                last: index === section.data.length - 1,
              }}
            />
          ) : (
            <View style={styles.notice}>
              <NoticeCard notice={item} />
            </View>
          )
        }
      />
      {canPin && (
        <Fab label={t('notices.add')} onPress={() => setIsWriting(true)} />
      )}
      {isWriting && <NoticeSheet onClose={() => setIsWriting(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: MARGIN, paddingBottom: 8, paddingHorizontal: 4 },
  notice: { paddingBottom: 8 },
})
