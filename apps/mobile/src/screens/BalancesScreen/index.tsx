import { openFigures, type MemberFigures } from '@mess/shared/ledger/figures'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, type ListRenderItem } from 'react-native'
import { Section } from '../../components/Section'
import { useHouse } from '../../hooks/useHouse'
import { useListStyles } from '../../theme/useListStyles'
import { BalanceRow } from './BalanceRow'
import { rowsToShow } from './helpers'
import { HouseTotals } from './HouseTotals'

export const BalancesScreen = () => {
  const { t } = useTranslation()
  const listStyles = useListStyles()
  const { books, me, names } = useHouse()
  const figures = openFigures(books)
  const rows = useMemo(
    () => rowsToShow(figures.members, books.members, me.id),
    [figures.members, books.members, me.id],
  )

  const renderRow: ListRenderItem<MemberFigures> = ({ item }) => (
    <BalanceRow
      {...item}
      name={names[item.memberId] ?? ''}
      isOwn={item.memberId === me.id}
      isFormer={!books.members[item.memberId]?.active}
    />
  )

  return (
    <FlatList
      {...listStyles}
      data={rows}
      keyExtractor={(row) => row.memberId}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <HouseTotals figures={figures} />
          <Section
            title={t('balances.members')}
            footer={t('balances.membersHint')}
          >
            {null}
          </Section>
        </>
      }
    />
  )
}
