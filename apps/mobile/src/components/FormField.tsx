import type { ComponentProps, ReactElement } from 'react'
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form'
import { useProblemText } from '../hooks/useProblemText'
import { Field } from './Field'

interface Rule {
  safeParse(value: string): { error?: { issues: { message: string }[] } }
}

export type Check = (
  text: string,
) => string | undefined | Promise<string | undefined>

interface FormFieldProps<Values extends FieldValues> extends ComponentProps<
  typeof Field
> {
  control: Control<Values>
  name: Path<Values>
  /** The shared schema for this input, or a check that returns the cause. */
  rule: Rule | Check
}

export const checkBy =
  (rule: Rule): Check =>
  (text) =>
    rule.safeParse(text).error?.issues[0]?.message

/** A text field of a form, checked by the same rule as on the server. */
export const FormField = <Values extends FieldValues>({
  control,
  name,
  rule,
  ...rest
}: FormFieldProps<Values>): ReactElement => {
  const problemText = useProblemText()
  const validate = typeof rule === 'function' ? rule : checkBy(rule)
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } })
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message && problemText(error.message)}
    />
  )
}
