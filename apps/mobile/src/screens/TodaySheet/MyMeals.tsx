import { servingOf } from '@mess/shared/ledger/attendance'
import { monthOf } from '@mess/shared/ledger/dates'
import { cellAt, usualOf } from '@mess/shared/ledger/meals'
import { takesEntries } from '@mess/shared/ledger/months'
import { SLOTS, type Slot } from '@mess/shared/ledger/rows'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Button } from '../../components/Button'
import { Section } from '../../components/Section'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { choiceKeys } from '../../platform/focus'
import { pressedStyle } from '../../theme/metrics'
import { callsFor, freshest } from './freshest'
import { useStyles } from './styles'
import { UsualSheet } from './UsualSheet'

export const MyMeals = (): ReactElement | null => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { make, report } = useMake()
  const { books, house, me, today } = useHouse()
  const [planning, setPlanning] = useState(false)
  if (!takesEntries(house, monthOf(today), today)) return null

  const usual = usualOf(house, me, today)
  const addressOf = (slot: Slot) => ({ memberId: me.id, date: today, slot })

  const toggle = async (slot: Slot) => {
    const now = freshest(books)
    const cell = cellAt(now, addressOf(slot))
    const wasOn = (cell?.count ?? usual[slot]) > 0
    const count = wasOn ? 0 : (cell?.loweredFrom ?? servingOf(house, me, slot))
    const done = t(wasOn ? 'today.mine.turnedOff' : 'today.mine.turnedOn', {
      meal: t(`common.slots.${slot}`),
    })
    report(await make(callsFor(now, [{ ...addressOf(slot), count }]), done))
  }

  return (
    <Section
      title={t('today.mine.title')}
      action={
        <Button
          kind="plain"
          label={t('today.mine.plan')}
          onPress={() => setPlanning(true)}
        />
      }
    >
      <View style={styles.columns}>
        {SLOTS.map((slot) => {
          const meal = t(`common.slots.${slot}`)
          const putDown = cellAt(books, addressOf(slot))?.count ?? null
          const count = putDown ?? usual[slot]
          const isExpected = putDown === null && count > 0
          const state = isExpected
            ? t('today.notPutDown')
            : t(count > 0 ? 'today.mine.on' : 'today.mine.off')
          return (
            <Pressable
              key={slot}
              role="switch"
              aria-label={t('today.mine.meal', { meal })}
              aria-checked={count > 0}
              accessibilityHint={`${format.count(count)}, ${state}`}
              {...choiceKeys()}
              onPress={() => void toggle(slot)}
              style={({ pressed }) => [
                styles.tile,
                !!putDown && styles.tileOn,
                isExpected && styles.tileExpected,
                pressed && pressedStyle,
              ]}
            >
              <Text variant="figure" tone={putDown ? 'accentText' : 'muted'}>
                {format.count(count)}
              </Text>
              <Text variant="heading" tone="text" maxFontSizeMultiplier={1.3}>
                {meal}
              </Text>
              <Text variant="caption">{state}</Text>
            </Pressable>
          )
        })}
      </View>
      {planning && <UsualSheet onClose={() => setPlanning(false)} />}
    </Section>
  )
}
