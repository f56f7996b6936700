import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: {
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
