import type { ReactElement } from 'react'
import { PeopleChooser } from './PeopleChooser'

interface Props {
  label: string
  value: string
  wrap?: boolean
  error?: string
  onChange: (memberId: string) => void
}

/** Chooses exactly one person. */
export const MemberChooser = ({
  value,
  onChange,
  ...rest
}: Props): ReactElement => (
  <PeopleChooser
    {...rest}
    value={[value]}
    onChange={(ids) => ids.forEach((id) => onChange(id))}
  />
)
