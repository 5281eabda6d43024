import { figuresOf, type MemberFigures } from '@mess/shared/ledger/figures'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  FlatList,
  Pressable,
  StyleSheet,
  type ListRenderItem,
} from 'react-native'
import { Card } from '../../components/Card'
import { OtherMonthBanner } from '../../components/OtherMonthBanner'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Toggle } from '../../components/Toggle'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'
import { pressedStyle } from '../../theme/metrics'
import { useListStyles } from '../../theme/useListStyles'
import { MonthExports } from '../StatementScreen/MonthExports'
import { BalanceRow } from './BalanceRow'
import { rowsToShow } from './helpers'
import { HouseTotals } from './HouseTotals'

export const BalancesScreen = () => {
  const { t } = useTranslation()
  const listStyles = useListStyles()
  const navigation = useHouseNavigation()
  const { books, me, names, monthId } = useHouse()
  const [debtorsFirst, setDebtorsFirst] = useState(false)
  const figures = figuresOf(books, monthId)
  const rows = useMemo(() => {
    const shown = rowsToShow(figures?.members ?? [], books.members, me.id)
    return debtorsFirst ? shown.sort((a, b) => a.balance - b.balance) : shown
  }, [figures, books.members, me.id, debtorsFirst])

  const renderRow: ListRenderItem<MemberFigures> = ({ item }) => (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('Statement', { memberId: item.memberId })
      }
      style={({ pressed }) => pressed && pressedStyle}
    >
      <BalanceRow
        {...item}
        name={names[item.memberId] ?? ''}
        isOwn={item.memberId === me.id}
        isFormer={!books.members[item.memberId]?.active}
      />
    </Pressable>
  )

  if (!figures)
    return (
      <Screen>
        <OtherMonthBanner />
      </Screen>
    )

  return (
    <FlatList
      ListFooterComponent={<MonthExports />}
      ListFooterComponentStyle={styles.footer}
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
            <Card>
              <Toggle
                label={t('balances.debtorsFirst')}
                value={debtorsFirst}
                onChange={setDebtorsFirst}
              />
            </Card>
          </Section>
        </>
      }
    />
  )
}

const styles = StyleSheet.create({ footer: { marginTop: 16 } })
