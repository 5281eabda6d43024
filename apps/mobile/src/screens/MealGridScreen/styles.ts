import { StyleSheet } from 'react-native'
import { MARGIN } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'
import {
  CELL_WIDTH,
  DAY_WIDTH,
  HEADER_HEIGHT,
  NAME_WIDTH,
  ROW_HEIGHT,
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
    paddingLeft: MARGIN,
    paddingRight: 4,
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
    name: { ...frozenColumn, position: 'absolute', height: ROW_HEIGHT },
    ownName: { backgroundColor: colors.accentTint },
    nameText: { fontSize: 14, lineHeight: 20 },

    dates: { ...ruled, height: HEADER_HEIGHT },
    dayHeader: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: DAY_WIDTH,
      justifyContent: 'space-evenly',
    },
    date: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      marginHorizontal: 4,
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: 16,
      backgroundColor: colors.fill,
    },
    today: { backgroundColor: colors.accent },
    slots: { flexDirection: 'row' },
    slot: { width: CELL_WIDTH, alignItems: 'center' },
    slotText: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },

    row: {
      ...ruled,
      position: 'absolute',
      left: 0,
      right: 0,
      height: ROW_HEIGHT,
    },
    day: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: DAY_WIDTH,
      flexDirection: 'row',
    },
    special: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      margin: 5,
      paddingHorizontal: 10,
      borderRadius: 10,
      backgroundColor: colors.warningTint,
    },
    dayEdge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      right: 0,
      width: 1,
      backgroundColor: colors.separator,
    },
    cell: { width: CELL_WIDTH, padding: 5 },
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.separator,
    },
    tileLocked: { borderColor: 'transparent' },
    tileZero: { borderColor: colors.fill, backgroundColor: colors.fill },
    tileEaten: {
      borderColor: colors.accentTint,
      backgroundColor: colors.accentTint,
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
