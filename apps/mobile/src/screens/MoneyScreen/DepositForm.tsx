import { note } from '@mess/shared/commands/fields'
import type { Hundredths } from '@mess/shared/ledger/money'
import { activeMembers } from '@mess/shared/ledger/roster'
import type { Deposit } from '@mess/shared/ledger/rows'
import { Controller, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { Chips } from '../../components/Chips'
import { DayChooser } from '../../components/DayChooser'
import { EntrySheet } from '../../components/EntrySheet'
import { MemberChooser } from '../../components/MemberChooser'
import { FormField } from '../../components/FormField'
import { Section } from '../../components/Section'
import { useEntryForm } from '../../hooks/useEntryForm'
import { useHouse } from '../../hooks/useHouse'
import { depositFields, startingValues } from './helpers'

const KINDS = ['cash', 'refund', 'adjustment'] as const

const checkReason = (text: string) =>
  text.trim() ? note.safeParse(text).error?.issues[0]?.message : 'note_required'

interface Props {
  deposit?: Deposit
  memberId?: string
  amount?: Hundredths
  onClose: () => void
}

export const DepositForm = ({ deposit, memberId, amount, onClose }: Props) => {
  const { t } = useTranslation()
  const { books, house, me, entryDay } = useHouse()
  // The manager mostly records other people's money, so nobody is assumed.
  const isAlone = activeMembers(books.members).length === 1
  const { form, monthId, actions } = useEntryForm({
    table: 'deposits',
    entry: deposit,
    values: startingValues(
      deposit,
      memberId ?? (isAlone ? me.id : ''),
      entryDay,
      amount,
    ),
    toFields: (values) => depositFields(values, house.currency),
    done: t('money.done', { returnObjects: true }),
    onClose,
  })
  const { control } = form
  const { value: kind, onChange: setKind } = useController({
    control,
    name: 'kind',
  }).field
  const isAdjustment = kind === 'adjustment'
  const kinds = KINDS.map((value) => ({
    value,
    label: t(`money.kinds.${value}`),
  }))

  const handleKind = (next: Deposit['kind']) => {
    setKind(next)
    // The kind decides what these two accept.
    form.clearErrors(['amount', 'note'])
  }
  const handleSubmit = () => void actions.save()

  return (
    <EntrySheet
      title={t(deposit ? 'money.edit' : 'money.add')}
      actions={actions}
      onClose={onClose}
    >
      <AmountField
        autoFocus
        control={control}
        name="amount"
        label={t('money.amount')}
        allowNegative={isAdjustment}
        onSubmitEditing={handleSubmit}
      />
      <Controller
        control={control}
        name="memberId"
        rules={{ required: t('money.chooseMember') }}
        render={({ field, fieldState }) => (
          <MemberChooser
            error={fieldState.error?.message}
            label={t('money.member')}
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
      <Section
        title={t('money.kind')}
        footer={
          kind === 'carryForward' ? undefined : t(`money.kindHints.${kind}`)
        }
      >
        <Chips
          label={t('money.kind')}
          options={kinds}
          value={kind}
          onChange={handleKind}
        />
      </Section>
      <FormField
        control={control}
        name="note"
        label={t('money.note')}
        placeholder={t(
          isAdjustment ? 'money.noteRequired' : 'money.noteOptional',
        )}
        rule={isAdjustment ? checkReason : note}
        returnKeyType="done"
        onSubmitEditing={handleSubmit}
      />
    </EntrySheet>
  )
}
