import { ledgerOf } from '@mess/shared/ledger/books'
import { creditOf } from '@mess/shared/ledger/figures'
import type { Deposit } from '@mess/shared/ledger/rows'
import { totalsOf } from '@mess/shared/ledger/totals'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EntryList } from '../../components/EntryList'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { DepositSheet } from './DepositSheet'

interface Props {
  header: ReactNode
}

export const Deposits = ({ header }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, monthId } = useHouse()
  const [open, setOpen] = useState<{ deposit?: Deposit } | null>(null)
  const { cash, refund } = totalsOf(books, monthId)

  const describe = (deposit: Deposit) => ({
    amount: creditOf(deposit),
    details: [
      deposit.kind !== 'cash' && t(`money.kinds.${deposit.kind}`),
      deposit.note,
    ],
  })

  return (
    <>
      <EntryList
        table="deposits"
        header={header}
        entries={ledgerOf(books, monthId).deposits}
        total={{
          label: t('money.depositedIn', { month: format.month(monthId) }),
          amount: cash,
          hint: refund
            ? t('money.refunded', { amount: format.money(refund) })
            : undefined,
        }}
        describe={describe}
        empty={{
          icon: 'credit-card',
          title: t('money.emptyTitle'),
          text: t('money.emptyText'),
        }}
        addLabel={t('money.add')}
        onOpen={(deposit) => setOpen({ deposit })}
      />
      {open && (
        <DepositSheet deposit={open.deposit} onClose={() => setOpen(null)} />
      )}
    </>
  )
}
