import type { ReactElement } from 'react'
import { Chips } from './Chips'
import { Section } from './Section'

interface Props<T extends string> {
  label: string
  hint?: string
  choices: readonly T[]
  wordFor: (choice: T) => string
  value: T
  onChange: (value: T) => void
}

/** One of a few choices, under its label. */
export const ChoiceField = <T extends string>({
  label,
  hint,
  choices,
  wordFor,
  value,
  onChange,
}: Props<T>): ReactElement => (
  <Section title={label} footer={hint}>
    <Chips
      label={label}
      options={choices.map((one) => ({ value: one, label: wordFor(one) }))}
      value={value}
      onChange={onChange}
    />
  </Section>
)
