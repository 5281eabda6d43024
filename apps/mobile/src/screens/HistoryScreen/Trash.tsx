import { may, receiptNeed } from '@mess/shared/commands/access'
import { byDate, ledgerOf } from '@mess/shared/ledger/books'
import {
  amountOf,
  MONEY_TABLES,
  moneyIn,
  subjectOf,
  type MoneyEntry,
  type MoneyTable,
} from '@mess/shared/ledger/moneyEntries'
import { liveMonthIds } from '@mess/shared/ledger/months'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { Row } from '../../components/Row'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'

interface Trashed {
  table: MoneyTable
  entry: MoneyEntry
}

const NOUNS = {
  bazar: 'bazar.receipt',
  deposits: 'money.deposit',
  utilities: 'costs.utilities.one',
  specialMeals: 'costs.special.one',
} as const

export const Trash = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { make, report } = useMake()
  const { books, house, me, names } = useHouse()
  const month = format.month(house.currentMonthId)
  // Entries of a month that waits can be deleted too.
  const entries = liveMonthIds(Object.values(books.months))
    .flatMap((monthId) =>
      MONEY_TABLES.flatMap((table) =>
        Object.values(moneyIn(ledgerOf(books, monthId), table))
          .filter((entry) => entry.deleted)
          .map((entry): Trashed => ({ table, entry })),
      ),
    )
    .sort((a, b) => byDate(b.entry, a.entry))

  const mayRestore = ({ entry }: Trashed): boolean =>
    may(house, me, 'shopperId' in entry ? receiptNeed(me, entry) : 'manager')
  const restore = async ({ table, entry }: Trashed): Promise<void> => {
    const input = { monthId: entry.monthId, id: entry.id }
    const done = t('history.trash.restored', {
      name: subjectOf(entry, names),
      amount: format.money(amountOf(entry)),
    })
    report(await make([{ name: `${table}.restore`, input }], done))
  }
  const row = (trashed: Trashed): ReactElement => {
    const { table, entry } = trashed
    const kind =
      'kind' in entry && entry.kind !== 'cash'
        ? t(`money.kinds.${entry.kind}`)
        : t(NOUNS[table])
    return (
      <Row
        key={`${table} ${entry.id}`}
        title={`${kind} · ${format.money(amountOf(entry))}`}
        subtitle={`${subjectOf(entry, names)} · ${format.day(entry.date)}`}
        right={
          mayRestore(trashed) && (
            <Button
              kind="plain"
              label={t('history.trash.restore')}
              onPress={() => restore(trashed)}
            />
          )
        }
      />
    )
  }

  return (
    <Screen>
      {entries.length ? (
        <Section
          title={t('history.trash.title', { month })}
          footer={
            entries.every(mayRestore) ? undefined : t('history.trash.locked')
          }
        >
          <Card>{entries.map(row)}</Card>
        </Section>
      ) : (
        <EmptyState
          icon="trash-2"
          title={t('history.trash.emptyTitle')}
          text={t('history.trash.emptyText', { month })}
        />
      )}
    </Screen>
  )
}
