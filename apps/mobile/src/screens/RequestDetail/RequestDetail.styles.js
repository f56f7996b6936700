import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  highlighted: { borderColor: colors.primary },
  tightLines: { rowGap: 2 },
  fromTop: { alignItems: 'flex-start' },
  termName: { minWidth: 40 },
  note: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  rows: { gap: 0, paddingVertical: space.xs },
});
