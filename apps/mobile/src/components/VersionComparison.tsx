import type { Conflict } from '@mess/shared/refused/ways'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { valueLines, type FieldName } from '../screens/HistoryScreen/fields'
import { useWording } from '../screens/HistoryScreen/useWording'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

const FIELDS: FieldName[] = [
  'amount',
  'totalCost',
  'name',
  'label',
  'date',
  'memberId',
  'shopperId',
  'kind',
  'paidFrom',
  'items',
  'participants',
  'note',
]
const SIDES = ['theirs', 'mine'] as const

/** Two versions of a money entry side by side, with what differs marked. */
export const VersionComparison = (
  versions: Pick<Conflict, 'theirs' | 'mine'>,
): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const wording = useWording()
  const rows = FIELDS.map((field) => ({
    theirs: valueLines(wording, versions.theirs, [field])[0],
    mine: valueLines(wording, versions.mine, [field])[0],
  }))
  if (versions.mine.deleted) {
    rows.push({ theirs: t('sync.compare.kept'), mine: t('sync.compare.gone') })
  }

  return (
    <View testID="comparison" style={styles.table}>
      <View aria-hidden style={styles.row}>
        {SIDES.map((side) => (
          <Text key={side} variant="heading" style={styles.cell}>
            {t(`sync.compare.${side}`)}
          </Text>
        ))}
      </View>
      {rows.map((row, index) => {
        if (!row.theirs && !row.mine) return null
        const differs = row.theirs !== row.mine
        return (
          <View key={index} style={[styles.row, differs && styles.differs]}>
            {SIDES.map((side) => (
              <Text
                key={side}
                testID={side}
                strong={differs}
                tone={differs ? 'text' : 'muted'}
                aria-label={t(`sync.compare.spoken.${side}`, {
                  value: row[side] ?? t('history.none'),
                })}
                style={[styles.cell, styles.value]}
              >
                {row[side] ?? '—'}
              </Text>
            ))}
          </View>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: 10,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  differs: { backgroundColor: colors.accentTint },
  cell: { flex: 1, paddingHorizontal: 10, paddingVertical: 6 },
  value: { fontSize: 14, lineHeight: 20 },
}))
