import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Button } from '../../components/Button'
import { useStyles } from './styles'

interface HomePillProps {
  label: string
  side: 'left' | 'right'
  onPress(): void
}

export const HomePill = ({
  label,
  side,
  onPress,
}: HomePillProps): ReactElement => {
  const styles = useStyles()
  return (
    <View style={styles.pill}>
      <Button label={label} icon={`arrow-${side}`} onPress={onPress} />
    </View>
  )
}
