import { amountText, parseAmount } from '@mess/shared/input/amount'
import { openFigures } from '@mess/shared/ledger/figures'
import { openMonthOf } from '@mess/shared/ledger/months'
import { PRICING_MODES } from '@mess/shared/ledger/rows'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { FormSheet } from '../../components/FormSheet'
import { RatePreview } from './RatePreview'
import { useSave } from './useSave'

export const RateSheet = ({
  onClose,
}: {
  onClose: () => void
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house } = useHouse()
  const month = openMonthOf(books)
  const figures = openFigures(books)
  const { monthId, failure, save } = useSave(
    t('months.books.rateDone'),
    onClose,
  )
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      mode: month.pricingMode,
      rate: month.fixedRate === null ? '' : amountText(month.fixedRate),
    },
  })
  const [pricingMode, rate] = useWatch({ control, name: ['mode', 'rate'] })
  const isFixed = pricingMode === 'fixed'
  const fixedRate = isFixed ? parseAmount(rate, house).value : month.fixedRate

  const submit = handleSubmit(() =>
    pricingMode === month.pricingMode && fixedRate === month.fixedRate
      ? onClose()
      : save({
          name: 'house.edit',
          input: { monthId, pricingMode, fixedRate },
        }),
  )

  return (
    <FormSheet
      title={t('months.books.rate')}
      dirty={formState.isDirty}
      failure={failure}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="muted">
        {t('months.books.rateHint', { month: format.month(monthId) })}
      </Text>
      <Chips
        label={t('houses.pricing')}
        options={PRICING_MODES.map((value) => ({
          value,
          label: t(`houses.${value}`),
        }))}
        value={pricingMode}
        onChange={(mode) => setValue('mode', mode, { shouldDirty: true })}
      />
      {isFixed ? (
        <AmountField control={control} name="rate" label={t('houses.rate')} />
      ) : (
        <Card>
          <Row
            title={t('costs.pricing.rate')}
            subtitle={t('costs.pricing.working', {
              bazar: format.money(figures.totals.bazar),
              meals: t('statement.meals', {
                count: figures.totalMeals,
                meals: format.count(figures.totalMeals),
              }),
            })}
            right={<Text strong>{format.money(figures.breakEvenRate)}</Text>}
          />
        </Card>
      )}
      <RatePreview pricingMode={pricingMode} fixedRate={fixedRate} />
    </FormSheet>
  )
}
