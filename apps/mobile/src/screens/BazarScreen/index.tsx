import { ledgerOf, liveEntries } from '@mess/shared/ledger/books'
import type { MonthId } from '@mess/shared/ledger/dates'
import { sumBy } from '@mess/shared/ledger/money'
import {
  filterReceipts,
  type ReceiptFilter,
} from '@mess/shared/ledger/receipts'
import { totalsOf } from '@mess/shared/ledger/totals'
import type { Receipt } from '@mess/shared/ledger/rows'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import {
  ENTRY_ORDERS,
  EntryList,
  type EntryOrder,
} from '../../components/EntryList'
import { Icon } from '../../components/Icon'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/Row'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useHouseNavigation } from '../../navigation/routes'
import { MARGIN } from '../../theme/metrics'
import { FilterPanel } from './FilterPanel'
import { ReceiptSheet } from './ReceiptSheet'

export const BazarScreen = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useHouseNavigation()
  const { books, monthId } = useHouse()
  const [open, setOpen] = useState<{ receipt?: Receipt } | null>(null)
  const { bazar, pocketBazar } = totalsOf(books, monthId)

  const [order, setOrder] = useState<EntryOrder>('newest')
  const [chosen, setChosen] = useState<
    (ReceiptFilter & { monthId: MonthId }) | null
  >(null)
  const filter = chosen?.monthId === monthId ? chosen : null
  const all = ledgerOf(books, monthId).bazar
  const shown = useMemo(
    () => (filter ? filterReceipts(all, filter) : all),
    [all, filter],
  )
  const shopperIds = [
    ...new Set(liveEntries(all).map((receipt) => receipt.shopperId)),
  ]

  const controls = (shopperIds.length > 0 || filter) && (
    <>
      <View style={styles.controls}>
        <View style={styles.orders}>
          <Chips
            scroll
            label={t('bazar.order')}
            options={ENTRY_ORDERS.map((value) => ({
              value,
              label: t(`bazar.orders.${value}`),
            }))}
            value={order}
            onChange={setOrder}
          />
        </View>
        <IconButton
          icon={filter ? 'x' : 'filter'}
          label={t(filter ? 'bazar.filter.clear' : 'bazar.filter.open')}
          onPress={() => setChosen(filter ? null : { monthId })}
        />
      </View>
      {filter && (
        <FilterPanel
          shopperIds={shopperIds}
          filter={filter}
          onChange={(next) => setChosen({ ...next, monthId })}
        />
      )}
    </>
  )

  const describe = ({ paidFrom, items }: Receipt) => ({
    details: [
      paidFrom === 'pocket' && t('bazar.source.pocket'),
      items.map(({ name }) => name).join(', '),
    ],
  })

  return (
    <>
      <EntryList
        table="bazar"
        entries={shown}
        order={order}
        header={
          <Card>
            <Row
              title={t('plan.open')}
              left={<Icon name="clipboard" size={20} tone="accentText" />}
              chevron
              onPress={() => navigation.navigate('BazarPlan')}
            />
          </Card>
        }
        controls={controls}
        total={
          filter
            ? {
                label: t('bazar.filter.total'),
                amount: sumBy(liveEntries(shown), (receipt) => receipt.amount),
              }
            : {
                label: t('bazar.spentIn', { month: format.month(monthId) }),
                amount: bazar,
                hint: pocketBazar
                  ? t('bazar.fromPockets', {
                      amount: format.money(pocketBazar),
                    })
                  : undefined,
              }
        }
        describe={describe}
        empty={{
          icon: 'shopping-bag',
          title: t(filter ? 'bazar.filter.noneTitle' : 'bazar.emptyTitle'),
          text: t(filter ? 'bazar.filter.noneText' : 'bazar.emptyText'),
        }}
        addLabel={t('bazar.add')}
        onOpen={(receipt) => setOpen({ receipt })}
      />
      {open && (
        <ReceiptSheet receipt={open.receipt} onClose={() => setOpen(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // The chips run out to the screen's edge on one side only.
  orders: { flex: 1, marginStart: -MARGIN, paddingHorizontal: MARGIN },
})
