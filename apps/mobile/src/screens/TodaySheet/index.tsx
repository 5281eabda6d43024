import { nameMatcher } from '@mess/shared/input/search'
import { residentsOn } from '@mess/shared/ledger/attendance'
import { monthOf, nearestDayIn, type Day } from '@mess/shared/ledger/dates'
import { takesEntries } from '@mess/shared/ledger/months'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { RequestAccess } from '../../components/RequestAccess'
import { SearchField } from '../../components/SearchField'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { DayArrows } from './DayArrows'
import { DayFooter } from './DayFooter'
import { DayHeading } from './DayHeading'
import { Residents } from './Residents'
import { useStyles } from './styles'
import { useDayEdits } from './useDayEdits'

const SEARCH_PAST = 12
const PAGE = 30

interface Props {
  date?: Day
  onClose: () => void
}

export const TodaySheet = ({ date: asked, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { books, house, me, names, today } = useHouse()
  const [chosen, setChosen] = useState(asked ?? today)
  const [query, setQuery] = useState('')
  const [limit, setLimit] = useState(PAGE)
  const [refused, setRefused] = useState<{ date: Day; id: string } | null>(null)

  const date = takesEntries(house, monthOf(chosen), today)
    ? chosen
    : nearestDayIn(house.currentMonthId, chosen)
  const edits = useDayEdits(date)
  const { needFor, mayEdit } = edits
  const missing =
    refused?.date === date && !mayEdit(refused.id) && needFor(refused.id)

  const residents = residentsOn(books, date)
  const isSought = nameMatcher(query)
  const matches = residents
    .filter(({ id }) => isSought(names[id]))
    .sort((a, b) => Number(b.id === me.id) - Number(a.id === me.id))

  const footer = (
    <>
      {missing && <RequestAccess permission={missing} />}
      <DayFooter
        date={date}
        edits={edits}
        isOwnOnly={residents.some(({ id }) => !mayEdit(id))}
        onOpen={setChosen}
        onClose={onClose}
      />
    </>
  )

  return (
    <Sheet
      title={t('today.title')}
      pinned={<DayArrows date={date} onOpen={setChosen} />}
      onClose={onClose}
      footer={footer}
    >
      {date !== chosen && (
        <Banner
          icon="lock"
          text={t('today.shownInstead', {
            day: format.day(chosen),
            month: format.month(house.currentMonthId),
          })}
        />
      )}
      <DayHeading date={date} />
      {(residents.length > SEARCH_PAST || query !== '') && (
        <SearchField foundNobody={matches.length === 0} onSearch={setQuery} />
      )}
      {residents.length === 0 && (
        <Text tone="muted" style={styles.note}>
          {t('today.nobodyHere')}
        </Text>
      )}
      {matches.length > 0 && (
        <Residents
          members={matches.slice(0, limit)}
          date={date}
          edits={edits}
          onRefused={(id) => setRefused({ date, id })}
        />
      )}
      {matches.length > limit && (
        <Button
          kind="secondary"
          label={t('today.showMore', {
            number: format.count(matches.length - limit),
          })}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </Sheet>
  )
}
