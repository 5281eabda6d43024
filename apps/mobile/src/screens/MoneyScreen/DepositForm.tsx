import { note } from '@mess/shared/commands/fields'
import { parseAmount } from '@mess/shared/input/amount'
import { startingDay } from '@mess/shared/ledger/entryDays'
import type { Hundredths } from '@mess/shared/ledger/money'
import { activeMembers } from '@mess/shared/ledger/roster'
import type { Deposit } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { ChoiceField } from '../../components/ChoiceField'
import { EntryDayField } from '../../components/EntryDayField'
import { EntrySheet } from '../../components/EntrySheet'
import { FormField } from '../../components/FormField'
import { MemberField } from '../../components/MemberField'
import { useEntryForm } from '../../hooks/useEntryForm'
import { useFormat } from '../../hooks/useFormat'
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

export const DepositForm = ({
  deposit,
  memberId,
  amount,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house, me, monthId, today, entryDay } = useHouse()
  // The manager mostly records other people's money, so nobody is assumed.
  const isAlone = activeMembers(books.members).length === 1
  const { form, actions } = useEntryForm({
    table: 'deposits',
    entry: deposit,
    values: startingValues(
      deposit,
      memberId ?? (isAlone ? me.id : undefined),
      // Settling a statement belongs to that statement's month.
      amount ? entryDay : startingDay(house, monthId, today),
      amount,
    ),
    toFields: (values) => depositFields(values, house.currency),
    onClose,
  })
  const { control } = form
  const { value: kind, onChange: setKind } = useController({
    control,
    name: 'kind',
  }).field
  const isAdjustment = kind === 'adjustment'
  const [typed, memberIds] = useWatch({
    control,
    name: ['amount', 'memberIds'],
  })
  const each = parseAmount(typed, { ...house, allowNegative: true }).value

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
      summary={
        each && memberIds.length > 1
          ? t('money.each', {
              count: memberIds.length,
              amount: format.money(each),
              total: format.money(each * memberIds.length),
            })
          : undefined
      }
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
      <MemberField
        control={control}
        name="memberIds"
        pick={deposit ? 'one' : 'either'}
        label={t('money.member')}
        required={t('money.chooseMember')}
      />
      <EntryDayField control={control} entry={deposit} />
      <ChoiceField
        label={t('money.kind')}
        hint={
          kind === 'carryForward' ? undefined : t(`money.kindHints.${kind}`)
        }
        choices={KINDS}
        wordFor={(one) => t(`money.kinds.${one}`)}
        value={kind}
        onChange={handleKind}
      />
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
