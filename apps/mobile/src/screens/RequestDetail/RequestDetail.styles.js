import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  highlighted: { borderColor: colors.primary },
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  note: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  rows: { gap: 0, paddingVertical: space.xs },
});
