import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { MARGIN, pressedStyle, RADIUS } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

interface Props {
  label: string
  value: string
  hint?: string
  onPress?: () => void
}

export const Stat = ({ label, value, hint, onPress }: Props): ReactElement => {
  const styles = useStyles()
  const content = (
    <>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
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
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
}))
