import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';

export default StyleSheet.create({
  card: { gap: 0, padding: 0 },
  across: { flexDirection: 'row' },
  inset: { paddingHorizontal: space.xs },
  ruled: { borderTopWidth: 1, borderColor: colors.sunken },
  labelBeside: {
    width: '30%',
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
  labelAbove: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
  },
  cellsBeside: { flex: 1, minHeight: 40 },
  column: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
  },
  head: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  figure: { alignItems: 'center', maxWidth: '100%', paddingVertical: 2 },
  words: { paddingHorizontal: space.xs },
  longPrice: { letterSpacing: -0.6 },
  score: { gap: 1 },
  best: { minWidth: '84%', borderRadius: radius.small, backgroundColor: colors.primaryTint },
  notes: { padding: space.md },
});
