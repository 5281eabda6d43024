import type { ComponentProps, ReactElement } from 'react'
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form'
import { PeopleChooser } from './PeopleChooser'

interface Props<Values extends FieldValues> extends Omit<
  ComponentProps<typeof PeopleChooser>,
  'value' | 'error' | 'onChange'
> {
  control: Control<Values>
  /** A field that holds a list of member ids. */
  name: Path<Values>
  /** What to say while nobody is chosen. */
  required: string
}

export const MemberField = <Values extends FieldValues>({
  control,
  name,
  required,
  ...rest
}: Props<Values>): ReactElement => {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (ids: string[]) => ids.length > 0 || required },
  })
  return (
    <PeopleChooser
      {...rest}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  )
}
