import { ledgerOf, type Books } from '@mess/shared/ledger/books'
import { computeFigures, openFigures } from '@mess/shared/ledger/figures'
import { openMonthOf } from '@mess/shared/ledger/months'
import { rosterOf } from '@mess/shared/ledger/roster'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { pressedStyle, RADIUS, TARGET } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'

interface Props {
  memberId: string
  question: string
  value: boolean | null
  onChange: (shares: boolean) => void
}

/** The open month as it would be if `memberId` did, or did not, share. */
const outcomeIf = (books: Books, memberId: string, shares: boolean) => {
  const month = openMonthOf(books)
  const roster = rosterOf(books, month.id).map((place) =>
    place.id === memberId ? { ...place, shares } : place,
  )
  const { members } = computeFigures(month, roster, ledgerOf(books, month.id))
  const others = members.filter((one) => one.memberId !== memberId)
  return {
    othersShare: Math.max(0, ...others.map((one) => one.utilityShare)),
    balance: members.find((one) => one.memberId === memberId)?.balance ?? 0,
  }
}

/** Whether someone who is going still shares, with what each answer costs. */
export const SharingChoice = ({
  memberId,
  question,
  value,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  const { books, names } = useHouse()
  const hasUtilities = openFigures(books).totals.utilities > 0

  const describe = (shares: boolean): string => {
    const { othersShare, balance } = outcomeIf(books, memberId, shares)
    return t('housemates.departure.outcome', {
      share: format.money(othersShare),
      name: names[memberId],
      balance: format.money(balance),
    })
  }

  return (
    <View role="radiogroup" aria-label={question} style={styles.group}>
      <Text strong>{question}</Text>
      {!hasUtilities && (
        <Text variant="caption">{t('housemates.departure.noUtilities')}</Text>
      )}
      {[true, false].map((shares) => (
        <Pressable
          key={String(shares)}
          role="radio"
          aria-checked={shares === value}
          onPress={() => onChange(shares)}
          style={({ pressed }) => [
            styles.option,
            shares === value && styles.chosen,
            pressed && pressedStyle,
          ]}
        >
          <Icon
            name={shares === value ? 'check-circle' : 'circle'}
            size={20}
            tone={shares === value ? 'accentText' : 'muted'}
          />
          <View style={styles.words}>
            <Text>{t(`housemates.departure.${shares ? 'yes' : 'no'}`)}</Text>
            {hasUtilities && <Text variant="caption">{describe(shares)}</Text>}
          </View>
        </Pressable>
      ))}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  group: { gap: 8 },
  option: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.separator,
  },
  chosen: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  words: { flex: 1 },
}))
