import { ledgerOf } from '@mess/shared/ledger/books'
import { totalsOf } from '@mess/shared/ledger/totals'
import type { Receipt } from '@mess/shared/ledger/rows'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EntryList } from '../../components/EntryList'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { ReceiptSheet } from './ReceiptSheet'

export const BazarScreen = () => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, monthId } = useHouse()
  const [open, setOpen] = useState<{ receipt?: Receipt } | null>(null)
  const { bazar, pocketBazar } = totalsOf(books, monthId)

  const describe = ({ shopperId, amount, paidFrom, items }: Receipt) => ({
    memberId: shopperId,
    amount,
    details: [
      paidFrom === 'pocket' && t('bazar.source.pocket'),
      items.map(({ name }) => name).join(', '),
    ],
  })

  return (
    <>
      <EntryList
        entries={ledgerOf(books, monthId).bazar}
        total={{
          label: t('bazar.spentIn', { month: format.month(monthId) }),
          amount: bazar,
          hint: pocketBazar
            ? t('bazar.fromPockets', { amount: format.money(pocketBazar) })
            : undefined,
        }}
        describe={describe}
        empty={{
          icon: 'shopping-bag',
          title: t('bazar.emptyTitle'),
          text: t('bazar.emptyText'),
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
