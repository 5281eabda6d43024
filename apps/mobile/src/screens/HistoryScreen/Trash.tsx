import { may, receiptNeed } from '@mess/shared/commands/access'
import { byDate, ledgerOf } from '@mess/shared/ledger/books'
import type { Deposit, Receipt } from '@mess/shared/ledger/rows'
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

type Trashed = Receipt | Deposit

const isReceipt = (entry: Trashed): entry is Receipt => 'shopperId' in entry

export const Trash = () => {
  const { t } = useTranslation()
  const format = useFormat()
  const { make, report } = useMake()
  const { books, house, me, names } = useHouse()
  const month = format.month(house.currentMonthId)
  const { bazar, deposits } = ledgerOf(books, house.currentMonthId)
  const entries = [...Object.values(bazar), ...Object.values(deposits)]
    .filter((entry) => entry.deleted)
    .sort((a, b) => byDate(b, a))

  const mayRestore = (entry: Trashed): boolean =>
    may(house, me, isReceipt(entry) ? receiptNeed(me, entry) : 'manager')
  const restore = async (entry: Trashed): Promise<void> => {
    const name = isReceipt(entry) ? 'bazar.restore' : 'deposits.restore'
    const input = { monthId: entry.monthId, id: entry.id }
    report(await make([{ name, input }], t('history.trash.restored')))
  }
  const row = (entry: Trashed) => {
    const [kind, memberId] = isReceipt(entry)
      ? [t('bazar.receipt'), entry.shopperId]
      : [
          entry.kind === 'cash'
            ? t('money.deposit')
            : t(`money.kinds.${entry.kind}`),
          entry.memberId,
        ]
    return (
      <Row
        key={entry.id}
        title={`${kind} · ${format.money(entry.amount)}`}
        subtitle={`${names[memberId] ?? ''} · ${format.day(entry.date)}`}
        right={
          mayRestore(entry) && (
            <Button
              kind="plain"
              label={t('history.trash.restore')}
              onPress={() => restore(entry)}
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
