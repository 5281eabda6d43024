import type { ReactElement } from 'react'
import { View } from 'react-native'
import { MARGIN } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'
import { Card } from './Card'

const WIDTHS = ['55%', '40%', '65%', '45%'] as const

interface Props {
  label: string
}

export const Skeleton = ({ label }: Props): ReactElement => {
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy>
      <Card>
        {WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.disc} />
            <View style={[styles.bar, { width }]} />
          </View>
        ))}
      </Card>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: MARGIN },
  disc: {
    width: 32,
    height: 32,
    borderRadius: 16,
    backgroundColor: colors.fill,
  },
  bar: { height: 14, borderRadius: 7, backgroundColor: colors.fill },
}))
