import type { ComponentProps } from 'react'
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { useProblemText } from '../hooks/useProblemText'
import { Field } from './Field'

export interface SchemaFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof Field>,
  'value' | 'error' | 'ref'
> {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
  /** The error code that the text earns, if any. */
  check: (text: string, values: Values) => string | undefined
}

interface Schema {
  safeParse(text: string): { error?: { issues: { message: string }[] } }
}

/** The first complaint of one of the schemas that the server also uses. */
export const issueOf = (schema: Schema, text: string): string | undefined =>
  schema.safeParse(text).error?.issues[0]?.message

/** A text field of a form, with its error worded beside it. */
export const SchemaField = <Values extends FieldValues>({
  control,
  name,
  check,
  onChangeText,
  ...rest
}: SchemaFieldProps<Values>) => {
  const problemText = useProblemText()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: check } })

  const handleChange = (text: string) => {
    onChange(text)
    onChangeText?.(text)
  }

  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      error={error?.message && problemText(error.message)}
      onChangeText={handleChange}
      onBlur={onBlur}
    />
  )
}
