import { someoneShares } from '@mess/shared/commands/membership'
import { monthOf, shiftMonth } from '@mess/shared/ledger/dates'
import { openFigures } from '@mess/shared/ledger/figures'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { DayChooser } from '../../components/DayChooser'
import { Text } from '../../components/Text'
import { Toggle } from '../../components/Toggle'
import { useFormat } from '../../hooks/useFormat'
import { useHouse } from '../../hooks/useHouse'
import { useMake } from '../../hooks/useMake'
import { openHouse } from '../../store/connection'
import { useAppDispatch } from '../../store/store'
import { toastSet } from '../../store/ui'
import { MARGIN } from '../../theme/metrics'
import { Confirmation } from './Confirmation'
import type { PanelProps } from './panel'
import { SharingChoice } from './SharingChoice'
import { useBalanceWords } from './useBalanceWords'

/** Removing someone, or leaving when the member is the reader. */
export const DeparturePanel = ({
  member,
  name,
  onDone,
}: PanelProps): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const format = useFormat()
  const { books, house, me, today } = useHouse()
  const { make, report } = useMake()
  const balance = useBalanceWords()(member.id)
  const hasUtilities = openFigures(books).totals.utilities > 0
  // The answer moves money, now or when the bills come, so neither is chosen for them.
  const [shares, setShares] = useState<boolean | null>(null)
  const [leftOn, setLeftOn] = useState(today)
  const [regenerates, setRegenerates] = useState(false)

  if (member.role === 'manager') {
    return <Text>{t('housemates.leave.managerFirst')}</Text>
  }

  const verb = member.id === me.id ? 'leave' : 'remove'
  const isLastSharer = !someoneShares(books, [
    { ...member, sharesUtilities: false },
  ])
  const isAsked = member.sharesUtilities && !isLastSharer
  const sharesUtilities = isAsked ? shares === true : isLastSharer
  const openId = house.currentMonthId
  const months = [...new Set([openId, shiftMonth(openId, 1), monthOf(today)])]
  const about = {
    name,
    house: house.name,
    month: format.month(house.currentMonthId),
  }

  const handleDone = async () => {
    onDone()
    if (verb === 'leave') {
      // Said last, over the word that anyone gets who loses a house.
      await openHouse(null)
      dispatch(toastSet({ text: t('housemates.leave.done', about) }))
    }
    if (regenerates)
      report(await make([{ name: 'invite.regenerate', input: {} }]))
  }

  return (
    <Confirmation
      danger
      disabled={isAsked && shares === null}
      call={{
        name: 'members.remove',
        input: {
          id: member.id,
          sharesUtilities,
          leftOn: leftOn < today ? leftOn : undefined,
        },
      }}
      words={{
        explain:
          member.userId === null
            ? t('housemates.remove.explainNameOnly', about)
            : t(`housemates.${verb}.explain`, about),
        confirm: t(`housemates.${verb}.confirm`, about),
        done: t(`housemates.${verb}.done`, about),
      }}
      onDone={handleDone}
    >
      {!!balance && !(isAsked && hasUtilities) && <Text strong>{balance}</Text>}
      {verb === 'remove' && openId <= monthOf(today) && (
        <DayChooser
          label={t('housemates.remove.leftOn')}
          hint={t('housemates.remove.leftOnHint')}
          monthId={months}
          until={today}
          value={leftOn}
          onChange={setLeftOn}
        />
      )}
      {isLastSharer && (
        <Text variant="caption">{t('housemates.departure.lastSharer')}</Text>
      )}
      {isAsked && (
        <SharingChoice
          memberId={member.id}
          question={t(`housemates.${verb}.question`, about)}
          value={shares}
          onChange={setShares}
        />
      )}
      {verb === 'remove' && (
        <View style={styles.bleed}>
          <Toggle
            label={t('housemates.remove.regenerate')}
            hint={t('housemates.remove.regenerateHint')}
            value={regenerates}
            onChange={setRegenerates}
          />
        </View>
      )}
    </Confirmation>
  )
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -MARGIN } })
