import { nameMatcher } from '@mess/shared/input/search'
import type { Member } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Chips } from '../../components/Chips'
import { SearchField } from '../../components/SearchField'
import { Text } from '../../components/Text'
import { useHouse } from '../../hooks/useHouse'

const MOST_SHOWN = 12

interface Props {
  label: string
  people: Member[]
  value: string | null
  onChange: (memberId: string) => void
}

/** One of `people`, with a search once they are too many to show. */
export const NameChips = ({
  label,
  people,
  value,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { names } = useHouse()
  const [search, setSearch] = useState('')
  const isSought = nameMatcher(search)
  const matches = people
    .map(({ id, displayName }) => ({
      value: id,
      label: names[id] ?? displayName,
    }))
    .filter((option) => isSought(option.label))
  const hidden = matches.length - MOST_SHOWN

  return (
    <>
      {(people.length > MOST_SHOWN || search !== '') && (
        <SearchField foundNobody={matches.length === 0} onSearch={setSearch} />
      )}
      <Chips
        label={label}
        options={matches.slice(0, MOST_SHOWN)}
        value={value}
        onChange={onChange}
      />
      {hidden > 0 && (
        <Text variant="caption">{t('housemates.search.more', { hidden })}</Text>
      )}
    </>
  )
}
