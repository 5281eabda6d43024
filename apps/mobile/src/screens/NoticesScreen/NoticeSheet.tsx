import { filledNote } from '@mess/shared/commands/fields'
import { pinnedNotice } from '@mess/shared/commands/notices'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '../../components/FormField'
import { FormSheet } from '../../components/FormSheet'
import { useHouse } from '../../hooks/useHouse'
import { newId } from '../../platform/ids'
import { useSave } from '../HouseBooks/useSave'

interface NoticeSheetProps {
  onClose: () => void
}

export const NoticeSheet = ({ onClose }: NoticeSheetProps): ReactElement => {
  const { t } = useTranslation()
  const { books } = useHouse()
  const [id] = useState(newId)
  const { failure, save } = useSave(t('notices.pinnedDone'), onClose)
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: '' },
  })
  const submit = handleSubmit(({ text }) =>
    save({ name: 'notices.post', input: { id, text } }),
  )
  return (
    <FormSheet
      title={t('notices.add')}
      submitLabel={t('notices.pin')}
      dirty={formState.isDirty}
      failure={failure}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="text"
        rule={filledNote}
        label={t('notices.text')}
        hint={t(
          pinnedNotice(books) ? 'notices.replacesHint' : 'notices.textHint',
        )}
        multiline
        autoFocus
      />
    </FormSheet>
  )
}
