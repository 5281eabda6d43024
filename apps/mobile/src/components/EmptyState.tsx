import type { ReactElement } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../theme/useTheme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  icon: IconName
  title: string
  text: string
  action?: { label: string; onPress: () => unknown }
}

export const EmptyState = ({
  icon,
  title,
  text,
  action,
}: Props): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone="accentText" />
      </View>
      <Text variant="title" role="heading" style={styles.words}>
        {title}
      </Text>
      <Text tone="muted" style={styles.words}>
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  box: {
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  disc: { padding: 18, borderRadius: 36, backgroundColor: colors.accentTint },
  words: { maxWidth: 320, textAlign: 'center' },
}))
