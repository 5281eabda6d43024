import type { ReactNode, ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon, type IconName } from '../../components/Icon'
import { Text } from '../../components/Text'
import { MARGIN, pressedStyle, rowStyle } from '../../theme/metrics'

interface Props {
  title: string
  icon: IconName
  danger?: boolean
  expanded: boolean
  onToggle: () => void
  children: ReactNode
}

/** A row of a card that opens in place. */
export const Disclosure = ({
  title,
  icon,
  danger,
  expanded,
  onToggle,
  children,
}: Props): ReactElement => (
  <View>
    <Pressable
      role="button"
      aria-label={title}
      aria-expanded={expanded}
      onPress={onToggle}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <Icon name={icon} size={18} tone={danger ? 'owes' : 'muted'} />
      <Text
        strong={expanded}
        tone={danger ? 'owes' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      <Icon
        name={expanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        tone="muted"
      />
    </Pressable>
    {expanded && <View style={styles.body}>{children}</View>}
  </View>
)

const styles = StyleSheet.create({
  row: rowStyle,
  title: { flex: 1 },
  body: { gap: 12, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
})
