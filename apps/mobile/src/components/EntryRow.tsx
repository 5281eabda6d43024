import type { Day } from '@mess/shared/ledger/dates'
import type { Hundredths } from '@mess/shared/ledger/money'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useFormat } from '../hooks/useFormat'
import { Avatar } from './Avatar'
import { Badge } from './Badge'
import { Icon, type IconName } from './Icon'
import { Row } from './Row'
import { shortName } from './shortName'
import { Text } from './Text'

interface Props {
  id: string
  name: string
  /** Takes the avatar's place for an entry that is nobody's. */
  icon?: IconName
  date: Day
  amount: Hundredths
  /** Shown after the date, and cut short if it is long. */
  detail: string
  pending: boolean
  lookalike: boolean
  first: boolean
  last: boolean
  onOpen: (id: string) => void
}

export const EntryRow = memo(function EntryRow({
  id,
  name,
  icon,
  date,
  amount,
  detail,
  pending,
  lookalike,
  first,
  last,
  onOpen,
}: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Row
      lines={2}
      title={icon ? name : shortName(name)}
      subtitle={[format.day(date), detail.replace(/\s+/g, ' ')]
        .filter(Boolean)
        .join(' · ')}
      left={
        icon ? (
          <Icon name={icon} size={22} tone="accentText" />
        ) : (
          <Avatar name={name} />
        )
      }
      right={
        <View style={styles.end}>
          <Text strong>{format.money(amount)}</Text>
          {pending && <Badge label={t('common.pendingSync')} />}
          {lookalike && (
            <Badge tone="warning" label={t('money.entry.lookalike')} />
          )}
        </View>
      }
      position={{ first, last }}
      onPress={() => onOpen(id)}
    />
  )
})

const styles = StyleSheet.create({
  end: { maxWidth: '50%', alignItems: 'flex-end', gap: 4 },
})
