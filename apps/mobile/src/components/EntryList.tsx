import {
  byDateIn,
  groupBy,
  liveEntries,
  type Books,
  type ById,
} from '@mess/shared/ledger/books'
import { lookalikeIds } from '@mess/shared/ledger/lookalikes'
import { sumBy, type Hundredths } from '@mess/shared/ledger/money'
import {
  amountOf,
  subjectOf,
  type MoneyEntry,
  type MoneyTable,
} from '@mess/shared/ledger/moneyEntries'
import {
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native'
import useLatestCallback from 'use-latest-callback'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { usePendingIds } from '../hooks/usePendingIds'
import { useListStyles } from '../theme/useListStyles'
import { EmptyState } from './EmptyState'
import { EntryRow } from './EntryRow'
import { Fab } from './Fab'
import type { IconName } from './Icon'
import { Stat } from './Stat'
import { Text } from './Text'
import { WaitingEntries } from './WaitingEntries'

export const ENTRY_ORDERS = [
  'newest',
  'byDay',
  'largest',
  'oldest',
  'smallest',
] as const
export type EntryOrder = (typeof ENTRY_ORDERS)[number]

const inOrder = (order: EntryOrder, members: Books['members']) => {
  const byDate = byDateIn(members, order === 'oldest' ? 1 : -1)
  const bySize = Number(order === 'smallest') - Number(order === 'largest')
  return (a: MoneyEntry, b: MoneyEntry): number =>
    bySize * (amountOf(a) - amountOf(b)) || byDate(a, b)
}

interface Props<Item> {
  table: MoneyTable
  entries: ById<Item>
  total: { label: string; amount: Hundredths; hint?: string }
  describe: (entry: Item) => {
    /** Where the list shows other than the entry's own amount. */
    amount?: Hundredths
    icon?: IconName
    details: (string | false | null)[]
  }
  empty: ComponentProps<typeof EmptyState>
  addLabel: string
  order?: EntryOrder
  /** Shown over the total. */
  header?: ReactNode
  /** Shown under the total. */
  controls?: ReactNode
  /** Called without an entry to add one. */
  onOpen: (entry?: Item) => void
}

/** A tab's body: the month's total, its entries, and the add button. */
export const EntryList = <Item extends MoneyEntry>({
  table,
  entries,
  total,
  describe,
  empty,
  addLabel,
  order = 'newest',
  header,
  controls,
  onOpen,
}: Props<Item>): ReactElement => {
  const { t } = useTranslation()
  const listStyles = useListStyles()
  const format = useFormat()
  const { books, names, isClosed } = useHouse()
  const pending = usePendingIds()
  const rows = useMemo(
    () => liveEntries(entries).sort(inOrder(order, books.members)),
    [entries, order, books.members],
  )
  const days = useMemo(() => groupBy(rows, (row) => row.date), [rows])
  const lookalikes = useMemo(() => lookalikeIds(rows), [rows])
  const handleOpen = useLatestCallback((id: string) => onOpen(entries[id]))

  const renderItem: ListRenderItem<Item> = ({ item }) => {
    const { amount = amountOf(item), icon, details } = describe(item)
    const group = order === 'byDay' ? (days.get(item.date) ?? []) : rows
    const first = item === group[0]
    return (
      <>
        {order === 'byDay' && first && (
          <Text
            variant="heading"
            role="heading"
            style={styles.day}
          >{`${format.day(item.date)} · ${format.money(sumBy(group, amountOf))}`}</Text>
        )}
        <EntryRow
          id={item.id}
          name={subjectOf(item, names)}
          icon={icon}
          date={item.date}
          amount={amount}
          detail={details.filter(Boolean).join(' · ')}
          pending={pending.has(item.id)}
          lookalike={lookalikes.has(item.id)}
          first={first}
          last={item === group.at(-1)}
          onOpen={handleOpen}
        />
      </>
    )
  }

  return (
    <View style={listStyles.style}>
      <FlatList
        {...listStyles}
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <WaitingEntries table={table} />
            <View style={styles.total}>
              <Stat
                label={total.label}
                value={format.money(total.amount)}
                hint={total.hint}
              />
            </View>
            {controls}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            {...empty}
            {...(isClosed && {
              title: t('money.entry.noneTitle'),
              text: t('errors.month_closed'),
            })}
          />
        }
      />
      {!isClosed && <Fab label={addLabel} onPress={() => onOpen()} />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: 12, marginBottom: 12 },
  total: { flexDirection: 'row' },
  day: { paddingHorizontal: 4, paddingTop: 12, paddingBottom: 6 },
})
