import { figuresOf, type MemberFigures } from '@mess/shared/ledger/figures'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native'
import { Card } from '../../components/Card'
import { OtherMonthBanner } from '../../components/OtherMonthBanner'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useHouse } from '../../hooks/useHouse'
import { useListStyles } from '../../theme/useListStyles'
import { MonthExports } from '../StatementScreen/MonthExports'
import { BalanceRow } from './BalanceRow'
import { rowsToShow } from './helpers'
import { HouseTotals } from './HouseTotals'

export const BalancesScreen = (): ReactElement => {
  const { t } = useTranslation()
  const listStyles = useListStyles()
  const { books, me, names, monthId } = useHouse()
  const [debtorsFirst, setDebtorsFirst] = useState(false)
  const figures = figuresOf(books, monthId)
  const rows = useMemo(() => {
    const shown = figures ? rowsToShow(books, figures, me.id) : []
    return debtorsFirst ? shown.sort((a, b) => a.balance - b.balance) : shown
  }, [figures, books, me.id, debtorsFirst])

  const renderRow: ListRenderItem<MemberFigures> = ({ item }) => (
    <BalanceRow
      {...item}
      name={names[item.memberId] ?? ''}
      isOwn={item.memberId === me.id}
      isFormer={!books.members[item.memberId]?.active}
      showsUtilities={!!figures?.totals.utilities}
      showsSpecials={!!figures?.totals.specialMeals}
    />
  )

  if (!figures)
    return (
      <Screen>
        <OtherMonthBanner />
      </Screen>
    )

  return (
    <FlatList
      ListFooterComponent={
        <>
          <Text variant="caption" style={styles.note}>
            {t('balances.membersHint')}
          </Text>
          <MonthExports />
        </>
      }
      ListFooterComponentStyle={styles.footer}
      {...listStyles}
      data={rows}
      keyExtractor={(row) => row.memberId}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <OtherMonthBanner />
          <HouseTotals figures={figures} />
          <Section title={t('balances.members')}>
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

const styles = StyleSheet.create({
  footer: { marginTop: 8, gap: 16 },
  note: { paddingHorizontal: 4 },
})
