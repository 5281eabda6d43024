import * as field from '@mess/shared/commands/fields'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { FormField } from './FormField'

interface Props {
  control: Control<{ name: string }>
  label: string
  hint?: string
  onSubmit: () => Promise<void>
}

/** A person's name, as the only field of its form. */
export const NameField = ({ onSubmit, ...rest }: Props): ReactElement => (
  <FormField
    {...rest}
    name="name"
    rule={field.name}
    autoFocus
    autoCapitalize="words"
    autoCorrect={false}
    returnKeyType="done"
    onSubmitEditing={() => void onSubmit()}
  />
)
