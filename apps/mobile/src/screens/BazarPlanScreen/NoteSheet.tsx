import * as field from '@mess/shared/commands/fields'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { FormField } from '../../components/FormField'
import { FormSheet } from '../../components/FormSheet'
import { useHouse } from '../../hooks/useHouse'
import { useSave } from '../HouseBooks/useSave'

interface Props {
  onClose: () => void
}

export const NoteSheet = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { books, me, names } = useHouse()
  const { failure, save } = useSave(t('plan.note.done'), onClose)
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: books.notes.bazar?.text ?? '' },
  })
  const { isDirty, defaultValues } = formState
  const note = books.notes.bazar
  const isOvertaken =
    note && note.updatedBy !== me.id && note.text !== defaultValues?.text
  const submit = handleSubmit((input) =>
    isDirty ? save({ name: 'bazarNote.set', input }) : onClose(),
  )

  return (
    <FormSheet
      title={t('plan.note.title')}
      dirty={isDirty}
      failure={failure}
      onSubmit={submit}
      onClose={onClose}
    >
      {isOvertaken && (
        <Banner
          text={t('plan.note.overtaken', {
            name: names[note.updatedBy],
            text: note.text,
          })}
        />
      )}
      <FormField
        autoFocus
        multiline
        numberOfLines={6}
        control={control}
        name="text"
        rule={field.note}
        label={t('plan.note.label')}
        hint={t('plan.note.hint')}
      />
    </FormSheet>
  )
}
