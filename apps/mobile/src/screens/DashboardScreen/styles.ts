import { makeStyles } from '../../theme/useTheme'

export const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: 8 },
  balance: { gap: 2, paddingVertical: 14 },
  balanceTitle: { flexDirection: 'row', justifyContent: 'space-between' },
  balanceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  action: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2,
    paddingVertical: 6,
    borderRadius: 24,
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  actionLabel: { fontSize: 15 },
}))
