import { amountText } from '@mess/shared/input/amount'
import type { MonthId } from '@mess/shared/ledger/dates'
import { openFigures } from '@mess/shared/ledger/figures'
import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AmountField } from '../../components/AmountField'
import { Button } from '../../components/Button'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import type { SwitchValues } from './useMonthSwitch'

interface Props {
  form: UseFormReturn<SwitchValues>
  monthId: MonthId
}

export const NewRate = ({ form, monthId }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { books, house } = useHouse()
  const { mealRate, breakEvenRate } = openFigures(books)
  return (
    <>
      <AmountField
        control={form.control}
        name="rate"
        label={t('months.rate', { month: format.month(monthId) })}
        hint={t('months.rateHint', {
          month: format.month(house.currentMonthId),
          rate: format.money(mealRate),
        })}
      />
      {!!breakEvenRate && breakEvenRate !== mealRate && (
        <>
          <Button
            kind="secondary"
            label={t('months.useBreakEven', {
              rate: format.money(breakEvenRate),
            })}
            onPress={() =>
              form.setValue('rate', amountText(breakEvenRate), {
                shouldValidate: true,
              })
            }
          />
          <Text variant="caption">{t('months.breakEvenHint')}</Text>
        </>
      )}
    </>
  )
}
