import { SLOTS } from '@mess/shared/ledger/rows'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { Label } from './Label'

import { useStyles } from './styles'

interface NameCellProps {
  top: number
  name: string
  isMe: boolean
  total: number
}

export const NameCell = memo(function NameCell({
  top,
  name,
  isMe,
  total,
}: NameCellProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  return (
    <View style={[styles.frozen, isMe && styles.ownName, { top }]}>
      <View accessible style={styles.name}>
        <Label strong numberOfLines={5} style={styles.nameText}>
          {isMe ? t('common.you', { name }) : name}
        </Label>
        <Label variant="caption" numberOfLines={2}>
          <Label variant="heading" testID={`member-total-${name}`}>
            {format.count(total)}
          </Label>{' '}
          {t('meals.unit', { count: total })}
        </Label>
      </View>
      {/* Each cell says its own meal to a screen reader. */}
      <View aria-hidden style={styles.slots}>
        {SLOTS.map((slot) => (
          <Label key={slot} variant="caption" style={styles.small}>
            {t(`common.slots.${slot}`)}
          </Label>
        ))}
      </View>
    </View>
  )
})
