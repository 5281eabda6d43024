import { problem } from '@mess/shared/commands/refusal'
import { headcountOn, residentsOn } from '@mess/shared/ledger/attendance'
import {
  monthOf,
  nearestDayIn,
  shiftDay,
  type Day,
} from '@mess/shared/ledger/dates'
import { takesEntries } from '@mess/shared/ledger/months'
import { SLOTS } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Field } from '../../components/Field'
import { IconButton } from '../../components/IconButton'
import { Sheet } from '../../components/Sheet'
import { Stat } from '../../components/Stat'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useProblemText } from '../../hooks/useProblemText'
import { ResidentRow } from './ResidentRow'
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
  const problemText = useProblemText()
  const { books, house, me, names, today } = useHouse()
  const [chosen, setChosen] = useState(asked ?? today)
  const [query, setQuery] = useState('')
  const [limit, setLimit] = useState(PAGE)

  const isOpen = (day: Day) => takesEntries(house, monthOf(day), today)
  const date = isOpen(chosen)
    ? chosen
    : nearestDayIn(house.currentMonthId, chosen)
  const { outcome, needFor, mayEdit, canFill, fill, step, undo } =
    useDayEdits(date)

  const headcount = headcountOn(books, date)
  const residents = residentsOn(books, date)
  const locked = residents.find(({ id }) => !mayEdit(id))
  const missing = locked && needFor(locked.id)
  const sought = query.trim().toLocaleLowerCase()
  const matches = residents
    .filter(({ id }) => names[id]?.toLocaleLowerCase().includes(sought))
    .sort((a, b) => Number(b.id === me.id) - Number(a.id === me.id))

  const arrow = (days: -1 | 1) => (
    <View style={styles.arrow}>
      {isOpen(shiftDay(date, days)) && (
        <IconButton
          icon={days < 0 ? 'chevron-left' : 'chevron-right'}
          label={t(days < 0 ? 'today.previous' : 'today.next')}
          onPress={() => setChosen(shiftDay(date, days))}
        />
      )}
    </View>
  )

  // The outcome shares a line of fixed height, so no stepper moves under a thumb.
  const footer = (
    <>
      <View style={[styles.line, styles.outcome]}>
        <Text
          variant="caption"
          tone={outcome?.failed ? 'owes' : 'muted'}
          role={outcome?.failed ? 'alert' : 'status'}
          aria-live="polite"
          style={[styles.grow, styles.note]}
        >
          {outcome?.text ??
            t(canFill ? 'today.emptyNote' : 'today.settledNote')}
        </Text>
        {outcome?.undo && (
          <Button kind="plain" label={t('common.undo')} onPress={undo} />
        )}
      </View>
      {canFill ? (
        <Button
          label={t(locked ? 'today.fillMine' : 'today.fill')}
          onPress={fill}
        />
      ) : (
        <Button kind="secondary" label={t('today.done')} onPress={onClose} />
      )}
    </>
  )

  return (
    <Sheet title={t('today.title')} onClose={onClose} footer={footer}>
      <View style={styles.line}>
        {arrow(-1)}
        <Text variant="title" aria-live="polite" style={styles.centred}>
          {date === today
            ? t('today.todayIs', { day: format.day(date) })
            : format.day(date)}
        </Text>
        {arrow(1)}
      </View>
      {monthOf(date) !== house.currentMonthId && (
        <Banner
          icon="clock"
          text={t('today.waiting', { month: format.month(monthOf(date)) })}
        />
      )}
      <View style={styles.columns}>
        {SLOTS.map((slot) => (
          <Stat
            key={slot}
            label={t(`common.slots.${slot}`)}
            value={format.count(headcount[slot])}
          />
        ))}
      </View>
      {(residents.length > SEARCH_PAST || query !== '') && (
        <Field
          label={t('today.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {matches.length === 0 ? (
        <Text tone="muted" style={styles.note}>
          {t(sought ? 'today.nobodyFound' : 'today.nobodyHere')}
        </Text>
      ) : (
        <Card>
          {matches.slice(0, limit).map((member) => (
            <ResidentRow
              key={member.id}
              books={books}
              member={member}
              name={names[member.id] ?? ''}
              isMe={member.id === me.id}
              date={date}
              onStep={mayEdit(member.id) ? step : undefined}
            />
          ))}
        </Card>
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
      {missing && (
        <Banner
          icon="lock"
          text={problemText(problem('forbidden', { permission: missing }))}
        />
      )}
    </Sheet>
  )
}
