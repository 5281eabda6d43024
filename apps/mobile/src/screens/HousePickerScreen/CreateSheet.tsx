import { createHouse } from '@mess/shared/api/houses'
import * as field from '@mess/shared/commands/fields'
import { parseAmount } from '@mess/shared/input/amount'
import { dayInZone, monthOf, shiftMonth } from '@mess/shared/ledger/dates'
import {
  PRICING_MODES,
  SLOTS,
  type PricingMode,
} from '@mess/shared/ledger/rows'
import { getCalendars } from 'expo-localization'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/ChoiceField'
import { CurrencyField } from '../../components/CurrencyField'
import { FormField } from '../../components/FormField'
import { FormSheet } from '../../components/FormSheet'
import { PickerField } from '../../components/PickerField'
import { Section } from '../../components/Section'
import { Toggle } from '../../components/Toggle'
import { useFormat } from '../../hooks/useFormat'
import { problemIn, useProblemText } from '../../hooks/useProblemText'
import { newId } from '../../platform/ids'
import { connection, openHouse } from '../../store/connection'
import { PatternRow } from '../TodaySheet/PatternRow'

const MONTHS_OFFERED = 12

interface CreateSheetProps {
  onClose(): void
}

export const CreateSheet = ({ onClose }: CreateSheetProps): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const problemText = useProblemText()
  const [{ key, timeZone, thisMonth }] = useState(() => {
    const zone = getCalendars()[0]?.timeZone ?? 'UTC'
    return {
      key: newId(),
      timeZone: zone,
      thisMonth: monthOf(dayInZone(connection().engine.now(), zone)),
    }
  })
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    defaultValues: {
      name: '',
      rate: '',
      currency: '৳',
      pricingMode: 'fixed' as PricingMode,
      firstMonth: thisMonth,
      noManager: false,
      usual: { breakfast: 0, lunch: 1, dinner: 1 },
      selfPlanning: false,
    },
  })
  const [currency, pricingMode, firstMonth, noManager, usual, selfPlanning] =
    useWatch({
      control,
      name: [
        'currency',
        'pricingMode',
        'firstMonth',
        'noManager',
        'usual',
        'selfPlanning',
      ],
    })
  const months = Array.from({ length: MONTHS_OFFERED }, (_, back) =>
    shiftMonth(thisMonth, -back),
  )

  const submit = handleSubmit(async ({ rate, ...house }) => {
    const fixedRate =
      pricingMode === 'fixed' ? parseAmount(rate, { currency }).value : null
    try {
      const { id } = await createHouse(connection().client, key, {
        ...house,
        fixedRate,
        timeZone,
      })
      await openHouse(id)
    } catch (error) {
      setError('root', { message: problemText(problemIn(error)) })
    }
  })

  return (
    <FormSheet
      title={t('houses.create')}
      submitLabel={t('houses.confirmCreate')}
      dirty={formState.isDirty}
      failure={formState.errors.root?.message}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        rule={field.name}
        label={t('houses.name')}
        autoFocus
      />
      <ChoiceField
        label={t('houses.pricing')}
        hint={pricingMode === 'fixed' ? undefined : t('houses.calculatedHint')}
        choices={PRICING_MODES}
        wordFor={(mode) => t(`houses.${mode}`)}
        value={pricingMode}
        onChange={(value) => setValue('pricingMode', value)}
      />
      {pricingMode === 'fixed' && (
        <FormField
          control={control}
          name="rate"
          rule={(text) => parseAmount(text, { currency }).error}
          label={t('houses.rate')}
          inputMode="decimal"
        />
      )}
      <CurrencyField
        value={currency}
        onChange={(value) => setValue('currency', value)}
      />
      <PickerField
        label={t('houses.firstMonth')}
        options={months.map((value) => ({
          value,
          label: format.month(value),
        }))}
        value={firstMonth}
        onChange={(value) => setValue('firstMonth', value)}
      />

      <Section title={t('houses.usual')}>
        <Card>
          {SLOTS.map((slot) => (
            <PatternRow
              key={slot}
              slot={slot}
              name={t('houses.everyone')}
              pattern={usual}
              onChange={(value) => setValue('usual', value)}
            />
          ))}
        </Card>
      </Section>
      <Card>
        <Toggle
          label={t('houses.selfPlanning')}
          hint={t('houses.selfPlanningHint')}
          value={selfPlanning}
          onChange={(value) => setValue('selfPlanning', value)}
        />
        <Toggle
          label={t('houses.noManager')}
          hint={t('houses.noManagerHint')}
          value={noManager}
          onChange={(value) => setValue('noManager', value)}
        />
      </Card>
    </FormSheet>
  )
}
