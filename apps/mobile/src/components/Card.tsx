import {
  Children,
  Fragment,
  isValidElement,
  type ReactNode,
  type ReactElement,
} from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { MARGIN, RADIUS } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Separator } from './Separator'

interface Props {
  children: ReactNode
  padded?: boolean
  style?: StyleProp<ViewStyle>
}

export const Card = ({ children, padded, style }: Props): ReactElement => {
  const styles = useStyles()
  return (
    <View style={[styles.card, padded && styles.padded, style]}>
      {padded ? children : separate(children)}
    </View>
  )
}

const separate = (children: ReactNode) =>
  Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Separator />}
        {child}
      </Fragment>
    ))

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: MARGIN, gap: 12 },
}))
