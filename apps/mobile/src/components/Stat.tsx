import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import type { Colors } from '../theme/colors'
import { pressedStyle, RADIUS } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

interface Props {
  label: string
  value: string
  tone?: keyof Colors
  hint?: string
  onPress?: () => void
}

export const Stat = ({
  label,
  value,
  tone,
  hint,
  onPress,
}: Props): ReactElement => {
  const styles = useStyles()
  const content = (
    <>
      <Text variant="figure" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="heading">{label}</Text>
      {!!hint && <Text variant="caption">{hint}</Text>}
    </>
  )

  if (!onPress)
    return (
      <View accessible style={styles.card}>
        {content}
      </View>
    )
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, pressed && pressedStyle]}
    >
      {content}
    </Pressable>
  )
}

const useStyles = makeStyles((colors) => ({
  card: {
    flex: 1,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
}))
