import { StyleSheet } from 'react-native'
import { MARGIN } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'
import {
  CELL_HEIGHT,
  DAY_WIDTH,
  HEADER_HEIGHT,
  NAME_WIDTH,
  ROW_HEIGHT,
  ROW_PADDING,
  SLOT_WIDTH,
} from './layout'

const { hairlineWidth } = StyleSheet

export const useStyles = makeStyles((colors) => {
  const ruled = {
    backgroundColor: colors.card,
    borderColor: colors.separator,
    borderBottomWidth: hairlineWidth,
  }
  const frozenColumn = {
    ...ruled,
    width: NAME_WIDTH,
    justifyContent: 'center',
    paddingLeft: 12,
    borderRightWidth: 1,
  } as const

  return {
    screen: { flex: 1, backgroundColor: colors.ground },
    grid: { flex: 1, overflow: 'hidden' },
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: MARGIN,
      paddingRight: 8,
    },
    searching: { alignItems: 'flex-end', paddingVertical: 6 },
    grow: { flex: 1 },
    nobody: {
      position: 'absolute',
      top: HEADER_HEIGHT + MARGIN,
      left: MARGIN,
      right: MARGIN,
      textAlign: 'center',
    },
    pill: { position: 'absolute', right: MARGIN, bottom: 72 },

    pinned: { position: 'absolute', top: 0, left: 0, width: NAME_WIDTH },
    besideNames: { marginLeft: NAME_WIDTH },
    corner: { ...frozenColumn, height: HEADER_HEIGHT },
    frozen: {
      ...frozenColumn,
      position: 'absolute',
      height: ROW_HEIGHT,
      flexDirection: 'row',
    },
    name: { flex: 1, justifyContent: 'center' },
    slots: {
      width: SLOT_WIDTH,
      justifyContent: 'space-around',
      alignItems: 'flex-end',
      paddingVertical: ROW_PADDING,
      paddingRight: 4,
    },
    small: { fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
    ownName: { backgroundColor: colors.accentTint },
    nameText: { fontSize: 13, lineHeight: 18 },

    dates: { ...ruled, height: HEADER_HEIGHT },
    dayHeader: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: DAY_WIDTH,
      alignItems: 'center',
      justifyContent: 'space-evenly',
    },
    date: {
      width: DAY_WIDTH - 6,
      alignItems: 'center',
      paddingVertical: 2,
      borderRadius: 10,
    },
    today: { backgroundColor: colors.accent },
    dayNumber: { lineHeight: 20 },

    row: {
      ...ruled,
      position: 'absolute',
      left: 0,
      right: 0,
      height: ROW_HEIGHT,
    },
    day: { position: 'absolute', top: ROW_PADDING, width: DAY_WIDTH },
    specialName: { ...frozenColumn, position: 'absolute', height: CELL_HEIGHT },
    specialRow: { height: CELL_HEIGHT },
    specialDay: { position: 'absolute', width: DAY_WIDTH },
    special: {
      borderColor: colors.warningTint,
      backgroundColor: colors.warningTint,
    },
    cell: { height: CELL_HEIGHT, padding: 3 },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    tilePressed: { borderColor: colors.accent, opacity: 0.7 },
    pendingDot: {
      position: 'absolute',
      top: 3,
      right: 3,
      width: 6,
      height: 6,
      borderRadius: 3,
      backgroundColor: colors.action,
    },
  }
})
