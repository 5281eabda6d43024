import { ledgerOf } from '@mess/shared/ledger/books'
import type { SpecialMeal } from '@mess/shared/ledger/rows'
import { totalsOf } from '@mess/shared/ledger/totals'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EntryList } from '../../components/EntryList'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { SpecialMealSheet } from './SpecialMealSheet'
import { usePortionRate } from './usePortionRate'

interface Props {
  header: ReactNode
}

export const SpecialMeals = ({ header }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const portionRate = usePortionRate()
  const { books, monthId } = useHouse()
  const [open, setOpen] = useState<{ meal?: SpecialMeal } | null>(null)
  return (
    <>
      <EntryList
        table="specialMeals"
        header={header}
        entries={ledgerOf(books, monthId).specialMeals}
        total={{
          label: t('costs.special.total', { month: format.month(monthId) }),
          amount: totalsOf(books, monthId).specialMeals,
        }}
        describe={(meal) => ({ icon: 'star', details: [portionRate(meal)] })}
        empty={{
          icon: 'star',
          title: t('costs.special.emptyTitle'),
          text: t('costs.special.emptyText'),
        }}
        addLabel={t('costs.special.add')}
        onOpen={(meal) => setOpen({ meal })}
      />
      {open && (
        <SpecialMealSheet meal={open.meal} onClose={() => setOpen(null)} />
      )}
    </>
  )
}
