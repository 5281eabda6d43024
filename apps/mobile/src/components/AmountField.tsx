import { parseAmount } from '@mess/shared/input/amount'
import type { ComponentProps, ReactElement } from 'react'
import { useWatch, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../hooks/useFormat'
import { useHouse } from '../hooks/useHouse'
import { FormField } from './FormField'

interface Props<Values extends FieldValues> extends Omit<
  ComponentProps<typeof FormField<Values>>,
  'rule'
> {
  optional?: boolean
  allowNegative?: boolean
}

/** The form holds the text as typed; `parseAmount` turns it into an amount. */
export const AmountField = <Values extends FieldValues>({
  optional,
  allowNegative,
  hint,
  ...rest
}: Props<Values>): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { currency } = useHouse().house
  const typed: string =
    useWatch({ control: rest.control, name: rest.name }) ?? ''
  const parse = (text: string) => parseAmount(text, { currency, allowNegative })
  const check = (text: string) =>
    optional && !text.trim() ? undefined : parse(text).error
  const sum = typed.includes('+') ? parse(typed).value : undefined

  return (
    <FormField
      placeholder={format.money(0)}
      // The decimal pad has no minus sign.
      keyboardType={allowNegative ? 'numbers-and-punctuation' : 'decimal-pad'}
      // Nor has it a plus. An optional amount is one item's, in a narrow field.
      extraKey={
        !optional && typed.trim() && !typed.endsWith('+')
          ? { text: '+', icon: 'plus', label: t('money.entry.plus') }
          : undefined
      }
      autoComplete="off"
      autoCorrect={false}
      {...rest}
      rule={check}
      hint={
        sum === undefined
          ? hint
          : t('money.entry.sum', { amount: format.money(sum) })
      }
    />
  )
}
