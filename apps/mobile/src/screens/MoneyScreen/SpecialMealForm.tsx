import * as field from '@mess/shared/commands/fields'
import { amountText, parseAmount } from '@mess/shared/input/amount'
import type { Day } from '@mess/shared/ledger/dates'
import { startingDay } from '@mess/shared/ledger/entryDays'
import type { SpecialMeal } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { Card } from '../../components/Card'
import { EntryDayField } from '../../components/EntryDayField'
import { EntrySheet } from '../../components/EntrySheet'
import { FormField } from '../../components/FormField'
import { PeopleChooser } from '../../components/PeopleChooser'
import { Section } from '../../components/Section'
import { useEntryForm } from '../../hooks/useEntryForm'
import { useHouse } from '../../hooks/useHouse'
import { PortionRow } from './PortionRow'
import { usePortionRate } from './usePortionRate'

interface Props {
  meal?: SpecialMeal
  onClose: () => void
}

interface Values extends Pick<SpecialMeal, 'label' | 'date' | 'participants'> {
  cost: string
}

const startingValues = (meal: SpecialMeal | undefined, date: Day): Values => ({
  cost: meal ? amountText(meal.totalCost) : '',
  label: meal?.label ?? '',
  date: meal?.date ?? date,
  participants: meal?.participants ?? [],
})

export const SpecialMealForm = ({ meal, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const portionRate = usePortionRate()
  const { house, names, monthId, today } = useHouse()
  const costOf = (text: string) => parseAmount(text, house).value ?? 0
  const { form, actions } = useEntryForm({
    table: 'specialMeals',
    entry: meal,
    values: startingValues(meal, startingDay(house, monthId, today)),
    toFields: ({ cost, label, ...rest }) => [
      { ...rest, totalCost: costOf(cost), label: field.name.parse(label) },
    ],
    onClose,
  })
  const { control } = form
  const totalCost = costOf(useWatch({ control, name: 'cost' }))
  const {
    field: { value: participants, onChange: setParticipants },
    fieldState: { error },
  } = useController({
    control,
    name: 'participants',
    rules: { required: t('errors.participant_required') },
  })

  const eaten = new Map(participants.map((p) => [p.memberId, p.portions]))
  const share = (ids: string[], portionsOf = eaten): void =>
    setParticipants(
      ids.map((id) => ({ memberId: id, portions: portionsOf.get(id) ?? 1 })),
    )

  return (
    <EntrySheet
      title={t(`costs.special.${meal ? 'edit' : 'add'}`)}
      actions={actions}
      summary={
        totalCost && eaten.size
          ? portionRate({ totalCost, participants })
          : undefined
      }
      onClose={onClose}
    >
      <AmountField
        autoFocus
        control={control}
        name="cost"
        label={t('costs.special.cost')}
        hint={t('costs.special.notAReceipt')}
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormField
        control={control}
        name="label"
        rule={field.name}
        label={t('costs.special.label')}
        placeholder={t('costs.special.example')}
      />
      <EntryDayField control={control} entry={meal} />
      <PeopleChooser
        pick="several"
        label={t('costs.special.who')}
        value={[...eaten.keys()]}
        error={error?.message}
        onChange={share}
      />
      {eaten.size > 0 && (
        <Section title={t('costs.special.portionsTitle')}>
          <Card>
            {participants.map(({ memberId, portions }) => (
              <PortionRow
                key={memberId}
                name={names[memberId] ?? ''}
                portions={portions}
                onChange={(next) =>
                  share([...eaten.keys()], new Map(eaten).set(memberId, next))
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </EntrySheet>
  )
}
