import { makeStyles } from '../../theme/useTheme'

export const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: 8 },
  balance: { gap: 2 },
  balanceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  action: {
    flex: 1,
    minHeight: 68,
    gap: 4,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  pressed: { opacity: 0.7 },
}))
