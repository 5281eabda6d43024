import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/useFormat'
import { Label } from './Label'
import { ROW_HEIGHT } from './layout'
import { shortName } from './shortName'
import { useStyles } from './styles'

interface NameCellProps {
  index: number
  name: string
  isMe: boolean
  total: number
}

export const NameCell = memo(function NameCell({
  index,
  name,
  isMe,
  total,
}: NameCellProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const format = useFormat()
  return (
    <View
      accessible
      style={[styles.name, isMe && styles.ownName, { top: index * ROW_HEIGHT }]}
    >
      <Label strong aria-label={name} style={styles.nameText}>
        {shortName(name)}
      </Label>
      <Label variant="caption">
        <Label variant="heading" testID={`member-total-${name}`}>
          {format.count(total)}
        </Label>{' '}
        {t(isMe ? 'meals.ownUnit' : 'meals.unit', { count: total })}
      </Label>
    </View>
  )
})
