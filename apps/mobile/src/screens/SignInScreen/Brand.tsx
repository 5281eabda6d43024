import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, type IconName } from '../../components/Icon'
import { Text } from '../../components/Text'
import { makeStyles } from '../../theme/useTheme'

interface BrandProps {
  icon: IconName
  title: string
  text: string
}

/** The head of a screen that stands before any house. */
export const Brand = ({ icon, title, text }: BrandProps): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.brand}>
      <View style={styles.mark}>
        <Icon name={icon} size={30} tone="onAccent" />
      </View>
      <Text variant="figure" role="heading" style={styles.centred}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centred}>
        {text}
      </Text>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  brand: { alignItems: 'center', gap: 6, paddingTop: 32, paddingBottom: 8 },
  mark: {
    width: 64,
    height: 64,
    marginBottom: 6,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  centred: { maxWidth: '100%', textAlign: 'center' },
}))
