import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { pressedStyle, RADIUS, rowStyle } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Icon } from './Icon'
import { Separator } from './Separator'
import { Text } from './Text'

interface Props {
  title: string
  subtitle?: string
  /** Cuts a longer title or subtitle short. */
  lines?: number
  left?: ReactNode
  right?: ReactNode
  onPress?: () => void
  label?: string
  chevron?: boolean
  /** For a row of a FlatList, which has no Card to draw its surface. */
  position?: { first: boolean; last: boolean }
}

export const Row = ({
  title,
  subtitle,
  lines,
  left,
  right,
  onPress,
  label,
  chevron,
  position,
}: Props): ReactElement => {
  const styles = useStyles()
  const content = (
    <>
      {left}
      <View style={styles.words}>
        <Text numberOfLines={lines}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" numberOfLines={lines}>
            {subtitle}
          </Text>
        )}
      </View>
      {typeof right === 'string' ? (
        <Text tone="muted" style={styles.value}>
          {right}
        </Text>
      ) : (
        right
      )}
      {chevron && <Icon name="chevron-right" size={18} tone="muted" />}
    </>
  )
  const row = onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {content}
    </Pressable>
  ) : (
    <View aria-label={label} style={styles.row}>
      {content}
    </View>
  )

  if (!position) return row
  return (
    <View
      style={[
        styles.surface,
        position.first && styles.first,
        position.last && styles.last,
      ]}
    >
      {!position.first && <Separator />}
      {row}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  row: rowStyle,
  words: { flex: 1, minWidth: 0 },
  value: { maxWidth: '50%', textAlign: 'right' },
  surface: { backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}))
