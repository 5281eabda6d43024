import { MARGIN, RADIUS, TARGET } from '../../theme/metrics'
import { makeStyles } from '../../theme/useTheme'

export const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  columns: { flexDirection: 'row', gap: 8 },
  grow: { flex: 1 },
  centred: { flex: 1, textAlign: 'center' },
  arrow: { width: TARGET, height: TARGET },
  note: { paddingHorizontal: 4 },
  headcount: {
    flexDirection: 'row',
    padding: 6,
    paddingBottom: 10,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  outcome: { minHeight: TARGET },
  resident: { paddingHorizontal: 6, paddingTop: 8, paddingBottom: 6, gap: 4 },
  inset: { paddingHorizontal: MARGIN - 6 },
  meals: { flexDirection: 'row', gap: 4 },
  meal: { flex: 1, gap: 2 },
  mealName: { textAlign: 'center' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    borderRadius: TARGET / 2,
    backgroundColor: colors.fill,
  },
  stepperMarked: { backgroundColor: colors.accentTint },
  step: {
    flex: 1,
    height: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  stepUp: { alignItems: 'flex-end' },
  // The count lies over its two buttons, so each keeps half of the pill as its target.
  count: {
    position: 'absolute',
    left: 0,
    right: 0,
    textAlign: 'center',
    pointerEvents: 'none',
  },
  patternStepper: { width: 132 },
  tile: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  tileOn: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  tileExpected: { borderColor: colors.muted, borderStyle: 'dashed' },
}))
