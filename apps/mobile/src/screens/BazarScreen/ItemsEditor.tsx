import { suggestItems } from '@mess/shared/ledger/receipts'
import { useState, type ReactElement } from 'react'
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Chips } from '../../components/Chips'
import { Section } from '../../components/Section'
import { useHouse } from '../../hooks/useHouse'
import { itemOf, type ReceiptValues } from './helpers'
import { ItemFields } from './ItemFields'
import { ItemRow } from './ItemRow'

interface Props {
  form: UseFormReturn<ReceiptValues>
}

const DRAFT = ['draft.name', 'draft.price'] as const

export const ItemsEditor = ({ form }: Props): ReactElement => {
  const { t } = useTranslation()
  const { books, house } = useHouse()
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'items' })
  const [items, typed] = useWatch({ control, name: ['items', 'draft.name'] })
  const [editedId, setEditedId] = useState<string | null>(null)
  const suggestions = suggestItems(books, typed, items)

  const handleSuggestion = (name: string): void => {
    form.setValue('draft.name', name, { shouldDirty: true })
    form.setFocus('draft.price')
  }
  const handleAdd = async (): Promise<void> => {
    if (!(await form.trigger(DRAFT, { shouldFocus: true }))) return
    const draft = { ...form.getValues('draft') }
    if (draft.name.trim()) append(draft, { shouldFocus: false })
    for (const name of DRAFT) form.setValue(name, '', { shouldDirty: true })
    form.setFocus('draft.name')
  }
  /** Only fields on show are checked, so an item stays open until it is right. */
  const edit = async (id: string | null): Promise<void> => {
    if (await form.trigger('items', { shouldFocus: true })) setEditedId(id)
  }

  return (
    <Section title={t('bazar.optionalItems')}>
      {fields.length > 0 && (
        <Card>
          {fields.map((item, index) =>
            item.id === editedId ? (
              <Card key={item.id} padded>
                <ItemFields
                  form={form}
                  at={`items.${index}`}
                  onDone={() => void edit(null)}
                />
                <Button
                  kind="secondary"
                  label={t('bazar.itemDone')}
                  onPress={() => edit(null)}
                />
              </Card>
            ) : (
              <ItemRow
                key={item.id}
                item={itemOf(items[index] ?? item, house.currency)}
                onEdit={() => void edit(item.id)}
                onRemove={() => remove(index)}
              />
            ),
          )}
        </Card>
      )}
      {suggestions.length > 0 && (
        <Chips
          scroll
          label={t('bazar.suggestions')}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={typed}
          onChange={handleSuggestion}
        />
      )}
      <ItemFields form={form} at="draft" onDone={() => void handleAdd()} />
      <Button
        kind="plain"
        icon="plus"
        label={t('bazar.addItem')}
        onPress={handleAdd}
      />
    </Section>
  )
}
