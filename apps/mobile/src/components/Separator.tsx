import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { MARGIN } from '../theme/metrics'
import { makeStyles } from '../theme/useTheme'

export const Separator = (): ReactElement => <View style={useStyles().line} />

const useStyles = makeStyles((colors) => ({
  line: {
    height: StyleSheet.hairlineWidth,
    marginStart: MARGIN,
    backgroundColor: colors.separator,
  },
}))
