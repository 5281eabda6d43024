import { originOf } from '@mess/shared/input/origin'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '../../components/FormField'
import { laterRule } from '../../later/laterRule'
import { canChooseServer } from '../../platform/server'
import type { Mode, Values } from './useSignIn'

interface FieldsProps {
  mode: Mode
  control: Control<Values>
  onSubmit(): void
}

export const Fields = ({
  mode,
  control,
  onSubmit,
}: FieldsProps): ReactElement => {
  const { t } = useTranslation()
  const isNew = mode === 'newHere'
  const checkPassword = (text: string): string | undefined =>
    text ? undefined : t('auth.passwordMissing')
  return (
    <>
      {isNew && (
        <FormField
          control={control}
          name="displayName"
          rule={laterRule('name')}
          label={t('auth.name')}
          autoComplete="name"
        />
      )}
      <FormField
        control={control}
        name="email"
        rule={laterRule('email')}
        label={t('auth.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={mode === 'forgot' ? onSubmit : undefined}
      />
      {mode !== 'forgot' && (
        <FormField
          key={mode}
          control={control}
          name="password"
          rule={isNew ? laterRule('password') : checkPassword}
          label={t('auth.password')}
          hint={isNew ? t('auth.passwordHint') : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={isNew ? 'new-password' : 'current-password'}
          onSubmitEditing={onSubmit}
        />
      )}
      {canChooseServer && (
        <FormField
          control={control}
          name="server"
          rule={(text) => (originOf(text) ? undefined : t('auth.badServer'))}
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          inputMode="url"
          autoCapitalize="none"
        />
      )}
    </>
  )
}
