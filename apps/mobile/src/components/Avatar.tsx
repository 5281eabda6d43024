import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../theme/useTheme'
import { Text } from './Text'

interface Props {
  name: string
  size?: number
}

export const Avatar = ({ name, size = 36 }: Props): ReactElement => {
  const styles = useStyles()
  const [initial = ''] = name.trim()
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Text
        strong
        tone="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}))
