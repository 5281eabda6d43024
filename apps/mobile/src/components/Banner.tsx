import type { ReactElement } from 'react'
import { View } from 'react-native'
import { RADIUS, TARGET } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  text: string
  icon?: IconName
  action?: { label: string; onPress: () => unknown }
}

export const Banner = ({
  text,
  icon = 'info',
  action,
}: Props): ReactElement => {
  const styles = useStyles()
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={18} tone="warning" />
      <Text tone="warning" style={styles.text}>
        {text}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button kind="plain" {...action} />
        </View>
      )}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1, paddingVertical: 10, fontSize: 14, lineHeight: 20 },
  action: { maxWidth: '45%' },
}))
