import { dayInZone, type Day, type Instant } from '@mess/shared/ledger/dates'
import type { Books } from '@mess/shared/ledger/books'
import { cellAt, isAway, usualOf } from '@mess/shared/ledger/meals'
import { SLOTS, type Member, type Slot } from '@mess/shared/ledger/rows'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { Stepper, type Direction } from './Stepper'
import { useStyles } from './styles'

interface Props {
  books: Books
  member: Member
  name: string
  isMe: boolean
  date: Day
  onStep?: (member: Member, slot: Slot, direction: Direction) => unknown
}

export const ResidentRow = ({
  books,
  member,
  name,
  isMe,
  date,
  onStep,
}: Props) => {
  const { t, i18n } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { timeZone } = books.house
  const usual = usualOf(books.house, member, date)
  const away = isAway(member, date)
  const meals = SLOTS.map((slot) => ({
    slot,
    meal: t(`common.slots.${slot}`),
    cell: cellAt(books, { memberId: member.id, date, slot }),
  }))

  const timeOf = (instant: Instant): string => {
    const day = dayInZone(instant, timeZone)
    const time = new Date(instant).toLocaleTimeString(i18n.language, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    })
    return day === date ? time : `${format.day(day)} ${time}`
  }

  return (
    <View role="group" aria-label={name} style={styles.resident}>
      <View style={[styles.line, styles.inset]}>
        <Text strong style={styles.grow}>
          {isMe ? t('common.you', { name }) : name}
        </Text>
        {away && <Badge label={t('today.away')} />}
      </View>
      <View style={styles.meals}>
        {meals.map(({ slot, meal, cell }) => {
          const count = cell?.count ?? null
          return (
            <View key={slot} style={styles.meal}>
              <Stepper
                meal={meal}
                name={name}
                value={count ?? usual[slot]}
                expected={count === null}
                marked={count !== null && count !== usual[slot]}
                onStep={
                  onStep && ((direction) => onStep(member, slot, direction))
                }
              />
              <Text variant="caption" style={styles.mealName}>
                {meal}
              </Text>
            </View>
          )
        })}
      </View>
      {meals.map(({ slot, meal, cell }) =>
        cell?.loweredFrom ? (
          <Text
            key={slot}
            variant="caption"
            tone="warning"
            style={styles.inset}
          >
            {t('today.lowered', {
              meal,
              from: format.count(cell.loweredFrom),
              time: timeOf(cell.updatedAt),
            })}
          </Text>
        ) : null,
      )}
    </View>
  )
}
