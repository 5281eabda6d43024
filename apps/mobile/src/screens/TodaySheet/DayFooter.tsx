import { monthOf, type Day } from '@mess/shared/ledger/dates'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useStyles } from './styles'
import type { DayEdits } from './useDayEdits'
import { useMissedDays } from './useMissedDays'

interface DayFooterProps {
  date: Day
  edits: DayEdits
  /** Whether the fill reaches the reader's own meals alone. */
  isOwnOnly: boolean
  onOpen(date: Day): void
  onClose(): void
}

export const DayFooter = ({
  date,
  edits: { outcome, canFill, fill, fillDays, undo },
  isOwnOnly,
  onOpen,
  onClose,
}: DayFooterProps): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const missed = useMissedDays()
  const nextMissed = missed.find((day) => day > date)
  const sameMonth = missed.filter((day) => monthOf(day) === monthOf(date))
  // The outcome shares a line of fixed height, so no stepper moves under a thumb.
  return (
    <>
      {sameMonth.length > 1 && sameMonth.includes(date) && (
        <Button
          kind="secondary"
          label={t('today.missed.fillAll', { count: sameMonth.length })}
          onPress={() => fillDays(sameMonth)}
        />
      )}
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
          label={t(isOwnOnly ? 'today.fillMine' : 'today.fill')}
          onPress={fill}
        />
      ) : nextMissed ? (
        <Button
          kind="secondary"
          icon="arrow-right"
          label={t('today.missed.next', { day: format.day(nextMissed) })}
          onPress={() => onOpen(nextMissed)}
        />
      ) : (
        <Button kind="secondary" label={t('today.done')} onPress={onClose} />
      )}
    </>
  )
}
