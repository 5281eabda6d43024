import * as field from '@mess/shared/commands/fields'
import { useState, type ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { CurrencyField } from '../../components/CurrencyField'
import { FormField } from '../../components/FormField'
import { FormSheet } from '../../components/FormSheet'
import { useHouse } from '../../hooks/useHouse'
import { useSave } from './useSave'

interface Props {
  onClose: () => void
}

export const HouseSheet = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const [before] = useState(useHouse().house)
  const { failure, save } = useSave(t('costs.house.done'), onClose)
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: before.name, currency: before.currency },
  })
  const symbol = useController({ control, name: 'currency' }).field

  const submit = handleSubmit(({ name, currency }) => {
    const input = {
      name: name === before.name ? undefined : name,
      currency: currency === before.currency ? undefined : currency,
    }
    return input.name || input.currency
      ? save({ name: 'house.edit', input })
      : onClose()
  })

  return (
    <FormSheet
      title={t('costs.house.edit')}
      dirty={formState.isDirty}
      failure={failure}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        rule={field.name}
        label={t('houses.name')}
      />
      <CurrencyField
        hint={t('costs.house.currencyHint')}
        value={symbol.value}
        onChange={symbol.onChange}
      />
    </FormSheet>
  )
}
