import { parseInvitation, type Invitation } from '@mess/shared/input/invite'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '../../components/FormField'
import { FormSheet } from '../../components/FormSheet'
import { useJoin } from './useJoin'

interface JoinSheetProps {
  onClose(): void
}

export const JoinSheet = ({ onClose }: JoinSheetProps): ReactElement => {
  const { t } = useTranslation()
  const join = useJoin()
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { typed: '' },
  })
  const submit = handleSubmit(async ({ typed }) => {
    const message = await join(parseInvitation(typed) as Invitation)
    if (message) setError('typed', { message })
  })
  return (
    <FormSheet
      title={t('houses.join')}
      submitLabel={t('houses.confirmJoin')}
      dirty={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="typed"
        rule={(text) =>
          parseInvitation(text) ? undefined : 'invitation_required'
        }
        label={t('houses.invitation')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  )
}
