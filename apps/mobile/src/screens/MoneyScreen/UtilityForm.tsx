import * as field from '@mess/shared/commands/fields'
import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { Utility } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { EntryDayField } from '../../components/EntryDayField'
import { EntrySheet } from '../../components/EntrySheet'
import { FormField } from '../../components/FormField'
import { useEntryForm } from '../../hooks/useEntryForm'
import { useHouse } from '../../hooks/useHouse'

interface Props {
  utility?: Utility
  onClose: () => void
}

export const UtilityForm = ({ utility, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { house, entryDay } = useHouse()
  const { form, actions } = useEntryForm({
    table: 'utilities',
    entry: utility,
    values: {
      amount: utility ? amountText(utility.amount) : '',
      name: utility?.name ?? '',
      // A bill that comes after a month's end is mostly that month's.
      date: utility?.date ?? entryDay,
    },
    toFields: ({ amount, name, date }) => [
      {
        amount: parseAmount(amount, house).value ?? 0,
        name: field.name.parse(name),
        date,
      },
    ],
    onClose,
  })
  const { control } = form

  return (
    <EntrySheet
      title={t(`costs.utilities.${utility ? 'edit' : 'add'}`)}
      actions={actions}
      onClose={onClose}
    >
      <AmountField
        autoFocus
        control={control}
        name="amount"
        label={t('money.amount')}
        hint={t('costs.utilities.hint')}
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormField
        control={control}
        name="name"
        rule={field.name}
        label={t('costs.utilities.name')}
        placeholder={t('costs.utilities.example')}
        returnKeyType="done"
        onSubmitEditing={() => void actions.save()}
      />
      <EntryDayField control={control} entry={utility} />
    </EntrySheet>
  )
}
