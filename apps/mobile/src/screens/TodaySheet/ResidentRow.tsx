import { dayInZone, type Day } from '@mess/shared/ledger/dates'
import type { ById } from '@mess/shared/ledger/books'
import { cellId, isAway, usualOf } from '@mess/shared/ledger/meals'
import {
  SLOTS,
  type House,
  type MealCell,
  type Member,
  type Slot,
} from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useStampWords } from '../../hooks/useStampWords'
import { pressedStyle } from '../../theme/metrics'
import { Stepper, type Direction } from './Stepper'
import { useStyles } from './styles'

interface Props {
  house: House
  /** The member's cells of this month. */
  cells?: ById<MealCell>
  member: Member
  name: string
  isMe: boolean
  date: Day
  onStep?: (member: Member, slot: Slot, direction: Direction) => unknown
  /** Called for a tap on a row that has no `onStep`. */
  onRefused: (memberId: string) => void
}

export const ResidentRow = memo(function ResidentRow({
  house,
  cells,
  member,
  name,
  isMe,
  date,
  onStep,
  onRefused,
}: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { timeZone } = house
  const stampWords = useStampWords(timeZone)
  const usual = usualOf(house, member, date)
  const away = isAway(member, date)
  const meals = SLOTS.map((slot) => ({
    slot,
    meal: t(`common.slots.${slot}`),
    cell: cells?.[cellId({ memberId: member.id, date, slot })],
  }))

  const row = (
    <View role="group" aria-label={name} style={styles.resident}>
      <View style={[styles.line, styles.inset]}>
        <Text strong style={styles.grow}>
          {isMe ? t('common.you', { name }) : name}
        </Text>
        {away && <Badge label={t('today.away')} />}
        {!onStep && <Icon name="lock" size={14} tone="muted" />}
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
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.4}
                style={styles.mealName}
              >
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
            {t(
              dayInZone(cell.updatedAt, timeZone) === date
                ? 'today.lowered'
                : 'today.loweredOn',
              {
                meal,
                from: format.count(cell.loweredFrom),
                ...stampWords(cell.updatedAt),
              },
            )}
          </Text>
        ) : null,
      )}
    </View>
  )
  if (onStep) return row
  return (
    <Pressable
      role="button"
      accessibilityHint={t('today.lockedHint')}
      onPress={() => onRefused(member.id)}
      style={({ pressed }) => pressed && pressedStyle}
    >
      {row}
    </Pressable>
  )
})
