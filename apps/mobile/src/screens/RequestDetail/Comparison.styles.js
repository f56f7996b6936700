import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  table: { gap: 0, padding: space.xs },
  across: { flexDirection: 'row' },
  line: { paddingVertical: 6, borderTopWidth: 1, borderColor: colors.sunken },
  labelBeside: { width: '28%', justifyContent: 'center', paddingLeft: space.md },
  labelAbove: { paddingLeft: space.md, paddingBottom: 2 },
  cellsBeside: { flex: 1, minHeight: 28 },
  column: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  head: { alignItems: 'center', gap: space.xs, paddingHorizontal: 2, paddingVertical: space.sm },
  price: { alignSelf: 'stretch', paddingVertical: 2, borderRadius: radius.small },
  lowest: { marginHorizontal: 2, backgroundColor: colors.primary },
  score: { justifyContent: 'center', gap: 1 },
});
