import * as field from '@mess/shared/commands/fields'
import { useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { NameField } from '../../components/NameField'
import { Sheet } from '../../components/Sheet'
import { useMake } from '../../hooks/useMake'
import { useProblemText } from '../../hooks/useProblemText'
import { newId } from '../../platform/ids'

interface Props {
  onClose: () => void
}

export const AddPersonSheet = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { make } = useMake()
  const problemText = useProblemText()
  // Fixed while the sheet is open, so saving twice cannot add two people.
  const [id] = useState(newId)
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: '' },
  })
  const typed = useWatch({ control, name: 'name' })

  const handleSave = handleSubmit(async ({ name }) => {
    const displayName = field.name.parse(name)
    const problem = await make(
      [{ name: 'members.add', input: { id, displayName } }],
      t('people.added', { name: displayName }),
    )
    if (problem) setError('name', { message: problemText(problem) })
    else onClose()
  })

  return (
    <Sheet
      title={t('people.add')}
      onClose={onClose}
      dirty={typed.trim() !== ''}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <NameField
        control={control}
        label={t('people.name')}
        hint={t('people.nameHint')}
        onSubmit={handleSave}
      />
    </Sheet>
  )
}
