import * as field from '@mess/shared/commands/fields'
import { useEffect, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { NameField } from '../../components/NameField'
import type { PanelProps } from './panel'
import { ProblemNote } from './ProblemNote'
import { useAttempt } from './useAttempt'

export const RenamePanel = ({
  member,
  onDone,
  onDirty,
}: PanelProps): ReactElement => {
  const { t } = useTranslation()
  const { attempt, problem } = useAttempt(onDone)
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: member.displayName },
  })
  const { isDirty } = formState

  useEffect(() => {
    onDirty(isDirty)
    return () => onDirty(false)
  }, [isDirty, onDirty])

  const handleSave = handleSubmit(({ name }) => {
    const displayName = field.name.parse(name)
    if (displayName === member.displayName) return onDone()
    return attempt(
      { name: 'members.edit', input: { id: member.id, displayName } },
      t('housemates.rename.done', { name: displayName }),
    )
  })

  return (
    <>
      <NameField
        control={control}
        label={t('housemates.rename.label')}
        onSubmit={handleSave}
      />
      <ProblemNote problem={problem} />
      <Button label={t('common.save')} onPress={handleSave} />
    </>
  )
}
