import { Platform, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET, type } from '../../../theme';

export default StyleSheet.create({
  composer: {
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  controls: { alignItems: 'flex-end' },
  problem: { paddingHorizontal: space.md, paddingBottom: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.card,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    // A phone's field grows with its text by itself. The border shows the focus.
    ...Platform.select({ web: { fieldSizing: 'content', lineHeight: 22, outlineStyle: 'none' } }),
  },
  focused: { borderColor: colors.primary },
  send: { marginLeft: space.xs, borderRadius: radius.round, backgroundColor: colors.sunken },
  ready: { backgroundColor: colors.primary },
});
