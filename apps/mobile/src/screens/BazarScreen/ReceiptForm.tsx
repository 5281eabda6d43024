import type { Receipt } from '@mess/shared/ledger/rows'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { Chips } from '../../components/Chips'
import { DayChooser } from '../../components/DayChooser'
import { EntrySheet } from '../../components/EntrySheet'
import { MemberChooser } from '../../components/MemberChooser'
import { Section } from '../../components/Section'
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

export const ReceiptForm = ({ receipt, onClose }: Props) => {
  const { t } = useTranslation()
  const format = useFormat()
  const { house, me, entryDay } = useHouse()
  const { form, monthId, actions } = useEntryForm({
    table: 'bazar',
    entry: receipt,
    values: startingValues(receipt, me.id, entryDay),
    toFields: (values) => receiptFields(values, house.currency),
    done: t('bazar.done', { returnObjects: true }),
    onClose,
  })
  const { control } = form
  const { itemsPrice, mismatched, handleTotalTyped } = useItemsTotal(form)
  const sources = SOURCES.map((value) => ({
    value,
    label: t(`bazar.source.${value}`),
  }))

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
      <Controller
        control={control}
        name="shopperId"
        render={({ field }) => (
          <MemberChooser
            label={t('bazar.shopper')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DayChooser
            monthId={monthId}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="paidFrom"
        render={({ field }) => (
          <Section
            title={t('bazar.paidFrom')}
            footer={
              field.value === 'pocket' ? t('bazar.pocketHint') : undefined
            }
          >
            <Chips
              label={t('bazar.paidFrom')}
              options={sources}
              value={field.value}
              onChange={field.onChange}
            />
          </Section>
        )}
      />
      <ItemsEditor form={form} />
    </EntrySheet>
  )
}
