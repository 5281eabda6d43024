import { nameMatcher } from '@mess/shared/input/search'
import { rosterOf } from '@mess/shared/ledger/roster'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useHouse } from '../hooks/useHouse'
import { Button } from './Button'
import { Chips } from './Chips'
import { SearchField } from './SearchField'
import { Section } from './Section'
import { Text } from './Text'

/** More people than this are found by searching. */
const MOST_SHOWN = 12
/** More than this share one scrolling row, which keeps the rest of the form in view. */
const MOST_WRAPPED = 6
/** The limit where the whole list is laid out, as for ticking down it. */
const MOST_LISTED = 60

interface Props {
  label: string
  value: readonly string[]
  /** How many may be chosen. `either` starts at one, and offers several. */
  pick?: 'one' | 'either' | 'several'
  /** Shows every chip at once, for a sheet that asks nothing else. */
  wrap?: boolean
  error?: string
  onChange: (memberIds: string[]) => void
}

/** Offers the open month's roster, the reader first. */
export const PeopleChooser = ({
  label,
  value,
  pick = 'one',
  wrap,
  error,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { books, house, me, names } = useHouse()
  const [query, setQuery] = useState('')
  const [isSeveral, setSeveral] = useState(pick === 'several')
  const isSought = nameMatcher(query)
  const most = isSeveral || wrap ? MOST_LISTED : MOST_SHOWN

  const roster = rosterOf(books, house.currentMonthId).map(({ id }) => id)
  const everyone = roster.filter((id) => books.members[id]?.active)
  const people = roster
    .map((id) => ({ value: id, label: names[id] ?? '' }))
    .sort((a, b) => Number(b.value === me.id) - Number(a.value === me.id))
  const matches = people.filter((person) => isSought(person.label))
  const found = matches.slice(0, most)
  const chosenElsewhere = people.filter(
    (person) =>
      !isSeveral && person.value === value[0] && !found.includes(person),
  )
  const hidden = matches
    .slice(most)
    .filter((person) => !chosenElsewhere.includes(person)).length
  const chosen = new Set(value)
  const hasEveryone = everyone.every((id) => chosen.has(id))

  const handleChoice = (id: string): void => {
    if (!isSeveral) return onChange([id])
    onChange(
      chosen.has(id) ? value.filter((one) => one !== id) : [...value, id],
    )
  }
  const action = isSeveral ? (
    <Button
      kind="plain"
      label={t(`money.entry.${hasEveryone ? 'nobody' : 'everyone'}`)}
      onPress={() =>
        onChange(hasEveryone ? [] : [...new Set([...value, ...everyone])])
      }
    />
  ) : (
    pick === 'either' && (
      <Button
        kind="plain"
        label={t('money.entry.several')}
        onPress={() => setSeveral(true)}
      />
    )
  )

  return (
    <Section
      title={
        isSeveral
          ? t('money.entry.chosen', { label, count: value.length })
          : label
      }
      action={people.length > 1 && action}
      footer={
        hidden > 0 ? t('money.entry.morePeople', { count: hidden }) : undefined
      }
    >
      {error && (
        <Text role="alert" variant="caption" tone="owes">
          {error}
        </Text>
      )}
      {(people.length > MOST_SHOWN || query !== '') && (
        <SearchField foundNobody={matches.length === 0} onSearch={setQuery} />
      )}
      <Chips
        scroll={!wrap && !isSeveral && people.length > MOST_WRAPPED}
        label={label}
        options={[...chosenElsewhere, ...found]}
        value={isSeveral ? value : value[0]}
        onChange={handleChoice}
      />
    </Section>
  )
}
