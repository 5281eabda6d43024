import * as field from '@mess/shared/commands/fields'
import { suggestItems } from '@mess/shared/ledger/receipts'
import { useController, useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AmountField } from '../../components/AmountField'
import { Button } from '../../components/Button'
import { Chips } from '../../components/Chips'
import { FormField } from '../../components/FormField'
import { Section } from '../../components/Section'
import { useHouse } from '../../hooks/useHouse'
import { itemsOf, type ReceiptValues } from './helpers'
import { ItemRows } from './ItemRows'

interface Props {
  form: UseFormReturn<ReceiptValues>
}

const ADD_ROW = ['itemName', 'itemPrice'] as const

export const ItemsEditor = ({ form }: Props) => {
  const { t } = useTranslation()
  const { books, house } = useHouse()
  const { currency } = house
  const { control } = form
  const { value: items, onChange: setItems } = useController({
    control,
    name: 'items',
  }).field

  const typed = useWatch({ control, name: 'itemName' })
  const suggestions = suggestItems(books, typed, items)
  const handleSuggestion = (name: string) => {
    form.setValue('itemName', name, { shouldDirty: true })
    form.setFocus('itemPrice')
  }

  const checkName = (name: string) =>
    (name + form.getValues('itemPrice')).trim()
      ? field.name.safeParse(name).error?.issues[0]?.message
      : undefined
  const handleAdd = async () => {
    if (!(await form.trigger(ADD_ROW, { shouldFocus: true }))) return
    setItems(itemsOf(form.getValues(), currency))
    for (const name of ADD_ROW) form.setValue(name, '', { shouldDirty: true })
    form.setFocus('itemName')
  }
  const handleRemove = (index: number) =>
    setItems(items.filter((_, at) => at !== index))
  const clearErrors = () => form.clearErrors(ADD_ROW)

  return (
    <Section title={t('bazar.optionalItems')}>
      {items.length > 0 && <ItemRows items={items} onRemove={handleRemove} />}
      {suggestions.length > 0 && (
        <Chips
          scroll
          label={t('bazar.suggestions')}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={typed}
          onChange={handleSuggestion}
        />
      )}
      <View style={styles.addRow}>
        <View style={styles.name}>
          <FormField
            control={control}
            name="itemName"
            label={t('bazar.itemName')}
            placeholder={t('bazar.itemExample')}
            rule={checkName}
            returnKeyType="next"
            submitBehavior="submit"
            onChange={clearErrors}
            onSubmitEditing={() => form.setFocus('itemPrice')}
          />
        </View>
        <View style={styles.price}>
          <AmountField
            optional
            control={control}
            name="itemPrice"
            label={t('bazar.itemPrice')}
            submitBehavior="submit"
            onChange={clearErrors}
            onSubmitEditing={() => void handleAdd()}
          />
        </View>
      </View>
      <Button
        kind="plain"
        icon="plus"
        label={t('bazar.addItem')}
        onPress={handleAdd}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  addRow: { flexDirection: 'row', gap: 8 },
  name: { flex: 3 },
  price: { flex: 2 },
})
