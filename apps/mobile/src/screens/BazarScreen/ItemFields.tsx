import * as field from '@mess/shared/commands/fields'
import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AmountField } from '../../components/AmountField'
import { FormField } from '../../components/FormField'
import type { ReceiptValues } from './helpers'

interface Props {
  form: UseFormReturn<ReceiptValues>
  /** The add row, or an item that is being changed. */
  at: 'draft' | `items.${number}`
  onDone: () => void
}

export const ItemFields = ({ form, at, onDone }: Props): ReactElement => {
  const { t } = useTranslation()
  const isDraft = at === 'draft'
  const name = `${at}.name` as const
  const price = `${at}.price` as const

  const checkName = (text: string): string | undefined =>
    !isDraft || (text + form.getValues(price)).trim()
      ? field.name.safeParse(text).error?.issues[0]?.message
      : undefined
  const shared = {
    control: form.control,
    submitBehavior: 'submit',
    onChange: () => form.clearErrors([name, price]),
  } as const

  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <FormField
          {...shared}
          name={name}
          label={t(isDraft ? 'bazar.itemName' : 'bazar.changedName')}
          placeholder={t('bazar.itemExample')}
          rule={checkName}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus(price)}
        />
      </View>
      <View style={styles.price}>
        <AmountField
          {...shared}
          optional
          autoFocus={!isDraft}
          name={price}
          label={t(isDraft ? 'bazar.itemPrice' : 'bazar.changedPrice')}
          onSubmitEditing={onDone}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  name: { flex: 3 },
  price: { flex: 2 },
})
