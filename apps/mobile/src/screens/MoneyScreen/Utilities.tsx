import { ledgerOf } from '@mess/shared/ledger/books'
import type { Utility } from '@mess/shared/ledger/rows'
import { totalsOf } from '@mess/shared/ledger/totals'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EntryList } from '../../components/EntryList'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { Sharers } from './Sharers'
import { UtilitySheet } from './UtilitySheet'

interface Props {
  header: ReactNode
}

export const Utilities = ({ header }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, monthId } = useHouse()
  const [open, setOpen] = useState<{ utility?: Utility } | null>(null)
  return (
    <>
      <EntryList
        table="utilities"
        header={header}
        entries={ledgerOf(books, monthId).utilities}
        total={{
          label: t('costs.utilities.total', { month: format.month(monthId) }),
          amount: totalsOf(books, monthId).utilities,
        }}
        controls={<Sharers />}
        describe={() => ({ icon: 'zap', details: [] })}
        empty={{
          icon: 'zap',
          title: t('costs.utilities.emptyTitle'),
          text: t('costs.utilities.emptyText'),
        }}
        addLabel={t('costs.utilities.add')}
        onOpen={(utility) => setOpen({ utility })}
      />
      {open && (
        <UtilitySheet utility={open.utility} onClose={() => setOpen(null)} />
      )}
    </>
  )
}
