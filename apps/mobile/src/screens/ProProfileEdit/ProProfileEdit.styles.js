import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export default StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  panes: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  groups: { flexGrow: 0, width: '36%', backgroundColor: colors.sunken },
  group: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  openGroup: { backgroundColor: colors.page },
  choices: { gap: space.sm, padding: space.md },
  district: { marginLeft: space.lg },
});
