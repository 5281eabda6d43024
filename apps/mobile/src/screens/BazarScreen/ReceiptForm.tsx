import { startingDay } from '@mess/shared/ledger/entryDays'
import type { Receipt } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { ChoiceField } from '../../components/ChoiceField'
import { EntryDayField } from '../../components/EntryDayField'
import { EntrySheet } from '../../components/EntrySheet'
import { MemberField } from '../../components/MemberField'
import { useEntryForm } from '../../hooks/useEntryForm'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { receiptFields, startingValues } from './helpers'
import { ItemsEditor } from './ItemsEditor'
import { useItemsTotal } from './useItemsTotal'

const SOURCES = ['fund', 'pocket'] as const

interface Props {
  receipt?: Receipt
  onClose: () => void
}

export const ReceiptForm = ({ receipt, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, me, monthId, today } = useHouse()
  const { form, actions } = useEntryForm({
    table: 'bazar',
    entry: receipt,
    values: startingValues(receipt, me.id, startingDay(house, monthId, today)),
    toFields: (values) => receiptFields(values, house.currency),
    onClose,
  })
  const { control } = form
  const { itemsPrice, mismatched, handleTotalTyped } = useItemsTotal(form)
  const paidFrom = useController({ control, name: 'paidFrom' }).field

  return (
    <EntrySheet
      title={t(receipt ? 'bazar.edit' : 'bazar.add')}
      actions={actions}
      warning={
        mismatched
          ? t('bazar.mismatch', { amount: format.money(itemsPrice) })
          : undefined
      }
      onClose={onClose}
    >
      <AmountField
        autoFocus
        control={control}
        name="total"
        label={t('bazar.total')}
        onChange={handleTotalTyped}
        onSubmitEditing={() => void actions.save()}
      />
      <MemberField
        control={control}
        name="shopperIds"
        label={t('bazar.shopper')}
        required={t('money.chooseMember')}
      />
      <EntryDayField control={control} entry={receipt} />
      <ChoiceField
        label={t('bazar.paidFrom')}
        hint={paidFrom.value === 'pocket' ? t('bazar.pocketHint') : undefined}
        choices={SOURCES}
        wordFor={(source) => t(`bazar.source.${source}`)}
        value={paidFrom.value}
        onChange={paidFrom.onChange}
      />
      <ItemsEditor form={form} />
    </EntrySheet>
  )
}
