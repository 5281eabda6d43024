import { isManager, may } from '@mess/shared/commands/access'
import { nameMatcher } from '@mess/shared/input/search'
import { activeMembers } from '@mess/shared/ledger/roster'
import type { Member } from '@mess/shared/ledger/rows'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native'
import { AboveKeyboard } from '../../components/AboveKeyboard'
import { Button } from '../../components/Button'
import { Fab } from '../../components/Fab'
import { SearchField } from '../../components/SearchField'
import { RequestAccess } from '../../components/RequestAccess'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'
import { usePendingIds } from '../../hooks/usePendingIds'
import { useListStyles } from '../../theme/useListStyles'
import { FormerMembers } from '../Housemates/FormerMembers'
import { PasteNamesSheet } from '../Housemates/PasteNamesSheet'
import { PendingRequests } from '../Housemates/PendingRequests'
import { AddPersonSheet } from './AddPersonSheet'
import { InviteCard } from './InviteCard'
import { MemberSheet } from './MemberSheet'
import { PersonRow } from './PersonRow'

const SEARCH_PAST = 12

export const PeopleScreen = (): ReactElement => {
  const { t } = useTranslation()
  const listStyles = useListStyles()
  const { books, house, me, names } = useHouse()
  const pendingIds = usePendingIds()
  const [isAdding, setAdding] = useState(false)
  const [isPasting, setPasting] = useState(false)
  const [openId, setOpenId] = useState<string | null>(null)
  const [query, setQuery] = useState('')

  const people = useMemo(
    () => [
      me,
      ...activeMembers(books.members).filter(({ id }) => id !== me.id),
    ],
    [books.members, me],
  )
  const isSought = nameMatcher(query)
  const found = people.filter(({ id }) => isSought(names[id]))
  const mayInvite = may(house, me, 'managePeople')
  const opened = openId ? books.members[openId] : undefined

  const renderRow: ListRenderItem<Member> = ({ item, index }) => {
    const hasPermissions = !isManager(house, item)
    return (
      <PersonRow
        member={item}
        name={names[item.id] ?? item.displayName}
        isOwn={item.id === me.id}
        isPending={pendingIds.has(item.id)}
        hasPermissions={hasPermissions}
        first={index === 0}
        last={index === found.length - 1}
        onOpen={mayInvite || item.id === me.id ? setOpenId : undefined}
      />
    )
  }

  return (
    <AboveKeyboard>
      <FlatList
        {...listStyles}
        data={found}
        keyboardShouldPersistTaps="handled"
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <PendingRequests />
            {mayInvite && <InviteCard house={house} />}
            {(people.length > SEARCH_PAST || query !== '') && (
              <SearchField
                foundNobody={found.length === 0}
                onSearch={setQuery}
              />
            )}
            <View style={styles.heading}>
              <Text variant="heading" role="heading">
                {t('people.count', { count: people.length })}
              </Text>
              {mayInvite && (
                <Button
                  kind="plain"
                  label={t('people.paste')}
                  onPress={() => setPasting(true)}
                />
              )}
            </View>
          </>
        }
        ListFooterComponent={
          mayInvite ? (
            <View style={styles.footer}>
              <Text variant="caption" style={styles.hint}>
                {t('people.tapHint')}
              </Text>

              <FormerMembers onOpen={({ id }) => setOpenId(id)} />
            </View>
          ) : (
            <View style={styles.footer}>
              <Text variant="caption" style={styles.hint}>
                {t('people.cannotInvite')}
              </Text>
              <RequestAccess permission="managePeople" />
            </View>
          )
        }
      />
      {mayInvite && (
        <Fab label={t('people.add')} onPress={() => setAdding(true)} />
      )}
      {isAdding && <AddPersonSheet onClose={() => setAdding(false)} />}
      {isPasting && <PasteNamesSheet onClose={() => setPasting(false)} />}
      {opened && (
        <MemberSheet
          member={opened}
          name={names[opened.id] ?? opened.displayName}
          onClose={() => setOpenId(null)}
        />
      )}
    </AboveKeyboard>
  )
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: 4,
  },
  footer: { gap: 16 },
  hint: { paddingHorizontal: 4, paddingTop: 8 },
})
