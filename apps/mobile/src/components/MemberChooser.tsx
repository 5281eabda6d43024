import { rosterOf } from '@mess/shared/ledger/roster'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useHouse } from '../hooks/useHouse'
import { Chips } from './Chips'
import { Field } from './Field'
import { Section } from './Section'
import { Text } from './Text'

/** More people than this are found by searching. */
const MOST_SHOWN = 12
/** More than this share one scrolling row, which keeps the rest of the form in view. */
const MOST_WRAPPED = 6

interface Props {
  label: string
  value: string
  error?: string
  onChange: (memberId: string) => void
}

/** Offers the open month's roster, the reader first. */
export const MemberChooser = ({ label, value, error, onChange }: Props) => {
  const { t } = useTranslation()
  const { books, me, monthId, names } = useHouse()
  const [query, setQuery] = useState('')
  const sought = query.trim().toLocaleLowerCase()

  const people = rosterOf(books, monthId)
    .map(({ id }) => ({ value: id, label: names[id] ?? '' }))
    .sort((a, b) => Number(b.value === me.id) - Number(a.value === me.id))
  const matches = people.filter((person) =>
    person.label.toLocaleLowerCase().includes(sought),
  )
  const found = matches.slice(0, MOST_SHOWN)
  const chosenElsewhere = people.filter(
    (person) => person.value === value && !found.includes(person),
  )
  const hidden = matches
    .slice(MOST_SHOWN)
    .filter((person) => person.value !== value).length

  return (
    <Section
      title={label}
      footer={
        hidden > 0 ? t('money.entry.morePeople', { count: hidden }) : undefined
      }
    >
      {people.length > MOST_SHOWN && (
        <Field
          label={t('money.entry.search')}
          hint={matches.length === 0 ? t('money.entry.nobodyFound') : undefined}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      <Chips
        scroll={people.length > MOST_WRAPPED}
        label={label}
        options={[...chosenElsewhere, ...found]}
        value={value}
        onChange={onChange}
      />
      {error && (
        <Text role="alert" variant="caption" tone="owes">
          {error}
        </Text>
      )}
    </Section>
  )
}
